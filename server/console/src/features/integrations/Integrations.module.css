.page {
  width: 100%;
  max-width: 960px;
  margin-inline: auto;
}

.externalLink {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--control-height-small);
  font-weight: 600;
}

.payload {
  margin: 0;
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-neutral-fill);
  font: var(--font-code);
  overflow-x: auto;
}
