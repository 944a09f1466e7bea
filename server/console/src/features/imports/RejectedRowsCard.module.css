.rows {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  column-gap: var(--space-md);
  padding: 0;
  font-size: 0.875rem;
}

.rows li {
  display: grid;
  grid-column: 1 / -1;
  grid-template-columns: subgrid;
  place-items: baseline start;
  padding: 9px var(--space-lg);
  border-top: 1px solid var(--color-border);
  overflow-wrap: anywhere;
}
