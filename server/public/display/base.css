@font-face {
  font-family: Arimo;
  src: url("fonts/Arimo-Regular.ttf");
}

@font-face {
  font-family: Arimo;
  font-weight: bold;
  src: url("fonts/Arimo-Bold.ttf");
}

@font-face {
  font-family: "Squada One";
  src: url("fonts/SquadaOne-Regular.ttf");
}

:root {
  --brand: #255586;
  --brand-dark: #173a5e;
  --brand-tint: #dfebf3;
  --accent: #74acd3;
  --background: #fbf1e5;
  --surface: #fffcf7;
  --text-muted: #5a6572;
  --text-on-brand-muted: #cfe2f0;
  --success: #256b2a;
  --success-fill: #ddefd9;
  --warning-fill: #fbe3b8;

  /* Every window is at least 80 by 45 rem, so the layout scales with the projector. */
  font-size: min(100vw / 80, 100vh / 45);
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

[hidden],
p:empty {
  display: none !important;
}

body {
  background: var(--brand);
  color: var(--background);
  font:
    1.5rem / 1.25 Arimo,
    sans-serif;
  overflow-wrap: anywhere;
}

.view {
  height: 100vh;
  padding: 2.75rem;
  overflow: hidden;
}

.display-font {
  font-family: "Squada One", sans-serif;
  font-weight: normal;
  line-height: 1;
  text-transform: uppercase;
}

.muted {
  color: var(--text-on-brand-muted);
}

.code {
  color: var(--background);
  font-weight: bold;
  letter-spacing: 0.06em;
  white-space: nowrap;
}

.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.counter .muted {
  font-size: 0.45em;
}

.qr {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  border-radius: 1rem;
}

.track {
  height: 0.7em;
  overflow: hidden;
  border-radius: 1em;
  background: var(--brand-dark);
}

.bar {
  height: 100%;
  background: var(--accent);
  transition: width 0.25s;
}

#message-view {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 1.25rem;
  text-align: center;
}

#message-title {
  font-size: 4rem;
}

#message-text {
  max-width: 56rem;
  font-size: 1.75rem;
}

#message-code {
  padding: 0.25rem 3rem;
  border-radius: 1rem;
  background: var(--background);
  color: var(--brand);
  font-size: 7rem;
}

/* The three stepped bars of the apps' sign-in page. */
.motif {
  width: 100vw;
  background:
    linear-gradient(var(--background) 0 0) center / 56% 26% no-repeat,
    linear-gradient(var(--accent) 0 0) left 25% / 68% 26% no-repeat,
    linear-gradient(var(--accent) 0 0) right 75% / 68% 26% no-repeat;
}

.motif img {
  display: block;
  width: 10rem;
  height: 10rem;
  margin: auto;
  padding: 1.4rem;
  border: 0.6rem solid var(--brand);
  border-radius: 50%;
  background: var(--background);
  box-shadow: 0 0 0 0.3rem var(--background);
}

.controls {
  position: fixed;
  top: 0;
  right: 0;
}

.controls button {
  padding: 0.75rem 1rem;
  border: 0;
  background: none;
  color: var(--text-on-brand-muted);
  font: inherit;
  font-size: 1rem;
  text-decoration: underline;
  cursor: pointer;
}

:fullscreen #full-screen,
:fullscreen #message-view[hidden] ~ .controls {
  display: none;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
