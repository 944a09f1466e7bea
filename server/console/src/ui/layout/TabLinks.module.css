.tabs {
  position: relative;
  display: flex;
  gap: var(--space-xl);
  overflow-x: auto;
  border-bottom: 1px solid var(--color-border);
}

.tab {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  border-bottom: 2px solid transparent;
  color: var(--color-secondary-text);
  outline-offset: -2px;
  text-decoration: none;
  white-space: nowrap;
}

.tab:hover {
  color: var(--color-text);
}

.tab[aria-current] {
  border-color: currentcolor;
  color: var(--color-brand);
}
