/* The report's period picker and charts. */

.period-picker {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  justify-content: space-between;
  gap: 12px 24px;
}
.presets {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.presets a {
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  padding-inline: 12px;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--surface);
  font-size: 0.875rem;
  font-weight: 500;
  text-decoration: none;
}
.presets a:hover {
  border-color: var(--primary);
}
.presets a[aria-current] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--surface);
}

.period-form {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 8px;
  width: 100%;
}
.period-form .button {
  grid-column: 1 / -1;
}

.report-row {
  align-items: stretch;
}
.report-row .card > .caption:last-child {
  margin-top: auto;
}

:is(.swatch, .bar > *, .chart-column > *).primary {
  background: var(--primary);
}
:is(.swatch, .bar > *, .chart-column > *).accent {
  background: var(--accent);
}

.legend,
.bars {
  padding: 0;
  list-style: none;
}
.legend {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}
.swatch {
  display: inline-block;
  width: 10px;
  height: 10px;
  margin-right: 6px;
  border-radius: 2px;
}

.bars {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 14px;
}
.bars li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 4px 12px;
  font-variant-numeric: tabular-nums;
}
.bar-label {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  column-gap: 8px;
  overflow-wrap: anywhere;
}
.bar {
  display: flex;
  grid-column: 1 / -1;
  gap: 2px;
  height: 8px;
  overflow: hidden;
  border-radius: 2px;
  background: var(--fill);
}

.column-chart {
  --axis-width: 44px;
  position: relative;
  height: 200px;
  margin-block: 16px 20px;
  color: var(--text-secondary);
  font-size: 0.75rem;
}
.chart-grid {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
}
.chart-grid span {
  display: grid;
  grid-template-columns: var(--axis-width) 1fr;
  align-content: center;
  align-items: center;
  height: 0;
}
.chart-grid span::after {
  border-top: 1px solid var(--border);
  content: '';
}
.chart-columns {
  position: absolute;
  inset: 0 0 0 var(--axis-width);
  display: flex;
}
.chart-column {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  align-items: center;
  min-width: 0;
}
.chart-column:hover {
  background: rgb(0 0 0 / 4%);
}
.chart-column span {
  width: 70%;
  max-width: 48px;
}
.chart-column small {
  position: absolute;
  top: calc(100% + 6px);
  font-size: inherit;
  white-space: nowrap;
}

.chart-table summary {
  padding-block: 11px;
  cursor: pointer;
  font-size: 0.875rem;
  font-weight: 500;
}
.chart-table {
  margin-bottom: -11px;
}
.chart-table[open] {
  margin-bottom: 0;
}

.heatmap {
  width: calc(100% + 6px);
  margin: -3px;
  border-spacing: 3px;
  font-size: 0.8125rem;
  table-layout: fixed;
}
.heatmap th {
  color: var(--text-secondary);
  font-size: 0.75rem;
  font-weight: 400;
}
.heatmap th:first-child {
  width: 40px;
  text-align: left;
}
.heatmap td {
  position: relative;
  height: 36px;
  padding: 0;
  border-radius: var(--radius-control);
  background: var(--background);
  font-weight: 500;
  text-align: center;
  white-space: nowrap;
}
.heatmap .level-0 {
  background: var(--accent-fill);
}
.heatmap .level-1 {
  background: color-mix(in srgb, var(--accent) 22%, var(--surface));
}
.heatmap .level-2 {
  background: color-mix(in srgb, var(--accent) 42%, var(--surface));
}
.heatmap .level-3 {
  background: color-mix(in srgb, var(--accent) 66%, var(--surface));
}
.heatmap .level-4 {
  background: var(--accent);
  color: var(--surface);
}

@media (width < 700px) {
  .heatmap {
    border-spacing: 2px;
    font-size: 0.6875rem;
  }
}

@media (width >= 700px) {
  .period-form {
    grid-template-columns: 200px 184px auto;
    width: auto;
  }
  .period-form .field {
    display: grid;
    grid-template-columns: auto minmax(0, 1fr);
    align-items: center;
    column-gap: 8px;
  }
  .period-form .field-label {
    margin: 0;
  }
  .period-form .field-notes {
    grid-column: 1 / -1;
  }
  .period-form .button {
    grid-column: auto;
  }
}

/* The shapes are backgrounds, which browsers leave out of a print by default. */
.report-row {
  print-color-adjust: exact;
}
