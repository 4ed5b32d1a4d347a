:root {
  color-scheme: light dark;
  --background: light-dark(#fbf6f0, #0c0b0a);
  --background-top: light-dark(#ffe6d3, #2a150b);
  --surface: light-dark(#ffffff, #171513);
  --surface-raised: light-dark(#f3ece4, #24201d);
  --border: light-dark(#3c230f1f, #ffffff17);
  --text: light-dark(#1f1712, #f7f3ee);
  --text-secondary: light-dark(#675b51, #aba299);
  --primary: #ff7a45;
  --on-primary: #160a04;
  --link: light-dark(#a8360a, #ff9467);
  --info: light-dark(#1559b0, #7db8ff);
  --info-container: light-dark(#e1eeff, #1c2836);
  --success: light-dark(#14683a, #7bdc9a);
  --success-container: light-dark(#ddf5e4, #1b2c21);
  --warning: light-dark(#7d5200, #f5c451);
  --warning-container: light-dark(#ffefc2, #33290f);
  --error: light-dark(#b3172f, #ff8a94);
  --error-container: light-dark(#ffe3e5, #381b1e);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: center;
  gap: 32px;
  padding: 16px 32px;
  background: linear-gradient(var(--background-top), transparent 300px) no-repeat var(--background);
  color: var(--text);
  font:
    15px/1.4 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.phone {
  position: sticky;
  /* In a window shorter than the frame, its bottom edge stays reachable. */
  top: min(16px, 100vh - 880px);
  flex: none;
  overflow: hidden;
  border: 10px solid #2e2824;
  border-radius: 46px;
  background: var(--background);
  box-shadow: 0 16px 32px #160a0440;

  > div {
    position: absolute;
    inset: 0;
    display: none;
    place-content: center;
    justify-items: center;
    gap: 8px;
    background: inherit;
  }

  &[aria-busy='true'] > div {
    display: grid;
  }
}

iframe {
  display: block;
  border: 0;
}

main {
  flex: 1 1 340px;
  max-width: 1040px;
}

main,
.column {
  display: grid;
  gap: 16px;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  padding-top: 12px;
}

h1 {
  margin-right: auto;
  font-size: 30px;
  letter-spacing: -0.02em;

  span {
    color: var(--text-secondary);
    font-weight: 400;
  }
}

h2 {
  font-size: 18px;
  font-weight: 600;
}

h3 {
  font-size: 15px;
  font-weight: 600;
}

.caption {
  color: var(--text-secondary);
  font-size: 13px;
}

#error {
  padding: 12px 20px;
  border-radius: 18px;
  background: var(--error-container);
  color: var(--error);
}

.steps {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
  padding: 4px 0;

  li {
    position: relative;
    padding-left: 42px;
    color: var(--text-secondary);
    font-size: 13px;
    list-style: none;
  }

  li::before {
    content: counter(list-item);
    position: absolute;
    left: 0;
    width: 32px;
    border-radius: 50%;
    background: var(--primary);
    color: var(--on-primary);
    font-weight: 700;
    line-height: 32px;
    text-align: center;
  }

  strong {
    display: block;
    color: var(--text);
    font-size: 15px;
  }

  code {
    color: var(--link);
    font: inherit;
    font-weight: 600;
    user-select: all;
  }
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

section {
  padding: 18px 20px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}
