.menu {
  z-index: 2;
  min-width: 220px;
  max-width: 320px;
  max-height: var(--radix-dropdown-menu-content-available-height);
  overflow-y: auto;
  padding: var(--space-xs);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.header {
  margin-bottom: var(--space-xs);
  padding: var(--space-sm) var(--space-md) var(--space-md);
  border-bottom: 1px solid var(--color-border);
}

.item {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--control-height);
  padding-inline: var(--space-md);
  border-radius: var(--space-sm);
  outline: 0;
  font-weight: 500;
  cursor: pointer;
}

.item[data-highlighted] {
  background: var(--color-neutral-fill);
}

.destructive {
  color: var(--color-danger);
}
