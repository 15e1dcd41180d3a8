import { createEntries, createEntryPages } from '../../test/factories';
import { planRename } from './planRename';

const S1 = { area: 'A1', section: 'S1' };
const pages = createEntryPages([
  ...createEntries(2),
  ...createEntries(250, { section: 'S2' }),
  ...createEntries(3, { area: 'B1', section: 'S3' }),
]);

describe('planRename', () => {
  it('counts the entries of the section that it merges with', () => {
    expect(planRename(pages, S1, 'S2').mergedEntryCount).toBe(250);
  });

  it('counts the entries of the area that it merges with', () => {
    expect(planRename(pages, { area: 'A1' }, 'B1').mergedEntryCount).toBe(3);
  });

  it('does not merge with a section of another area', () => {
    expect(planRename(pages, S1, 'S3').mergedEntryCount).toBe(0);
  });

  it('takes the letter case of the existing section', () => {
    expect(planRename(pages, S1, ' s2 ').target).toEqual({
      area: 'A1',
      section: 'S2',
    });
  });

  it.each([
    [S1, 's1', { area: 'A1', section: 's1' }],
    [{ area: 'A1' }, 'a1', { area: 'a1' }],
  ])('changes the letter case of %j with no merge', (scope, text, target) => {
    expect(planRename(pages, scope, text)).toMatchObject({
      target,
      mergedEntryCount: 0,
    });
  });
});
