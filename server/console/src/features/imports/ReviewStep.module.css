.layout,
.outcome {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg);
}

@media (width >= 1100px) {
  .layout {
    grid-template-columns: minmax(0, 1fr) 440px;
  }
}

.actionBar {
  position: sticky;
  bottom: 0;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm) var(--space-lg);
  padding-block: var(--space-md);
  border-top: 1px solid var(--color-border);
  background: var(--color-background);
}

/* Keeps a focused control clear of the action bar. */
.layout :is(select, button) {
  scroll-margin-bottom: 140px;
}

@media (width < 600px) {
  .actionBar {
    flex-direction: column;
    align-items: stretch;
  }
}
