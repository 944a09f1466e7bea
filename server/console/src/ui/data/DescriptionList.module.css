.list {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(150px, 100%), 1fr));
  gap: var(--space-md) var(--space-lg);
}

.list dt {
  color: var(--color-secondary-text);
  font: var(--font-caption);
}
