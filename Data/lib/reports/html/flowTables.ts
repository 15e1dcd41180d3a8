import { BLOCK_SPACING } from './reportStyles';
import {
  estimateRowHeight,
  estimateTableHeight,
  type Table,
} from './reportTable';

/** The tables, or parts of tables, that share one column of a page. */
export type Frame = Table[];

/**
 * Distributes the rows over consecutive frames, and repeats a table's header in
 * each. A table that fits one frame is split only when `isCompact` is set.
 */
export function flowTables(
  tables: Table[],
  getFrameHeight: (frameIndex: number) => number,
  isCompact: boolean,
): Frame[] {
  const frames: Frame[] = [[]];
  let freeHeight = getFrameHeight(0);

  function startFrame(): void {
    freeHeight = getFrameHeight(frames.length);
    frames.push([]);
  }

  for (const table of tables) {
    const { columns } = table;
    const headerHeight = estimateTableHeight({ columns, rows: [] });
    const tableHeight = estimateTableHeight(table);
    const isBetterInNextFrame =
      tableHeight > freeHeight && tableHeight <= getFrameHeight(frames.length);
    if (isBetterInNextFrame && !isCompact) startFrame();

    let part: Table | null = null;
    for (const row of table.rows) {
      const rowHeight = estimateRowHeight(columns, row);
      if (rowHeight + (part ? 0 : headerHeight) > freeHeight) {
        startFrame();
        part = null;
      }
      if (!part) {
        part = { columns, rows: [] };
        frames.at(-1)?.push(part);
        freeHeight -= headerHeight;
      }
      part.rows.push(row);
      freeHeight -= rowHeight;
    }
    freeHeight -= BLOCK_SPACING;
  }
  return frames;
}
