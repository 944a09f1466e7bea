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
