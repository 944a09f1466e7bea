.columns {
  padding: 0;
  font-size: 0.875rem;
}

.columns li {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 9px var(--space-lg);
  border-top: 1px solid var(--color-border);
}

.source {
  flex: 1;
  min-width: 0;
}

.source span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.field {
  position: relative;
  display: flex;
  align-items: center;
  width: min(190px, 50%);
  color: var(--color-brand);
  font-weight: 600;
}

.field select {
  width: 100%;
  min-height: var(--control-height-small);
  padding-inline: var(--space-md) var(--space-xxl);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: var(--color-brand-fill);
  text-overflow: ellipsis;
  appearance: none;
}

.field svg {
  position: absolute;
  inset-inline-end: var(--space-md);
  pointer-events: none;
}

.field[data-ignored='true'] {
  color: var(--color-secondary-text);
  font-weight: 400;
}

.field[data-ignored='true'] select {
  border-color: var(--color-control-border);
  background: var(--color-surface);
}
