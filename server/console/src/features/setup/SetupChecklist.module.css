.step {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  color: inherit;
  text-decoration: none;
}

.step:hover {
  border-color: var(--color-brand);
}
