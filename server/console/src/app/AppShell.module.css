.main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
  max-width: 1440px;
  margin-inline: auto;
  padding: var(--space-xl) clamp(var(--space-lg), 3.4vw, 48px) 96px;
  outline: 0;
}
