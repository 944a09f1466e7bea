.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
}

@media (width >= 1000px) {
  .layout {
    grid-template-columns: minmax(0, 1fr) 360px;
    grid-auto-flow: dense;
  }

  .sidebar {
    grid-column: 2;
  }
}
