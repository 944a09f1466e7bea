.page {
  width: 100%;
  max-width: 820px;
  margin-inline: auto;
}

.matches {
  overflow: clip;
  border: 1px solid var(--color-control-border);
  border-radius: var(--radius-control);
}

.match {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  padding: var(--space-sm) var(--space-md);
  border: 0;
  outline-offset: -2px;
  background: none;
  text-align: start;
}

.match + .match {
  border-top: 1px solid var(--color-border);
}

.match:hover {
  background: var(--color-brand-fill);
}

.matchText {
  flex: 1;
  min-width: 0;
}
