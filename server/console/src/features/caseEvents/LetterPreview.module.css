.letter,
.section {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
}

.letter {
  gap: var(--space-lg);
  padding: clamp(var(--space-lg), 4vw, var(--space-xxl));
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);
  white-space: pre-line;
}

.sender,
.title {
  font: var(--font-heading);
}

.sender {
  color: var(--color-brand);
}

.section ul {
  padding-inline-start: var(--space-xl);
}
