import { MAX_MASTER_FILE_BYTES } from '@shelftally/data/item-master/import/decodeMasterFile';

import { createPickedFile } from '../../../test/fakes/createPickedFile';
import { parseMasterFile, UNREADABLE_FILE_MESSAGE } from './parseMasterFile';

const CSV = '4011,Bananas,0.59\n';

it('rejects an oversized file without reading it', async () => {
  const file = {
    ...createPickedFile(CSV),
    byteCount: MAX_MASTER_FILE_BYTES + 1,
  };
  expect(await parseMasterFile(file)).toEqual({
    status: 'failed',
    message: expect.stringContaining('100 MB'),
  });
  expect(file.readBytes).not.toHaveBeenCalled();
});

it('parses a file whose size is unknown', async () => {
  const file = { ...createPickedFile(CSV), byteCount: null };
  expect((await parseMasterFile(file)).masterImport.loadedCount).toBe(1);
});

it('reports a failed read without its technical cause', async () => {
  const file = createPickedFile(CSV);
  file.readBytes.mockRejectedValue(new Error('EACCES'));
  expect(await parseMasterFile(file)).toEqual({
    status: 'failed',
    message: UNREADABLE_FILE_MESSAGE,
  });
});

it('stops when the signal aborts', async () => {
  const controller = new AbortController();
  const result = parseMasterFile(
    createPickedFile(CSV),
    {},
    { signal: controller.signal },
  );
  controller.abort();
  expect(await result).toEqual({ status: 'cancelled' });
});
