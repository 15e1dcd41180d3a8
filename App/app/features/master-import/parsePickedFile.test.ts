import { englishLocalizer } from '@shelftally/data/i18n/englishLocalizer';
import { MAX_FILE_BYTES } from '@shelftally/data/tables/limits';

import { getErrorLog } from '@app/logger/errorLog';

import { createTestStore } from '../../../test/createTestStore';
import { createPickedFile } from '../../../test/fakes/createPickedFile';
import { parsePickedFile } from './parsePickedFile';

let file, services, store;
beforeEach(async () => {
  file = createPickedFile('4011,Bananas,0.59\n');
  ({ services, store } = await createTestStore());
});

async function getFailureText() {
  const { reason } = await store.dispatch(parsePickedFile(file));
  return englishLocalizer.formatText(reason);
}

it('rejects an oversized file without reading it', async () => {
  file.byteCount = MAX_FILE_BYTES + 1;
  expect(await getFailureText()).toContain('100 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('parses a file whose size is unknown', async () => {
  file.byteCount = null;
  const { masterImport } = await store.dispatch(parsePickedFile(file));
  expect(masterImport.loadedCount).toBe(1);
});

it('reports a failed read, and logs its cause', async () => {
  file.readBytes.mockRejectedValue(new Error('EACCES'));
  expect(await getFailureText()).toMatch(/^Could not read the file/);
  expect(await getErrorLog(services).readRecords()).toMatchObject([
    { operation: 'read item master' },
  ]);
});

it('does not read the file again for another column', async () => {
  await store.dispatch(parsePickedFile(file));
  await store.dispatch(parsePickedFile(file, { columns: { price: null } }));
  expect(file.readBytes).toHaveBeenCalledTimes(1);
});

it('stops when the signal aborts', async () => {
  const controller = new AbortController();
  const result = store.dispatch(
    parsePickedFile(file, {}, { signal: controller.signal }),
  );
  controller.abort();
  expect(await result).toEqual({ status: 'cancelled' });
});
