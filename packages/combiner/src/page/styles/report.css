/* Only the title wraps, so the row limit bounds the report to one page. */
.report {
  padding: 32px;
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--text);
  font-size: 9.5pt;
  white-space: nowrap;
  overflow-x: auto;
}

.report > * {
  min-width: 160mm;
}

.report :is(h2, p, td:first-child) {
  overflow: hidden;
  text-overflow: ellipsis;
}

.report h2 {
  max-height: 2lh;
  font-size: 1.25em;
  white-space: normal;
}

.report .brand img {
  width: 54px;
  border-radius: 12px;
}

.report .tiles {
  flex-wrap: nowrap;
  margin: 16px 0;
}

.report .tiles > div {
  padding: 8px 12px;
  border: 1px solid var(--separator);
}

.report-tables {
  display: flex;
  align-items: start;
  gap: 36px;
}

.report-tables > * {
  flex: 1;
  overflow: visible;
}

.report :is(th, td) {
  padding: 2px 0 2px 12px;
}

.report :is(th, td):first-child {
  width: 55%;
  max-width: 0;
  padding-left: 0;
}

.report-notes {
  margin-top: 12px;
  padding-top: 10px;
  border-top: 1px solid var(--separator);
  columns: 2;
  column-gap: 36px;
}

.report-notes > div {
  display: flex;
  justify-content: space-between;
}

.signature {
  display: grid;
  grid-template-columns: 2fr 2fr 1fr;
  gap: 24px;
  margin-top: 48px;
}

.signature span {
  padding-top: 3px;
  border-top: 1px solid;
}

@page {
  margin: 14mm;
}

@media print {
  :root {
    color-scheme: light;
  }

  body {
    background: none;
  }

  .sidebar,
  .content:has(.report) > :not(.report) {
    display: none;
  }

  .content,
  .report {
    padding: 1px;
  }
}
