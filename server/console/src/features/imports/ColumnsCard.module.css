.columns {
  padding: 0;
  font-size: 0.875rem;
}

.columns li {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 9px var(--space-lg);
  border-top: 1px solid var(--color-border);
}

.source {
  flex: 1;
  min-width: 0;
}

.source span {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
