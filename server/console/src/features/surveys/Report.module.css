.item {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.item + .item {
  margin-top: var(--space-lg);
  padding-top: var(--space-lg);
  border-top: 1px solid var(--color-border);
}

.fields {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(160px, 45%), 1fr));
  gap: var(--space-md) var(--space-lg);
  white-space: pre-line;
}

.fields dt {
  color: var(--color-secondary-text);
  font: var(--font-caption);
}

.longField {
  grid-column: 1 / -1;
}
