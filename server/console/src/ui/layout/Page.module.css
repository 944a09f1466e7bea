.header {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  justify-content: space-between;
  gap: var(--space-md) var(--space-xl);
}

.heading {
  flex: 1 1 180px;
  min-width: 0;
}

.backLink {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--control-height-small);
  margin-top: calc(-1 * var(--space-md));
  font: var(--font-label);
  text-decoration: none;
}
