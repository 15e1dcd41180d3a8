import { createEntry, createItem, createMaster } from '../../test/factories';
import { addMasterDepartments, removeDepartment } from './departmentList';
import { listUsedDepartmentNumbers } from './usedDepartments';

const CANDY = { number: 5, name: 'Candy' };
const DAIRY = { number: 1, name: 'Dairy' };
const LIST = {
  departments: [DAIRY, CANDY],
  usedNumbers: listUsedDepartmentNumbers([
    ['D5@2.49', 'D1', 'D2@0.99'].map(code => createEntry({ code })),
  ]),
};

describe('removeDepartment', () => {
  it('removes a department with no entries', () => {
    expect(removeDepartment(LIST, 1)).toEqual({ departments: [CANDY] });
  });

  it('keeps a department with entries', () => {
    expect(removeDepartment(LIST, 5)).toHaveProperty('error');
  });
});

describe('addMasterDepartments', () => {
  function listAddedDepartments(...names) {
    const master = createMaster(
      names.map(name => createItem({ code: name, department: name })),
    );
    return addMasterDepartments(LIST, master).filter(
      department => !LIST.departments.includes(department),
    );
  }

  it('skips a name that is listed in another letter case', () => {
    expect(listAddedDepartments('CANDY')).toEqual([]);
  });

  it('skips the numbers of departments and of price lines', () => {
    expect(listAddedDepartments('Wine', 'Bakery', 'Frozen')).toEqual([
      { number: 3, name: 'Bakery' },
      { number: 4, name: 'Frozen' },
      { number: 6, name: 'Wine' },
    ]);
  });

  it('keeps the number that starts a name, unless it is assigned', () => {
    expect(listAddedDepartments('86', '03 Meat', '5 Deli')).toEqual([
      { number: 3, name: '03 Meat' },
      { number: 4, name: '5 Deli' },
      { number: 86, name: '86' },
    ]);
  });
});
