.emptyState {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-lg);
  max-width: 460px;
  margin-inline: auto;
  padding: 48px var(--space-lg);
  text-align: center;
  text-wrap: balance;
}

.emptyState p {
  margin-top: var(--space-xs);
  color: var(--color-secondary-text);
}

.skeleton {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg);
  animation: pulse 1s ease-in-out infinite alternate;
}

.skeleton span {
  height: 44px;
  border-radius: var(--radius-control);
  background: var(--color-neutral-fill);
}

@keyframes pulse {
  to {
    opacity: 0.5;
  }
}
