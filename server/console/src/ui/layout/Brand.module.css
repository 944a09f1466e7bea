.brand {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  font-size: 1.25rem;
  font-weight: 700;
}
