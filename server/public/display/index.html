<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Rostrum display</title>
    <link rel="icon" href="/display/icon.svg" />
    <link rel="stylesheet" href="/display/base.css" />
    <link rel="stylesheet" href="/display/checkIn.css" />
    <link rel="stylesheet" href="/display/question.css" />
    <script type="module" src="/display/main.js"></script>
  </head>
  <body>
    <main>
      <section id="message-view" class="view" aria-live="polite" hidden>
        <div class="motif"><img src="/display/icon.svg" alt="" /></div>
        <h1 id="message-title" class="display-font"></h1>
        <p id="message-text" dir="auto"></p>
        <p id="message-code" class="code"></p>
        <p id="message-note" class="muted"></p>
      </section>

      <section id="check-in-view" class="view" hidden>
        <img id="check-in-qr" class="qr" alt="Check-in QR code" />
        <div class="check-in-details">
          <header>
            <p class="wordmark display-font">Rostrum</p>
            <h1 id="class-name" dir="auto"></h1>
            <p id="check-in-instruction"></p>
          </header>
          <p id="fallback">
            <span id="fallback-label" class="muted"
              >Joining online? Type this code</span
            >
            <span id="fallback-code" class="code"></span>
          </p>
          <div>
            <p class="counter display-font">
              <span id="checked-in-count"></span>
              <span id="student-count" class="muted"></span>
            </p>
            <div class="track"><div id="checked-in-bar" class="bar"></div></div>
            <p id="late-time"></p>
          </div>
          <p id="next-run" class="muted single-line"></p>
          <p class="muted">
            New to this class? Class code
            <span id="join-code" class="code"></span>
          </p>
        </div>
      </section>

      <section id="question-view" class="view" hidden>
        <header>
          <p id="question-number" class="display-font"></p>
          <p id="run-title" class="muted single-line" dir="auto"></p>
        </header>
        <div id="question-card"></div>
        <aside aria-label="Progress">
          <p id="countdown" class="display-font" role="timer"></p>
          <div class="answered">
            <p class="counter display-font">
              <span id="answered-count"></span>
              <span id="eligible-count" class="muted"></span>
            </p>
            <div class="track"><div id="answered-bar" class="bar"></div></div>
            <p class="muted">answered</p>
          </div>
          <div id="late-check-in">
            <img id="late-qr" class="qr" alt="Check-in QR code" />
            <p>
              <span class="muted">Check in</span>
              <span id="late-code" class="code"></span>
            </p>
          </div>
        </aside>
      </section>

      <div class="controls">
        <button id="restart-pairing" type="button">New pairing code</button>
        <button id="full-screen" type="button">Full screen</button>
      </div>
      <noscript>The Rostrum display needs JavaScript.</noscript>
    </main>
  </body>
</html>
