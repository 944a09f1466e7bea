.timeline {
  padding: 0;
  list-style: none;
}

.entry {
  position: relative;
  display: grid;
  grid-template-columns: 36px minmax(0, 1fr);
  gap: var(--space-md);
}

.entry:not(:last-child) {
  padding-bottom: var(--space-xl);
}

/* The line that joins a marker to the next. */
.entry:not(:last-child)::before {
  position: absolute;
  inset: 40px auto var(--space-xs) 17px;
  width: 2px;
  background: var(--color-border);
  content: '';
}

.marker {
  display: grid;
  place-items: center;
  height: 36px;
  border-radius: 50%;
  background: var(--tone-fill);
  color: var(--tone);
}

.heading {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: start;
  gap: var(--space-sm);
}

.issuedText summary {
  color: var(--color-brand);
  font-weight: 600;
}

.issuedText p {
  margin-top: var(--space-sm);
  padding: var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);
  white-space: pre-wrap;
}
