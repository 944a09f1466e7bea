.card {
  min-width: 0;
  overflow: clip;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
  padding: var(--space-lg);
}

.heading {
  flex: 1 1 180px;
  min-width: 0;
}

.paddedBody {
  padding: var(--space-lg);
}

.header + .paddedBody {
  padding-top: 0;
}
