.dropZone {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-lg);
  padding: var(--space-xxl) var(--space-lg);
  border: 2px dashed var(--color-control-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  text-align: center;
  overflow-wrap: anywhere;
}

.dropZone[data-dragging='true'] {
  border-color: var(--color-brand);
  background: var(--color-brand-fill);
}
