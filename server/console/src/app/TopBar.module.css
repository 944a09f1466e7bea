.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-md);
  padding: 10px var(--space-xl) 9px;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.skipLink {
  position: absolute;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-surface);
}

.skipLink:not(:focus) {
  top: -100px;
}

.homeLink {
  border-radius: var(--radius-control);
  color: inherit;
  text-decoration: none;
}

.organisationName {
  flex: 1;
  overflow: hidden;
  color: var(--color-secondary-text);
  font: var(--font-caption);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.navigation {
  display: flex;
  gap: var(--space-xs);
}

.link {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--control-height);
  padding-inline: var(--space-lg);
  border-radius: var(--radius-control);
  color: var(--color-secondary-text);
  text-decoration: none;
}

.link:hover,
.link:global(.pending) {
  background: var(--color-neutral-fill);
}

.link[aria-current] {
  background: var(--color-brand-fill);
  color: var(--color-brand);
}

@media (width < 1120px) {
  .bar {
    padding: var(--space-sm) var(--space-lg);
  }

  .navigation {
    flex: 1 0 100%;
    flex-wrap: wrap;
    order: 1;
  }

  .link {
    flex: 1 1 auto;
    padding-inline: var(--space-sm);
  }
}

@media (width < 740px) {
  .navigation {
    gap: 0;
    margin-inline: calc(-1 * var(--space-sm));
  }

  .link {
    flex-direction: column;
    gap: 2px;
    padding: 6px 2px;
    font-size: 0.6875rem;
    line-height: 1rem;
  }
}
