.row {
  display: flex;
  gap: var(--space-md);
}

.row + .row {
  margin-top: var(--space-md);
  padding-top: var(--space-md);
  border-top: 1px solid var(--color-border);
}

.rowBody {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  min-width: 0;
}

.rowText {
  flex: 1 1 160px;
  min-width: 0;
}

.note {
  white-space: pre-line;
}

.version {
  display: block;
  padding: var(--space-md);
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
  color: inherit;
  text-decoration: none;
}

.version:hover,
.version[aria-current='true'] {
  border-color: var(--color-brand);
}

.version[aria-current='true'] {
  background: var(--color-brand-fill);
}
