.tiles {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-lg);
}

.tile {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  align-items: center;
  gap: var(--space-sm) var(--space-md);
  padding: var(--space-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: inherit;
  font: var(--font-metric);
  text-decoration: none;
}

.tile:hover {
  border-color: var(--color-brand);
}

.tileText {
  flex: 1 1 120px;
}

.charts {
  --color-met: light-dark(#2b8a88, #4fb5b1);
  --color-missed: light-dark(#f04438, #f97066);

  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-lg);
}

/* Lets the chart fill its card, whose height follows the list of rates beside it. */
.charts > section {
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
}

.chart {
  position: relative;
  height: 100%;
  min-height: 170px;
  font: var(--font-caption);
}

.emptyChart {
  composes: chart;
  display: grid;
  place-items: center;
  border-radius: var(--radius-control);
  background: var(--color-surface-muted);
  padding: var(--space-lg);
  text-align: center;
}

@media (width >= 900px) {
  .tiles {
    grid-template-columns: repeat(4, minmax(0, 1fr));
  }

  .charts {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }
}
