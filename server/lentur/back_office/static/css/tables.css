/* Tables. On a phone each row is a block: its first cell, then one labelled line per cell. */

.table-frame {
  position: relative;
  overflow-x: auto;
}
.table {
  width: 100%;
  border-collapse: collapse;
}
.table th {
  color: var(--text-secondary);
  font: 700 0.6875rem/1rem var(--font-heading);
  letter-spacing: 1.2px;
  text-align: left;
  text-transform: uppercase;
  white-space: nowrap;
}
.table :is(th, td) {
  padding: 12px 16px;
}
.table tbody tr {
  position: relative;
  border-top: 1px solid var(--border);
}
.table .numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}
.table .caption {
  display: block;
}
.table .actions {
  justify-content: end;
}
.table tr.inactive {
  color: var(--text-secondary);
}

/* A row's link covers the whole row; its other controls stay above it. */
.row-link {
  font-weight: 500;
  text-decoration: none;
}
.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}
.table tr:has(.row-link):hover {
  background: var(--background);
}
.table :is(.button, a:not(.row-link)) {
  position: relative;
  z-index: 1;
}

@media (width < 700px) {
  .table,
  .table tbody,
  .table tr,
  .table td {
    display: block;
  }
  .table thead {
    display: none;
  }
  .table tbody tr {
    padding: 12px 16px;
  }
  .table tbody tr:first-child {
    border-top: 0;
  }
  .table td {
    padding: 3px 0;
  }
  .table td[data-label] {
    display: flow-root;
    text-align: right;
  }
  .table td[data-label]::before {
    float: left;
    margin-right: 16px;
    color: var(--text-secondary);
    content: attr(data-label);
  }
  .table td:not(:has(*), [data-label], :first-child) {
    padding: 0;
  }
  .table .actions {
    justify-content: start;
  }
}

@media (width >= 1100px) {
  .table .actions {
    flex-wrap: nowrap;
  }
}
