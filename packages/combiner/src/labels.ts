/** Names the records of summarized files in a table of areas or sections. */
export const NO_SECTION_LABEL = 'No section';
