.button {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--control-height);
  padding: 0 var(--space-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: var(--button-fill, transparent);
  font-weight: 600;
  text-decoration: none;
}

.button:hover:not(:disabled) {
  background: color-mix(in srgb, var(--button-fill, transparent), var(--color-text) 7%);
}

.button:active:not(:disabled) {
  background: color-mix(in srgb, var(--button-fill, transparent), var(--color-text) 16%);
}

.button:disabled {
  opacity: 0.45;
}

.primary {
  --button-fill: var(--color-brand);
  color: var(--color-on-solid);
}

.danger {
  --button-fill: var(--color-danger);
  color: var(--color-on-solid);
}

.secondary {
  --button-fill: var(--color-surface);
  border-color: var(--color-control-border);
  color: var(--color-text);
}

.text {
  color: var(--color-brand);
}

.small {
  min-height: var(--control-height-small);
  padding: 0 var(--space-md);
  font-size: 0.875rem;
}

.iconOnly {
  width: var(--control-height-small);
  min-height: var(--control-height-small);
  padding: 0;
  color: var(--color-secondary-text);
}
