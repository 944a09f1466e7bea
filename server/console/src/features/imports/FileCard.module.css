.layout {
  display: grid;
  gap: var(--space-md) var(--space-lg);
}

.file {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.file strong {
  overflow-wrap: anywhere;
}

@media (width >= 900px) {
  .layout {
    grid-auto-columns: 230px;
    grid-auto-flow: column;
    grid-template-columns: minmax(0, 1fr);
  }
}
