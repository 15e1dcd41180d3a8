import { BitArray, Code128Reader } from '@zxing/library';

const PIXELS_PER_MODULE = 3;

export function decodeBarcode(svg) {
  return decodeBars(
    svg.getAttribute('viewBox'),
    svg.querySelector('path').getAttribute('d'),
  );
}

/** Reads one line across the drawn bars, as a laser does. */
export function decodeBars(viewBox, path) {
  const moduleCount = Number(viewBox.split(' ')[2]);
  const row = new BitArray(moduleCount * PIXELS_PER_MODULE);

  for (const match of path.matchAll(/M(\d+) 0h(\d+)/g)) {
    const [start, width] = match
      .slice(1)
      .map(text => Number(text) * PIXELS_PER_MODULE);
    row.setRange(start, start + width);
  }
  return new Code128Reader().decodeRow(0, row).getText();
}
