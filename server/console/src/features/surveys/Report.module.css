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

.changes {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: 0;
  list-style: none;
}

.changes :is(del, ins) {
  padding: 1px 6px;
  border-radius: 6px;
  background: var(--tone-fill);
  color: var(--tone);
  box-decoration-break: clone;
}

.changes ins {
  text-decoration: none;
}

.changes svg {
  margin-inline: 6px;
  color: var(--color-secondary-text);
  vertical-align: middle;
}
