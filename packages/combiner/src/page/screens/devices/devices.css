.question > .grow {
  display: grid;
  flex-basis: 24rem;
  gap: 2px;
  padding: 6px 0;
}

.question > .grow > div:not(.detail) {
  font-size: 0.875rem;
}

.pairing {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  break-inside: avoid;
}

/* Bars of 0.33 mm, in a symbol that fits the sweep of a handheld laser. */
.pairing > .barcode {
  box-sizing: content-box;
  width: 100mm;
  max-width: calc(100% - 32px);
  margin: 16px;
  padding-block: 3mm;
  border-radius: 4px;
}

.pairing > div {
  flex: 1 1 18rem;
}
