import { englishLocalizer } from '../i18n/englishLocalizer';
import { formatLocation } from '../locations/locationKey';
import { getRangeKey, savePlanRange } from './editPlan';
import { findPlannedSection, indexPlan, planSchema } from './plan';

const PLAN = [createRange('Aisle 1', '01', '03', 'Snacks')];

function createRange(area, firstSection, lastSection = '', description = '') {
  return { area, firstSection, lastSection, description };
}

function listNames(plan) {
  return Array.from(indexPlan(plan).values(), formatLocation);
}

it.each([
  ['S9', 'S11', ['A/S9', 'A/S10', 'A/S11']],
  ['099', '101', ['A/099', 'A/100', 'A/101']],
  ['2-1L', '2-2l', ['A/2-1L', 'A/2-2L']],
  [' Cooler ', '', ['A/Cooler']],
])('expands %j to %j', (firstSection, lastSection, expectedNames) => {
  const { plan } = savePlanRange(
    [],
    null,
    createRange('A', firstSection, lastSection),
  );
  expect(listNames(plan)).toEqual(expectedNames);
});

it.each([
  [['', '1'], 'area', 'Area is required'],
  [['A/B', '1'], 'area', 'A tag cannot hold /'],
  [['A', '1+2'], 'firstSection', 'A tag cannot hold /, *, +'],
  [['A', 'Küche'], 'firstSection', 'letters other than A to Z'],
  [['A', '012345678905'], 'firstSection', 'A product was scanned'],
  [['A', '5', '2'], 'lastSection', 'with a higher number'],
  [['A', 'S1', 'T5'], 'lastSection', 'with a higher number'],
  [['A', 'Front', 'Back'], 'lastSection', 'with a higher number'],
  [['A', '1', '9999999'], 'lastSection', 'up to 10,000 sections'],
  [['Refrigerated goods', 'Cabinet1'], 'lastSection', 'up to 24 characters'],
  [['aisle1', '3', '5'], 'lastSection', 'Aisle 1/03 is already in the plan'],
])('rejects %j', (names, field, expectedText) => {
  const { errors } = savePlanRange(PLAN, null, createRange(...names));
  expect(englishLocalizer.formatText(errors[field])).toContain(expectedText);
});

it('lets an edited range overlap its former self', () => {
  const { plan } = savePlanRange(
    PLAN,
    getRangeKey(PLAN[0]),
    createRange('Aisle 1', '03', '04'),
  );
  expect(listNames(plan)).toEqual(['Aisle 1/03', 'Aisle 1/04']);
});

it('sorts a new range into its area, in the letter case of the plan', () => {
  const { plan } = savePlanRange(PLAN, null, createRange('aisle1', '00'));
  expect(listNames(plan).slice(0, 2)).toEqual(['Aisle 1/00', 'Aisle 1/01']);
});

it('finds a planned section under another form of its name', () => {
  expect(findPlannedSection(PLAN, { area: 'AISLE1', section: '2' })).toEqual({
    area: 'Aisle 1',
    section: '02',
    description: 'Snacks',
  });
});

it('finds no section after the end of a range', () => {
  expect(
    findPlannedSection(PLAN, { area: 'Aisle 1', section: '04' }),
  ).toBeUndefined();
});

it('rejects a received plan that exceeds the section limit', () => {
  expect(
    planSchema.safeParse([createRange('A', '1', '999999999')]).success,
  ).toBe(false);
});
