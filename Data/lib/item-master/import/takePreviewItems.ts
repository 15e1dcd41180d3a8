import { type Pages, takeFirstRows } from '../../pages';
import type { MasterItem } from '../../schema';

const PREVIEW_ITEM_COUNT = 5;

export function takePreviewItems(pages: Pages<MasterItem>): MasterItem[] {
  return takeFirstRows(pages, PREVIEW_ITEM_COUNT);
}
