.choice {
  display: flex;
  gap: 10px;
  padding-block: 11px;
  cursor: pointer;
}

.choice input {
  flex-shrink: 0;
  width: 18px;
  height: 18px;
  margin: 2px 0 0;
  accent-color: var(--color-brand);
}

.group {
  display: grid;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.group legend {
  margin-bottom: 6px;
  padding: 0;
  font: var(--font-label);
}

.options {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
}

.option {
  composes: choice;
  padding: 10px var(--space-md);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  font-weight: 500;
}

.describedOption {
  flex: 1 1 280px;
}

.option:has(:checked) {
  border-color: var(--color-brand);
  background: var(--color-brand-fill);
}
