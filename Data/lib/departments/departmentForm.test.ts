import { englishLocalizer } from '../i18n/englishLocalizer';
import { createDepartmentForm, saveDepartment } from './departmentForm';

const CANDY = { number: 5, name: 'Candy', marginBasisPoints: 3350 };
const DAIRY = { number: 1, name: 'Dairy' };
const LIST = { departments: [DAIRY, CANDY], usedNumbers: new Set([2, 5]) };
const FORM = { number: '3', name: 'Bakery', margin: '' };

describe('createDepartmentForm', () => {
  it('shows the margin as a percentage', () => {
    expect(createDepartmentForm(LIST, 5, englishLocalizer)).toEqual({
      number: '5',
      name: 'Candy',
      margin: '33.5',
    });
  });

  it('proposes a number that no department and no price line has', () => {
    expect(createDepartmentForm(LIST, null, englishLocalizer).number).toBe('3');
  });

  it('keeps the number of an unnamed department', () => {
    expect(createDepartmentForm(LIST, 2, englishLocalizer).number).toBe('2');
  });
});

describe('saveDepartment', () => {
  it('adds a department in the order of its number', () => {
    expect(saveDepartment(LIST, null, FORM)).toEqual({
      departments: [DAIRY, { number: 3, name: 'Bakery' }, CANDY],
    });
  });

  it('renames a department with entries', () => {
    expect(saveDepartment(LIST, 5, { ...FORM, number: '5' })).toEqual({
      departments: [DAIRY, { number: 5, name: 'Bakery' }],
    });
  });

  it('renumbers a department with no entries', () => {
    expect(saveDepartment(LIST, 1, { ...FORM, name: 'Dairy' })).toEqual({
      departments: [{ number: 3, name: 'Dairy' }, CANDY],
    });
  });

  it('keeps the number of a department with entries', () => {
    const { errors } = saveDepartment(LIST, 5, FORM);
    expect(englishLocalizer.formatText(errors.number)).toBe(
      'This department has entries, so it keeps its number',
    );
  });

  it.each([
    ['0', 0],
    ['33.5', 3350],
    ['33,05 %', 3305],
    ['100', 10_000],
  ])('parses the margin "%s" as %i basis points', (margin, expectedMargin) => {
    const { departments } = saveDepartment(LIST, null, { ...FORM, margin });
    expect(departments[1].marginBasisPoints).toBe(expectedMargin);
  });

  it.each([
    ['number', '', 'Enter a whole number from 0 to 9999'],
    ['number', '1.5', 'Enter a whole number from 0 to 9999'],
    ['number', '10000', 'Enter a whole number from 0 to 9999'],
    ['number', '05', 'Candy already has this number'],
    ['name', ' ', 'Enter a name'],
    ['name', 'x'.repeat(201), 'A name can have up to 200 characters'],
    ['name', 'CANDY ', 'Department 5 already has this name'],
    ['margin', '100.01', /^Enter a percentage/],
    ['margin', '-5', /^Enter a percentage/],
    ['margin', '0.335', /^Enter a percentage/],
  ])('rejects the %s "%s"', (field, text, expectedMessage) => {
    const { errors } = saveDepartment(LIST, null, { ...FORM, [field]: text });
    expect(englishLocalizer.formatText(errors[field])).toMatch(expectedMessage);
  });
});
