.group {
  margin-bottom: 35px;
}

.group > h2 {
  margin: 0 16px 6px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  font-weight: 400;
  text-transform: uppercase;
}

.footer {
  margin: 6px 16px 0;
  color: var(--secondary-text);
  font-size: 0.875rem;
}

.surface {
  border-radius: var(--radius);
  background: var(--surface);
  overflow: hidden;
}

.surface > * {
  position: relative;
}

.surface > * + :is(.row, .device, .empty-state)::before {
  position: absolute;
  inset: 0 0 auto 16px;
  border-top: var(--hairline);
  content: '';
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  min-height: 50px;
  padding: 7px 16px;
  overflow-wrap: anywhere;
}

.address {
  font: 600 1.25rem var(--monospace);
}

.empty-state {
  padding: 20px 16px;
  color: var(--secondary-text);
  text-align: center;
}

.scroll-area {
  max-height: 22rem;
  overflow-y: auto;
}

.banner {
  margin-bottom: 16px;
  padding: 12px 16px;
  border: 1px solid;
  border-radius: var(--radius);
  background: color-mix(in srgb, currentColor 9%, var(--surface));
}

.banner > div {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 16px;
  color: var(--text);
  overflow-wrap: anywhere;
}

.banner a {
  color: inherit;
  font-weight: 600;
  text-decoration: underline;
}

.surface .banner {
  margin: 4px 16px 12px;
}

.tiles {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-bottom: 28px;
}

.tiles > div {
  flex: 1;
  padding: 12px 16px;
  border-radius: var(--radius);
  background: var(--surface);
}

.tiles dt {
  color: var(--secondary-text);
  font-size: 0.875em;
}

.tiles dd {
  font-size: 1.625em;
  font-weight: 600;
}

.table-scroller {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375em;
}

th,
td {
  padding: 10px min(16px, 1vw);
  text-align: left;
}

:is(th, td):first-child {
  padding-left: 16px;
}

:is(th, td):last-child {
  padding-right: 16px;
}

thead th[scope] {
  color: var(--secondary-text);
  font:
    0.875em system-ui,
    sans-serif;
  /* Japanese can otherwise break after each character. */
  word-break: keep-all;
}

td {
  min-width: 6rem;
  border-top: var(--hairline);
}

td.code {
  min-width: 10rem;
}

.number {
  text-align: right;
}

td.actions {
  padding: 0 4px;
  text-align: right;
}

td.actions a {
  padding: 8px 12px;
}

td:is(.number, .time, .actions) {
  min-width: 0;
  white-space: nowrap;
}

.device,
.conflict {
  padding: 4px 0 8px;
}

.conflict + .conflict {
  border-top: 12px solid var(--page);
}

.upload {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  min-height: 36px;
  padding: 0 16px 0 32px;
  font-size: 0.875rem;
}

.upload > .grow {
  flex-basis: 16rem;
  padding: 6px 0;
}

.device summary {
  margin-left: 16px;
}

.sides {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr));
  gap: 12px;
  padding: 4px 16px 8px;
}

.side {
  display: grid;
  grid-row: span 4;
  grid-template: subgrid / minmax(0, 1fr);
  gap: 0;
  padding: 12px;
  border: 1px solid var(--separator);
  border-radius: var(--radius);
}

.side.kept {
  border-color: var(--green);
}

.side h4 span {
  float: right;
}

.side dl {
  display: grid;
  grid-template-columns: 1fr auto;
  gap: 2px;
  margin-top: 8px;
}

.side dd {
  text-align: right;
}

.side button {
  width: 100%;
  margin-top: 10px;
}
