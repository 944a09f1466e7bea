.dialog {
  flex-direction: column;
  width: 520px;
  max-height: calc(100dvh - 2 * var(--space-xl));
  padding: 0;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: var(--color-text);
}

.dialog[open] {
  display: flex;
}

.dialog::backdrop {
  background: var(--color-backdrop);
}

.opaque::backdrop {
  background: var(--color-header);
}

body:has(.dialog[open]) {
  overflow: hidden;
}

.wide {
  width: 820px;
}

.header {
  padding: 20px 64px var(--space-md) var(--space-xl);
}

.body {
  overflow-y: auto;
  padding: var(--space-xs) var(--space-xl) var(--space-xl);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-xl);
  border-top: 1px solid var(--color-border);
}

.closeButton {
  position: absolute;
  top: 14px;
  right: 14px;
}

@media (width < 600px) {
  .dialog {
    width: 100%;
    max-width: none;
    margin-bottom: 0;
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }

  .actions > * {
    flex-grow: 1;
  }
}
