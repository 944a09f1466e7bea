.caption {
  display: block;
  color: var(--color-secondary-text);
  font: var(--font-caption);
}
