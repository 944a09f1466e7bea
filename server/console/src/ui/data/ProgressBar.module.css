.bar {
  display: block;
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-neutral-fill);
  appearance: none;
}

.bar::-webkit-progress-bar {
  background: none;
}

.bar::-webkit-progress-value {
  border-radius: var(--radius-pill);
  background: var(--color-brand);
}

.bar::-moz-progress-bar {
  background: var(--color-brand);
}
