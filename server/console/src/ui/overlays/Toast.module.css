.viewport {
  position: fixed;
  z-index: 3;
  inset: auto var(--space-lg) var(--space-xl);
  width: fit-content;
  max-width: 520px;
  margin-inline: auto;
  padding: 0;
  outline: 0;
  list-style: none;
}

.toast {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 10px;
  padding: 6px 6px 6px var(--space-lg);
  border: 1px solid var(--tone);
  border-radius: var(--radius-card);
  background: var(--tone-fill);
  color: var(--tone);
  font-weight: 500;
}
