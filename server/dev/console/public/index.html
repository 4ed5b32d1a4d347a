<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fogline console</title>
    <link rel="icon" href="assets/logo.svg" />
    <link rel="stylesheet" href="font/index.css" />
    <link rel="stylesheet" href="page.css" />
    <link rel="stylesheet" href="components.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <aside class="phone" aria-label="Preview" aria-busy="true">
      <div>
        <img src="assets/logo.svg" alt="" width="72" height="72" />
        <h2>Starting the preview…</h2>
        <p class="caption">Expo’s first build can take a minute or two.</p>
      </div>
      <iframe
        id="preview"
        title="Fogline preview"
        width="390"
        height="844"
        allow="clipboard-read; clipboard-write"
      ></iframe>
    </aside>

    <main>
      <header>
        <img src="assets/logo.svg" alt="" width="36" height="36" />
        <h1>Fogline <span>console</span></h1>
        <p class="caption">The city and the mail server are fakes. Nothing reaches the real 311.</p>
      </header>
      <p id="error" role="alert" hidden></p>

      <ol class="steps">
        <li>
          <strong>Sign in</strong> Use <code>pat@example.org</code> for a full history, or any
          address to start empty.
        </li>
        <li>
          <strong>File a report</strong> Tap Take photo, then the shutter. Check the draft and tap
          Submit.
        </li>
        <li>
          <strong>Answer as the city</strong> Close its ticket below, then look at My Reports.
        </li>
      </ol>

      <div class="columns">
        <div class="column">
          <section>
            <h2>Inbox</h2>
            <ul id="messages"></ul>
            <p class="empty caption">Ask for a code in the app, and it appears here.</p>
          </section>
          <section>
            <h2>Device</h2>
            <p class="caption">A change reloads the preview.</p>
            <form id="device" class="switches">
              <label
                >Camera
                <select name="camera">
                  <option value="">Allowed</option>
                  <option value="undetermined">Not asked yet</option>
                  <option value="denied">Denied</option>
                  <option value="error">Fails</option>
                </select>
              </label>
              <label
                >Location
                <select name="location">
                  <option value="">In the Mission</option>
                  <option value="inaccurate">Weak GPS</option>
                  <option value="slow">Slow to find</option>
                  <option value="outside">Outside the city</option>
                  <option value="denied">Denied</option>
                </select>
              </label>
              <label
                >Network
                <select name="network">
                  <option value="">Online</option>
                  <option value="offline">Offline</option>
                </select>
              </label>
            </form>
          </section>
          <section>
            <h2>Services</h2>
            <p class="caption">A fault lasts until you switch it back.</p>
            <form id="faults" class="switches">
              <label
                >City
                <select name="city">
                  <option value="">Works normally</option>
                </select></label
              >
              <label
                >Model
                <select name="model">
                  <option value="">Works normally</option>
                </select></label
              >
            </form>
          </section>
        </div>
        <section>
          <h2>The city’s tickets</h2>
          <ul id="tickets"></ul>
          <p class="empty caption">Submit a report, and its ticket appears here.</p>
        </section>
      </div>
    </main>

    <template id="message-template">
      <li class="message">
        <div>
          <p class="code" data-slot="code"></p>
          <p class="caption"><span data-slot="to"></span> · <span data-slot="time"></span></p>
        </div>
        <button type="button">Copy</button>
        <details>
          <summary>View email</summary>
          <iframe title="Email" sandbox></iframe>
        </details>
      </li>
    </template>

    <template id="ticket-template">
      <li class="ticket">
        <a class="photo caption" target="_blank"><img alt="The photo that the city fetched" /></a>
        <div>
          <h3 data-slot="serviceName"></h3>
          <p class="caption">
            <span class="status" data-slot="status"></span> <span data-slot="number"></span>
          </p>
          <p class="caption" data-slot="statusNotes"></p>
          <form>
            <select name="reason" aria-label="Closure reason">
              <option value="resolved">Resolved</option>
              <option value="duplicate">Duplicate</option>
              <option value="transferred">Transferred</option>
              <option value="not_found">Not found</option>
              <option value="no_action">No action</option>
              <option value="other">Other</option>
            </select>
            <button>Close ticket</button>
          </form>
        </div>
        <details>
          <summary>Fields as received</summary>
          <dl></dl>
        </details>
      </li>
    </template>

    <template id="field-template">
      <div>
        <dt data-slot="name"></dt>
        <dd data-slot="value"></dd>
      </div>
    </template>
  </body>
</html>
