button,
select {
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface-raised);
  color: inherit;
  font: inherit;
  font-size: 13px;
  cursor: pointer;

  &:hover {
    border-color: var(--primary);
  }
}

button {
  flex: none;
  font-weight: 600;
}

select {
  padding-right: 34px;
  background: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 12 8'%3E%3Cpath d='M1 1l5 5 5-5' fill='none' stroke='%238b8077' stroke-width='2'/%3E%3C/svg%3E")
    right 14px center / 11px no-repeat var(--surface-raised);
  text-overflow: ellipsis;
  appearance: none;
}

details {
  grid-column: 1 / -1;
  font-size: 13px;
}

summary {
  width: fit-content;
  color: var(--link);
  cursor: pointer;
}

.empty {
  padding: 36px 0;
  text-align: center;
}

ul:not(:empty) + .empty,
p:empty {
  display: none;
}

.switches {
  label {
    display: grid;
    grid-template-columns: 88px 1fr;
    align-items: center;
    margin-top: 10px;
  }

  select:not(:has(option[value='']:checked)) {
    background-color: var(--warning-container);
    color: var(--warning);
    font-weight: 600;
  }
}

.message,
.ticket {
  display: grid;
  gap: 6px 14px;
  margin-top: 12px;

  &:not(:first-child) {
    padding-top: 12px;
    border-top: 1px solid var(--border);
  }
}

.message {
  grid-template-columns: 1fr auto;
  align-items: center;

  .code {
    font-variant-numeric: tabular-nums;
    font-weight: 700;
    letter-spacing: 0.12em;
  }

  &:first-child .code {
    font-size: 40px;
    line-height: 1.1;
  }

  &:first-child button {
    min-width: 96px;
    min-height: 48px;
    background: var(--primary);
    color: var(--on-primary);
    font-size: 15px;
  }

  iframe {
    width: 100%;
    height: 420px;
    margin-top: 8px;
    border-radius: 14px;
  }
}

.ticket {
  grid-template-columns: 92px 1fr;

  > div {
    display: grid;
    align-content: start;
    gap: 6px;
  }

  .photo {
    display: grid;
    place-items: center;
    height: 92px;
    overflow: hidden;
    border-radius: 14px;
    background: var(--surface-raised);
  }

  img {
    width: 92px;
    height: 92px;
    object-fit: cover;
  }

  form {
    display: flex;
    gap: 8px;
  }

  dl {
    display: grid;
    gap: 8px;
    margin-top: 8px;
    padding: 12px 14px;
    border-radius: 14px;
    background: var(--surface-raised);
  }

  dt {
    color: var(--text-secondary);
    font:
      12px ui-monospace,
      monospace;
  }

  dd {
    white-space: pre-wrap;
  }
}

.status {
  display: inline-block;
  margin-right: 4px;
  padding: 2px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  text-transform: capitalize;

  &.open {
    background: var(--info-container);
    color: var(--info);
  }

  &.closed {
    background: var(--success-container);
    color: var(--success);
  }
}
