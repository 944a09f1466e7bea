.label {
  margin-bottom: 6px;
  font: var(--font-label);
}

.value {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-neutral-fill);
  color: var(--color-text);
}
