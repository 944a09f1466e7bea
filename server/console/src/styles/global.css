*,
*::before,
*::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
  overflow-wrap: break-word;
  text-wrap: pretty;
  -webkit-font-smoothing: antialiased;
}

:where(h1, h2, h3, p, dl, dd, ul, ol, figure) {
  margin: 0;
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.01em;
}

h2 {
  font: var(--font-heading);
}

h3,
strong {
  font-size: inherit;
  font-weight: 600;
}

code {
  font: var(--font-code);
  overflow-wrap: anywhere;
}

a {
  color: var(--color-brand);
  font-weight: 600;
}

:where(button, input, select, textarea) {
  color: inherit;
  font: inherit;
}

:where(button:enabled, select:enabled, summary) {
  cursor: pointer;
}

svg {
  flex-shrink: 0;
}

:focus-visible {
  outline: 2px solid var(--color-brand);
  outline-offset: 2px;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
  }
}
