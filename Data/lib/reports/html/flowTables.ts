import { BLOCK_SPACING } from './reportStyles';
import {
  estimateRowHeight,
  estimateTableHeight,
  type Table,
} from './reportTable';

/** The tables, or fragments of tables, that share one column of a page. */
export type Frame = Table[];

/**
 * Distributes the rows over consecutive frames, and repeats a table's header in
 * each. A table that fits one frame is split only when `isSplitAllowed` is set.
 */
export function flowTables(
  tables: Table[],
  getFrameHeight: (frameIndex: number) => number,
  isSplitAllowed: boolean,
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
    const fitsOnlyNextFrame =
      tableHeight > freeHeight && tableHeight <= getFrameHeight(frames.length);
    if (fitsOnlyNextFrame && !isSplitAllowed) startFrame();

    let fragment: Table | null = null;
    for (const row of table.rows) {
      const rowHeight = estimateRowHeight(columns, row);
      if (rowHeight + (fragment ? 0 : headerHeight) > freeHeight) {
        startFrame();
        fragment = null;
      }
      if (!fragment) {
        fragment = { columns, rows: [] };
        frames.at(-1)?.push(fragment);
        freeHeight -= headerHeight;
      }
      fragment.rows.push(row);
      freeHeight -= rowHeight;
    }
    freeHeight -= BLOCK_SPACING;
  }
  return frames;
}
