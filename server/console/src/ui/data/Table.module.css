.container {
  position: relative;
  container-type: inline-size;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

.table th,
.table td {
  padding: 9px var(--space-lg);
  text-align: start;
}

.table td > div {
  max-width: 60cqw;
}

.table thead {
  background: var(--color-surface-muted);
}

.table th {
  color: var(--color-secondary-text);
  font: var(--font-label);
}

.table tbody tr {
  border-top: 1px solid var(--color-border);
}

.table tbody tr:has(.checkbox :checked) {
  background: var(--color-brand-fill);
}

.nameCell a {
  color: inherit;
  text-decoration: none;
}

.nameCell a:hover {
  color: var(--color-brand);
  text-decoration: underline;
}

.actionsCell > div {
  display: flex;
  justify-content: flex-end;
  gap: var(--space-sm);
  margin-inline-start: auto;
}

.table .selectionCell {
  width: var(--control-height-small);
  padding: 0 0 0 var(--space-sm);
}

.table .selectionCell + * {
  padding-inline-start: var(--space-xs);
}

.checkbox {
  display: grid;
  place-items: center;
  width: var(--control-height-small);
  height: var(--control-height-small);
}

.checkbox input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--color-brand);
}

.sortButton {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--control-height-small);
  margin-block: -9px;
  padding: 0;
  border: 0;
  background: none;
  text-align: start;
}

.sortButton:hover,
th:not([aria-sort='none']) > .sortButton {
  color: var(--color-text);
}

@container (width >= 600px) {
  .singleLineCell {
    white-space: nowrap;
  }
}

@container (600px <= width < 900px) {
  .table :is(th, td):not(:last-child) {
    padding-inline-end: 0;
  }
}

@container (width < 600px) {
  .table,
  .table thead,
  .table tbody {
    display: block;
  }

  .table tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    column-gap: var(--space-md);
    padding-inline: var(--space-lg);
  }

  .table tbody tr {
    row-gap: 6px;
    padding-block: var(--space-md);
  }

  .table th {
    padding-inline: 0;
  }

  .staticHeader {
    display: none;
  }

  .table td {
    padding: 0;
  }

  .table td > div {
    max-width: none;
  }

  .table .selectionCell {
    margin-inline: calc(-1 * var(--space-sm));
    padding: 0;
  }

  .nameCell {
    flex: 1;
    min-width: 0;
  }

  .table td[data-label] {
    display: grid;
    grid-template-columns: 104px minmax(0, 1fr);
    align-items: baseline;
    gap: var(--space-sm);
    order: 1;
    width: 100%;
  }

  .table td[data-label]:has(> div:empty) {
    display: none;
  }

  .table td[data-label]::before {
    content: attr(data-label);
    color: var(--color-secondary-text);
    font: var(--font-caption);
  }
}
