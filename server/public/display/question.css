#question-view {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr) 16rem;
  gap: 1rem 2rem;
  padding: 2rem;
}

#question-view header {
  display: flex;
  align-items: baseline;
  gap: 1.5rem;
}

#question-number {
  flex: none;
  font-size: 2.5rem;
}

#question-view aside {
  display: flex;
  grid-area: 1 / 2 / 3;
  flex-direction: column;
  justify-content: center;
  gap: 1.25rem;
  text-align: center;
}

#countdown {
  --ring-color: var(--accent);

  display: grid;
  flex: none;
  place-items: center;
  align-self: center;
  width: 10rem;
  height: 10rem;
  border-radius: 50%;
  background:
    radial-gradient(closest-side, var(--brand) 82%, transparent 83%),
    conic-gradient(
      var(--ring-color) var(--remaining-percent),
      var(--brand-dark) 0
    );
  font-size: 4.5rem;
}

#countdown.is-ending {
  --ring-color: var(--warning-fill);
}

#countdown.is-closed {
  font-size: 2.25rem;
}

.answered {
  display: grid;
  gap: 0.25rem;
}

.answered .counter {
  font-size: 4.25rem;
}

#late-qr {
  margin-bottom: 0.5rem;
}

/* Its content is sized in em, so that lowering --text-scale fits a long question. */
#question-card {
  display: flex;
  flex-direction: column;
  gap: 0.4em;
  padding: 1.75rem 2rem;
  overflow: hidden;
  border-radius: 1rem;
  background: var(--background);
  color: var(--brand-dark);
  font-size: calc(2rem * var(--text-scale));
}

#question-card h1 {
  margin-top: auto;
  font-size: 1.5em;
  line-height: 1.15;
}

#question-card .muted {
  color: var(--text-muted);
  font-size: 0.8em;
}

.answer-lists {
  display: flex;
  align-items: start;
  gap: 0.8em;
  margin-block: 0.3em auto;
}

.answers {
  display: grid;
  flex: 1;
  gap: 0.4em;
  padding: 0;
  list-style: none;
}

.answer,
.round-labels {
  display: flex;
  align-items: center;
  justify-content: end;
  gap: 0.6em;
  padding-inline: 0.5em;
  border: 0.125rem solid transparent;
  font-weight: bold;
}

.answer {
  min-height: 2.4em;
  padding-block: 0.3em;
  border-color: var(--brand);
  border-radius: 0.2em;
  background: var(--surface);
}

.answer.is-correct {
  border-color: var(--success);
  background: var(--success-fill);
}

.answer-tile {
  flex: none;
  width: 1.6em;
  border-radius: 0.3em;
  background: var(--brand-tint);
  color: var(--brand);
  line-height: 1.6;
  text-align: center;
}

.is-correct .answer-tile {
  background: var(--success);
  color: var(--surface);
}

.answer-text {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 0.6em;
  flex: 1;
}

.correct-label,
.answer-key {
  color: var(--success);
  font-weight: bold;
}

.correct-label {
  font-size: 0.7em;
}

.share,
.round-label {
  flex: 0 0 calc(46% / var(--round-count));
}

.round-label {
  color: var(--brand);
}

.share {
  display: grid;
  grid-template-columns: 1fr 2.7em;
  gap: 0.4em;
  align-items: center;
  font-size: 0.85em;
}

.share .track {
  background: var(--brand-tint);
}

.share:last-child .bar {
  background: var(--brand);
}

.is-correct .track {
  background: var(--surface);
}

.is-correct .share:last-child .bar {
  background: var(--success);
}

.share .bar {
  animation: grow-bar 0.5s ease-out;
}

@keyframes grow-bar {
  from {
    width: 0;
  }
}
