/** Names the records of summarized files in a table of areas or sections. */
export const NO_SECTION_LABEL = 'No section';

export function getAreaName({ area }: { area: string }): string {
  return area || NO_SECTION_LABEL;
}
