.pills {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.pill {
  min-height: var(--control-height-small);
  padding: 0 14px;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
  font-size: 0.875rem;
  font-weight: 500;
}

.pill:hover {
  border-color: var(--color-brand);
}

.selected {
  border-color: var(--color-brand);
  background: var(--color-brand);
  color: var(--color-on-solid);
}

.selectPill {
  composes: pill;
  position: relative;
  display: inline-flex;
  padding: 0;
}

.selectPill select {
  max-width: 240px;
  padding: 0 var(--space-xxl) 0 14px;
  border: 0;
  border-radius: inherit;
  background: none;
  text-overflow: ellipsis;
  appearance: none;
  field-sizing: content;
}

.selectPill option {
  background: var(--color-surface);
  color: var(--color-text);
}

.selectPill svg {
  position: absolute;
  inset-inline-end: var(--space-md);
  align-self: center;
  pointer-events: none;
}
