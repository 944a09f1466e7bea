.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field > label {
  font: var(--font-label);
}

.control {
  position: relative;
  display: flex;
  align-items: center;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
}

.control > :is(input, select, textarea) {
  flex: 1;
  width: 100%;
  min-width: 0;
  min-height: calc(var(--control-height) - 2px);
  padding: 9px var(--space-md);
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: inherit;
}

.control > textarea {
  resize: vertical;
}

.control > select {
  padding-inline-end: 36px;
  text-overflow: ellipsis;
  appearance: none;
}

.control > ::placeholder {
  color: var(--color-secondary-text);
}

.control:has(> :focus) {
  outline: 2px solid var(--color-brand);
  outline-offset: -1px;
}

.control:has(> [aria-invalid='true']) {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
}

.control:has(> :disabled) {
  border-color: var(--color-control-border);
  background: var(--color-neutral-fill);
  color: var(--color-secondary-text);
}

.suffix {
  display: flex;
  padding-inline-end: var(--space-md);
  color: var(--color-secondary-text);
  font: var(--font-caption);
  white-space: nowrap;
}

.suffix:has(button) {
  padding-inline-end: 2px;
}

.chevron {
  position: absolute;
  inset-inline-end: var(--space-md);
  pointer-events: none;
}

.error {
  display: flex;
  gap: var(--space-xs);
  color: var(--color-danger);
  font: var(--font-caption);
  font-weight: 500;
}

.error svg {
  margin-top: 1px;
}

.search {
  composes: control;
  flex: 1 1 260px;
  max-width: 420px;
  max-height: var(--control-height);
  padding-inline-start: var(--space-md);
}

.search svg {
  color: var(--color-secondary-text);
}

/* iOS Safari zooms the page when a focused control's text is under 16px. */
@media (pointer: coarse) {
  .control {
    font-size: 1rem;
  }
}
