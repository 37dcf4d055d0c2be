#check-in-view {
  display: grid;
  grid-template-columns: 39.5rem minmax(0, 42rem);
  place-content: center;
  align-items: center;
  gap: 3rem;
}

.check-in-details {
  display: flex;
  flex-direction: column;
  justify-content: space-evenly;
  gap: 0.5rem;
  min-height: 39.5rem;
}

.check-in-details > .muted,
#fallback-label {
  font-size: 1.35rem;
}

.wordmark {
  color: var(--accent);
  font-size: 2rem;
}

#class-name {
  display: -webkit-box;
  margin-block: 0.4rem;
  overflow: hidden;
  font-size: 3rem;
  line-height: 1.15;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

#class-name.is-long {
  font-size: 2rem;
  -webkit-line-clamp: 3;
}

#fallback-code {
  display: block;
  font-size: 4.5rem;
  line-height: 1;
}

#check-in-view .counter {
  margin-bottom: 0.5rem;
  font-size: 9rem;
  line-height: 0.9;
}

#late-time {
  margin-top: 0.75rem;
}

#join-code {
  font-size: 2rem;
}

/* An online class types the code, so the code takes the QR's prominence. */
#check-in-view[data-mode="online"] {
  grid-template-columns: 26rem minmax(0, 42rem);
}

[data-mode="online"] #fallback-label {
  display: none;
}

[data-mode="online"] #fallback-code {
  font-size: 8rem;
}

#check-in-view:not([data-mode="in_class"]) .counter {
  font-size: 6rem;
}
