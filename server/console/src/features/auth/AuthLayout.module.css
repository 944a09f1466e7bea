.layout {
  display: flex;
  min-height: 100dvh;
  background: var(--color-surface);
}

.main,
.panel {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 440px);
  place-content: center;
  padding: var(--space-xxl) var(--space-xl);
}

.description {
  margin-top: var(--space-xs);
  color: var(--color-secondary-text);
}

.panel {
  gap: var(--space-md);
  background: var(--color-header);
  color: var(--color-on-header);
}

.tagline {
  margin-bottom: var(--space-lg);
  font: var(--font-metric);
}

.highlight {
  display: flex;
  gap: var(--space-lg);
  padding: var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-header-tile);
}

.highlight p {
  color: var(--color-on-header-secondary);
}

@media (width < 900px) {
  .panel {
    display: none;
  }
}
