import { countLines, OATS } from '../../test/countLines';
import { rejectInterruptedLine } from './transition';

const PARTIAL_CODE = '012345678';

describe('rejectInterruptedLine', () => {
  it('leaves no last item', () => {
    const { state } = countLines([OATS]);
    expect(rejectInterruptedLine(state, '01').state.lastItem).toBeNull();
  });

  it('keeps the prompt open after part of a quantity', () => {
    const { state } = countLines([OATS], { defaultQtyOne: false });
    expect(rejectInterruptedLine(state, '12')).toMatchObject({
      state: { prompt: { kind: 'quantity' } },
      outcomes: [{ kind: 'rejectInput' }],
    });
  });

  it('rejects the waiting item after part of another code', () => {
    const { state } = countLines([OATS], { defaultQtyOne: false });
    expect(rejectInterruptedLine(state, PARTIAL_CODE)).toMatchObject({
      state: { prompt: null },
      outcomes: [{ text: OATS }, { text: PARTIAL_CODE }],
    });
  });
});
