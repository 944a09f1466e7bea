.changes {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: 0;
  list-style: none;
  overflow-wrap: anywhere;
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
