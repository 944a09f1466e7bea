:root {
  color-scheme: light dark;

  --color-background: light-dark(#f4f6f7, #0e1416);
  --color-surface: light-dark(#ffffff, #182023);
  --color-surface-muted: light-dark(#f9fafb, #1d272a);
  --color-border: light-dark(#e2e6ea, #2a3438);
  --color-control-border: light-dark(#cdd3da, #3f4b50);
  --color-input-border: light-dark(#8a94a0, #7b888f);
  --color-backdrop: light-dark(rgb(17 24 39 / 50%), rgb(0 0 0 / 65%));
  --color-text: light-dark(#111827, #edf1f2);
  --color-secondary-text: light-dark(#5b6472, #a3afb5);
  --color-on-solid: light-dark(#ffffff, #06191a);

  --color-header: light-dark(#083f42, #0a2f31);
  --color-header-tile: rgb(255 255 255 / 10%);
  --color-on-header: #ffffff;
  --color-on-header-secondary: #bfe0de;

  --color-brand: light-dark(#0b5c5f, #6fd0cb);
  --color-brand-fill: light-dark(#e3f2f1, #143638);
  --color-neutral: light-dark(#4b5563, #bcc6cb);
  --color-neutral-fill: light-dark(#eceff2, #263034);
  --color-success: light-dark(#067647, #75e0a7);
  --color-success-fill: light-dark(#dcfae6, #0f3524);
  --color-warning: light-dark(#93370d, #fec84b);
  --color-warning-fill: light-dark(#fef0c7, #40300d);
  --color-danger: light-dark(#b42318, #fda29b);
  --color-danger-fill: light-dark(#fee4e2, #4a1a16);
  --color-info: light-dark(#175cd3, #8ec5ff);
  --color-info-fill: light-dark(#e0efff, #142d4d);

  --font-family: 'Inter Variable', system-ui, sans-serif;
  --font-metric: 700 1.75rem/2.125rem var(--font-family);
  --font-title: 700 1.5rem/1.875rem var(--font-family);
  --font-heading: 600 1.0625rem/1.5rem var(--font-family);
  --font-body: 400 0.9375rem/1.375rem var(--font-family);
  --font-caption: 400 0.8125rem/1.125rem var(--font-family);
  --font-label: 600 0.8125rem/1.125rem var(--font-family);
  --font-code: 400 0.8125rem/1.25rem ui-monospace, Menlo, Consolas, monospace;

  --space-xs: 4px;
  --space-sm: 8px;
  --space-md: 12px;
  --space-lg: 16px;
  --space-xl: 24px;
  --space-xxl: 32px;

  --radius-control: 10px;
  --radius-card: 12px;
  --radius-pill: 999px;

  --control-height: 44px;
  --control-height-small: 36px;
}

@media (pointer: coarse) {
  :root {
    --control-height: 48px;
    --control-height-small: 44px;
  }
}

/* An element with `data-tone` draws with `--tone` on `--tone-fill`. */
[data-tone='brand'] {
  --tone: var(--color-brand);
  --tone-fill: var(--color-brand-fill);
}

[data-tone='neutral'] {
  --tone: var(--color-neutral);
  --tone-fill: var(--color-neutral-fill);
}

[data-tone='success'] {
  --tone: var(--color-success);
  --tone-fill: var(--color-success-fill);
}

[data-tone='warning'] {
  --tone: var(--color-warning);
  --tone-fill: var(--color-warning-fill);
}

[data-tone='danger'] {
  --tone: var(--color-danger);
  --tone-fill: var(--color-danger-fill);
}

[data-tone='info'] {
  --tone: var(--color-info);
  --tone-fill: var(--color-info-fill);
}
