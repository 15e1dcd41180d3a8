.printout {
  padding: 32px;
  border-radius: var(--radius);
  background: var(--surface);
  color: var(--text);
  font-size: 10pt;
  overflow-x: auto;
}

.printout h1 {
  margin-bottom: 2px;
  font-size: 1.75em;
}

.printout .tiles {
  margin: 16px 0;
}

.printout .tiles > div {
  padding: 8px 12px;
  border: 1px solid var(--separator);
}

.printout :is(th, td) {
  padding-block: 4px;
}

.printout :is(tr, .signature-lines) {
  break-inside: avoid;
}

.blank-field {
  display: inline-block;
  width: 22mm;
  height: 6mm;
  border: 1px solid var(--secondary-text);
  border-radius: 3px;
  vertical-align: middle;
}

.signature-lines {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 24px;
  padding-top: 48px;
}

.signature-lines span {
  padding-top: 3px;
  border-top: 1px solid;
}

.barcode {
  max-width: 100%;
  background: #ffffff;
  fill: #000000;
}

/* Ten tags fit on a sheet of A4 or Letter. */
.tags {
  display: grid;
  grid-template-columns: repeat(2, 90mm);
  justify-content: safe center;
}

.tags > div {
  display: grid;
  grid-template: 1fr auto 1fr / minmax(0, 1fr);
  place-items: center;
  height: 48mm;
  padding: 1.5mm;
  border: 1px dashed var(--separator);
  text-align: center;
  overflow: hidden;
  overflow-wrap: anywhere;
  break-inside: avoid;
}

.tags strong {
  font-size: 20pt;
  line-height: 1;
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
  .content:has(.printout) > :not(.printout) {
    display: none;
  }

  .content,
  .printout {
    padding: 0;
    overflow: visible;
  }
}
