import { createTestStore } from '../../../test/createTestStore';
import { listFeedbackLevels } from '../../../test/fakes/createFakeServices';
import { submitShelfCheckLine } from './thunks';

const CODE = '012345678905';
const OTHER_CODE = '012345678912';

async function submitLines(...lines) {
  const { services, store } = await createTestStore();
  lines.forEach(line => store.dispatch(submitShelfCheckLine(line)));
  return { services, store };
}

describe('submitShelfCheckLine', () => {
  it('pairs lines that are dispatched in one tick', async () => {
    const { store } = await submitLines(CODE, CODE, CODE, OTHER_CODE, CODE);
    expect(store.getState().shelfCheck).toMatchObject({
      pendingProductCode: CODE,
      results: [{ match: false }, { match: true }],
    });
  });

  it('plays one tone for the product and another for a match', async () => {
    const { services } = await submitLines(CODE, CODE);
    expect(listFeedbackLevels(services)).toEqual(['pairStart', 'success']);
  });

  it('plays the error tone on a mismatch', async () => {
    const { services } = await submitLines(CODE, OTHER_CODE);
    expect(listFeedbackLevels(services)).toEqual(['pairStart', 'error']);
  });

  it('plays the product tone for the label that follows a double scan', async () => {
    const { services } = await submitLines(CODE, CODE, OTHER_CODE);
    expect(listFeedbackLevels(services).at(-1)).toBe('pairStart');
  });

  it('keeps the pair after a stray digit', async () => {
    const { services } = await submitLines(CODE, '5', CODE);
    expect(listFeedbackLevels(services)).toEqual([
      'pairStart',
      'error',
      'success',
    ]);
  });

  it('hides an error when the next scan is accepted', async () => {
    const { store } = await submitLines('5', CODE);
    expect(store.getState().notices.latestNotice).toBeNull();
  });

  it('announces a line that is not a code', async () => {
    const { store } = await submitLines('--');
    expect(store.getState().notices.latestNotice).toEqual({
      level: 'error',
      messages: [{ code: 'shelfCheck.notices.notCode' }],
    });
  });

  it('writes no result to storage', async () => {
    const { services } = await submitLines(CODE, OTHER_CODE);
    await jest.runOnlyPendingTimersAsync();
    expect(JSON.stringify([...services.keyValueStore.values])).not.toContain(
      CODE,
    );
  });
});
