.steps {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  padding: 0;
  outline: 0;
  color: var(--color-secondary-text);
  font: var(--font-label);
  scroll-margin-top: 100vh;
}

.steps li {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

.steps li:not(:last-child)::after {
  content: '';
  width: clamp(8px, 3vw, 56px);
  border-top: 2px solid var(--color-control-border);
}

.marker {
  display: grid;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: var(--radius-pill);
  background: var(--color-border);
}

.steps [aria-current] {
  color: var(--color-text);
}

[aria-current] > .marker {
  background: var(--color-brand);
  color: var(--color-on-solid);
}

[data-done='true'] > .marker {
  background: var(--color-brand-fill);
  color: var(--color-brand);
}
