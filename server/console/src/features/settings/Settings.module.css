.page {
  width: 100%;
  max-width: 960px;
  margin-inline: auto;
}

.holidays {
  padding: 0;
  list-style: none;
}

.holidays li {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 2px var(--space-sm) 2px var(--space-lg);
  border-top: 1px solid var(--color-border);
  font-size: 0.875rem;
}

.change {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 6px;
  color: var(--color-secondary-text);
  font: var(--font-caption);
  overflow-wrap: anywhere;
}

.change ins {
  color: var(--color-text);
  font-weight: 500;
  text-decoration: none;
}
