.tabs {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-xl);
  border-bottom: 1px solid var(--color-border);
}

.tab {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  margin-bottom: -1px;
  border-bottom: 2px solid transparent;
  color: var(--color-secondary-text);
  text-decoration: none;
}

.tab:hover {
  color: var(--color-text);
}

.tab[aria-current] {
  border-color: currentcolor;
  color: var(--color-brand);
}
