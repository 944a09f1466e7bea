.banner {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--tone-fill);
  color: var(--tone);
  font-size: 0.875rem;
  line-height: 1.25rem;
}

.message {
  display: grid;
  flex: 1 1 240px;
  grid-template-columns: auto minmax(0, 1fr);
  gap: 10px;
}

.title {
  font-weight: 600;
}

/* Aligns an action that wraps with the text instead of the icon. */
.message + * {
  margin-inline-start: 30px;
}
