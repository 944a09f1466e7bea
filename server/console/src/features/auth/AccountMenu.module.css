.trigger {
  display: grid;
  place-items: center;
  width: var(--control-height);
  height: var(--control-height);
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
}

.trigger:hover,
.trigger[aria-expanded='true'] {
  background: var(--color-border);
}
