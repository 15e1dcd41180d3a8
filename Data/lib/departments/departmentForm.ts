import { z } from 'zod';

import { cleanText } from '../codes/cleanText';
import { isNumeric } from '../codes/digits';
import { createMessage, type Message } from '../i18n/message';
import type { NumberFormats } from '../i18n/numberFormats';
import { isSameName } from '../locations/locationKey';
import { type Department, MAX_DEPARTMENT_NUMBER } from '../schema';
import { type DepartmentList, sortByNumber } from './departmentList';

/** The unparsed field values of one department. */
export const departmentFormSchema = z.object({
  number: z.string(),
  name: z.string(),
  margin: z.string(),
});
export type DepartmentForm = z.infer<typeof departmentFormSchema>;

export type DepartmentErrors = Record<keyof DepartmentForm, Message | null>;

const MAX_NAME_LENGTH = 200;
const MAX_MARGIN_BASIS_POINTS = 10_000;
const PERCENTAGE = /^(\d{1,3})(?:[.,](\d{0,2}))? ?%?$/;

/** Returns the form of department `editedNumber` or, for null, of a new one. */
export function createDepartmentForm(
  { departments, usedNumbers }: DepartmentList,
  editedNumber: number | null,
  { formatNumber }: Pick<NumberFormats, 'formatNumber'>,
): DepartmentForm {
  const department = departments.find(({ number }) => number === editedNumber);
  if (department) {
    const { number, name, marginBasisPoints } = department;
    const margin =
      marginBasisPoints === undefined
        ? ''
        : formatNumber(marginBasisPoints / 100);
    return { number: String(number), name, margin };
  }

  const listedNumbers = departments.map(({ number }) => number);
  let number = 1;
  while (listedNumbers.includes(number) || usedNumbers.has(number)) number += 1;
  return { number: String(editedNumber ?? number), name: '', margin: '' };
}

/** Replaces department `editedNumber` with `form` or, for null, adds it. */
export function saveDepartment(
  { departments, usedNumbers }: DepartmentList,
  editedNumber: number | null,
  form: DepartmentForm,
): { departments: Department[] } | { errors: DepartmentErrors } {
  const otherDepartments = departments.filter(
    ({ number }) => number !== editedNumber,
  );
  const number = Number(form.number);
  const name = cleanText(form.name);
  const margin = parseMargin(form.margin.trim());
  const isUsedNumberChanged =
    editedNumber !== null &&
    editedNumber !== number &&
    usedNumbers.has(editedNumber);

  const errors = {
    number: isUsedNumberChanged
      ? createMessage('departments.errors.numberInUse')
      : validateNumber(form.number.trim(), otherDepartments),
    name: validateName(name, otherDepartments),
    margin: margin ? null : createMessage('departments.errors.invalidMargin'),
  };
  if (errors.number || errors.name || errors.margin) return { errors };
  return {
    departments: sortByNumber([
      ...otherDepartments,
      { number, name, ...margin },
    ]),
  };
}

/** Returns an error message, or null when `text` is a valid department number. */
export function validateDepartmentNumber(text: string): Message | null {
  return isNumeric(text) && Number(text) <= MAX_DEPARTMENT_NUMBER
    ? null
    : createMessage('departments.errors.invalidNumber', {
        max: MAX_DEPARTMENT_NUMBER,
      });
}

function validateNumber(
  text: string,
  otherDepartments: Department[],
): Message | null {
  const error = validateDepartmentNumber(text);
  const duplicate = otherDepartments.find(
    ({ number }) => number === Number(text),
  );
  return error || !duplicate
    ? error
    : createMessage('departments.errors.duplicateNumber', {
        name: duplicate.name,
      });
}

function validateName(
  name: string,
  otherDepartments: Department[],
): Message | null {
  if (name === '') return createMessage('departments.errors.missingName');
  if (name.length > MAX_NAME_LENGTH) {
    return createMessage('departments.errors.nameTooLong', {
      max: MAX_NAME_LENGTH,
    });
  }
  const duplicate = otherDepartments.find(other =>
    isSameName(other.name, name),
  );
  return duplicate
    ? createMessage('departments.errors.duplicateName', {
        number: duplicate.number,
      })
    : null;
}

/** Returns null when `text` is neither blank nor a percentage. */
function parseMargin(
  text: string,
): Pick<Department, 'marginBasisPoints'> | null {
  if (text === '') return {};
  const [, integerDigits, fractionDigits = ''] = PERCENTAGE.exec(text) ?? [];
  if (!integerDigits) return null;
  const marginBasisPoints = Number(
    integerDigits + fractionDigits.padEnd(2, '0'),
  );
  return marginBasisPoints <= MAX_MARGIN_BASIS_POINTS
    ? { marginBasisPoints }
    : null;
}
