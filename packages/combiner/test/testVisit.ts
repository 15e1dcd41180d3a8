import { createRecord } from './factories';
import { startTestCombiner } from './testCombiner';

const MASTER = [
  'code,description,price,cost,department,on hand',
  '012345678905,Rolled Oats,2.50,1.00,Grocery,5',
  'WINE,Merlot,20.00,12.00,Liquor,2',
  'TEA,Green Tea,4.00,2.00,Grocery,3',
].join('\n');

export const OATS = createRecord('012345678905', 1, { quantity: 4011 });
export const WINE = createRecord('WINE', 2, { quantity: 2 });
export const UNKNOWN = createRecord('999', 31, { section: 'S3', quantity: 7 });

/** Starts a visit with a master, in which "Phone d1" has sent `records` at minute 40. */
export async function startCountedVisit(records = [OATS, WINE, UNKNOWN]) {
  const combiner = await startTestCombiner();
  await combiner.postMaster(MASTER);
  await combiner.sendAcceptedUpload('d1', 40, records);

  const getSection = section =>
    combiner.getJson(`views/section?area=A1&section=${section}`);
  return {
    ...combiner,
    getSection,
    getQuantity: async () =>
      (await combiner.getJson('overview')).totals.quantity,
    /** A null `quantity` removes the first entry of `code`. */
    async adjustEntry(code, quantity, overrides = {}) {
      const [entry] = await combiner.listRows(
        `matching-entries?search=${code}`,
      );
      const { deviceSectionId } = entry;
      return combiner.putChange('entry-adjustments', {
        deviceSectionId,
        entry,
        quantity,
        reason: 'Recounted',
        ...overrides,
      });
    },
    /** A null `newSection` removes the section's first count. */
    async adjustSection(section, newSection) {
      const [{ id, digest }] = (await getSection(section)).counts;
      return combiner.putChange('section-adjustments', {
        deviceSectionId: id,
        digest,
        newLocation: newSection && { area: 'A1', section: newSection },
        reason: 'Wrong tag',
      });
    },
    async markSection(section, status) {
      const { digest } = await getSection(section);
      return combiner.putChange('section-marks', {
        area: 'A1',
        section,
        digest,
        status,
      });
    },
    addPlanRange: (firstSection, lastSection) =>
      combiner.putChange('plan-ranges', {
        area: 'A1',
        firstSection,
        lastSection,
        description: 'Snacks',
      }),
  };
}
