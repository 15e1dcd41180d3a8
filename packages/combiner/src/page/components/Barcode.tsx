import { memo, type ReactNode } from 'react';
import bwipjs from 'bwip-js/browser';

// Code 128 needs ten blank modules on each side.
const QUIET_ZONE_MODULES = 10;
const MODULE_WIDTH_MM = 0.42;
const HEIGHT_MM = 16;

/** Draws ASCII `text` as Code 128, which a 1D laser scanner reads. It narrows to fit its parent. */
export const Barcode = memo(function Barcode({
  text,
  label = text,
}: {
  text: string;
  label?: string;
}): ReactNode {
  let position = QUIET_ZONE_MODULES;
  let path = '';
  for (const [index, width] of listElementWidths(text).entries()) {
    if (index % 2 === 0) path += `M${position} 0h${width}v1h-${width}z`;
    position += width;
  }
  const moduleCount = position + QUIET_ZONE_MODULES;
  return (
    <svg
      className="barcode"
      role="img"
      aria-label={label}
      viewBox={`0 0 ${moduleCount} 1`}
      preserveAspectRatio="none"
      width={`${moduleCount * MODULE_WIDTH_MM}mm`}
      height={`${HEIGHT_MM}mm`}
    >
      <path d={path} />
    </svg>
  );
});

/** Returns the width in modules of each bar and space, starting with a bar. */
function listElementWidths(text: string): number[] {
  const [symbol] = bwipjs.raw({ bcid: 'code128', text });
  if (!symbol || !('sbs' in symbol)) {
    throw new Error('Expected code128 to give a linear symbol');
  }
  return symbol.sbs;
}
