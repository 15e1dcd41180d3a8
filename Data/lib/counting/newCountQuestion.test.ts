import { countLines, OATS, RICE } from '../../test/countLines';
import { START_TIME } from '../../test/factories';
import { rejectUndeliveredLine } from './rejectLine';

const options = { idleExportTime: START_TIME };

it('holds the first scan into an idle exported count', () => {
  expect(countLines([OATS], options)).toMatchObject({
    counts: [],
    feedbackLevels: ['attention'],
  });
});

it('counts the held scan when the answer is No, and does not ask again', () => {
  expect(
    countLines([OATS, '-', '6'], { ...options, defaultQtyOne: false }).counts,
  ).toEqual([[OATS, 6]]);
});

it.each(['/2/205', '//5', '7'])(
  'does not ask for %s, which counts nothing',
  text => {
    expect(countLines([text], options).state.newCountQuestion).toBeNull();
  },
);

it('rejects and lists the scans that follow the held one', () => {
  expect(countLines([OATS, '*6', RICE, '-'], options)).toMatchObject({
    counts: [[OATS, 1]],
    rejectedTexts: [RICE],
    feedbackLevels: ['attention', 'error', 'error', 'success'],
  });
});

it('lists the held scan when the section changes before the answer', () => {
  expect(
    countLines([OATS, { field: 'section', text: 'S2' }, '-'], options),
  ).toMatchObject({
    counts: [],
    rejectedScans: [{ text: OATS, section: 'S1' }],
  });
});

it('lists a scan on another screen like those that follow the held one', () => {
  const scanOnOtherScreen = (state, context) =>
    rejectUndeliveredLine(state, RICE, 'otherScreen', context);
  expect(
    countLines([OATS, scanOnOtherScreen], options).rejectedScans,
  ).toMatchObject([{ text: RICE, reason: { kind: 'newCountUnanswered' } }]);
});
