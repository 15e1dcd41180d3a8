import { z } from 'zod';

import { createFakeKeyValueStore } from '../../../test/fakes/createFakeKeyValueStore';
import { WRITE_RETRY_DELAY_MS } from './createSliceWriter';
import { openPagedStorage } from './openPagedStorage';
import { openRepairedStore } from './openRepairedStore';
import { StorageDamageError, StorageVersionError } from './storageErrors';
import { serializeManifest } from './storageFormat';

const FORMATS = {
  list: { fieldsSchema: z.object({ title: z.string().default('') }) },
};
const STATE = { title: 'saved', pages: [[1, 2], [3]] };

jest.useFakeTimers();

function openStorage(keyValueStore) {
  return openPagedStorage(keyValueStore, FORMATS, jest.fn());
}

async function createStorage(state = STATE) {
  const keyValueStore = createFakeKeyValueStore();
  const storage = await openStorage(keyValueStore);
  await storage.setItem('list', state);
  return {
    keyValueStore,
    storage,
    setMany: jest.spyOn(keyValueStore, 'setMany'),
  };
}

async function readState(keyValueStore) {
  const storage = await openStorage(
    createFakeKeyValueStore(keyValueStore.values),
  );
  return storage.getItem('list');
}

function skipDamage(keyValueStore) {
  return openStorage(keyValueStore).catch(error =>
    openRepairedStore(keyValueStore, error.damagedValues),
  );
}

function createPages(pageCount) {
  return Array.from({ length: pageCount }, (_, index) => [index]);
}

describe('writing', () => {
  it('reads back the stored state', async () => {
    const { keyValueStore } = await createStorage();
    expect(await readState(keyValueStore)).toEqual(STATE);
  });

  it('writes only the changed page, in one call with the manifest', async () => {
    const { storage, setMany } = await createStorage();
    await storage.setItem('list', {
      ...STATE,
      pages: [STATE.pages[0], [3, 4]],
    });
    expect(setMany.mock.calls.map(([values]) => Object.keys(values))).toEqual([
      ['list/page/0/1', 'list/manifest'],
    ]);
  });

  it('writes nothing for an unchanged state', async () => {
    const { storage, setMany } = await createStorage();
    await storage.setItem('list', { ...STATE });
    expect(setMany).not.toHaveBeenCalled();
  });

  it('writes many pages 20 a call, and the manifest last', async () => {
    const { storage, setMany } = await createStorage();
    await storage.setItem('list', { ...STATE, pages: createPages(45) });
    expect(
      setMany.mock.calls.map(([values]) => Object.keys(values).length),
    ).toEqual([20, 20, 5, 1]);
    expect(setMany).toHaveBeenLastCalledWith({
      'list/manifest': expect.any(String),
    });
  });

  it('removes the pages of a state that shrinks', async () => {
    const { keyValueStore, storage } = await createStorage();
    await storage.setItem('list', { ...STATE, pages: [] });
    expect([...keyValueStore.values.keys()]).toEqual(['list/manifest']);
  });

  it('removes the pages of an interrupted generation at the next start', async () => {
    const { keyValueStore } = await createStorage();
    keyValueStore.values.set('list/page/1/0', '[9]');
    await (await openStorage(keyValueStore)).waitForCommit('list');
    expect(keyValueStore.values.has('list/page/1/0')).toBe(false);
  });

  it('frees the pages of a generation that did not fit', async () => {
    const { keyValueStore, storage, setMany } = await createStorage();
    const valuesBefore = new Map(keyValueStore.values);
    setMany.mockImplementationOnce(async values => {
      await keyValueStore.setMany(values);
      setMany.mockRejectedValue(new Error('Simulated full disk'));
    });
    await storage.setItem('list', { ...STATE, pages: createPages(45) });
    expect(keyValueStore.values).toEqual(valuesBefore);
  });

  it('stores the state as it was when it was passed in', async () => {
    const { keyValueStore, storage } = await createStorage();
    const reusedState = { ...STATE, title: 'passed' };
    const write = storage.setItem('list', reusedState);
    reusedState.title = 'mutated';
    await write;
    expect((await readState(keyValueStore)).title).toBe('passed');
  });

  it('reports a failed commit', async () => {
    const { keyValueStore, storage } = await createStorage();
    keyValueStore.faults.write = true;
    storage.setItem('list', { ...STATE, title: 'unsaved' });
    expect(await storage.waitForCommit('list')).toBe(false);
  });

  it('retries with every page that changed since the last successful commit', async () => {
    const { keyValueStore, storage } = await createStorage();
    const firstPage = [1];
    keyValueStore.faults.write = true;
    await storage.setItem('list', {
      ...STATE,
      pages: [firstPage, STATE.pages[1]],
    });
    await storage.setItem('list', { ...STATE, pages: [firstPage, [3, 4]] });
    keyValueStore.faults.write = false;
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect((await readState(keyValueStore)).pages).toEqual([[1], [3, 4]]);
  });

  it('rejects a write to a slice that it has not read', async () => {
    const { storage } = await createStorage();
    expect(() => storage.setItem('other', {})).toThrow('was not read');
  });
});

describe('reading', () => {
  it('rejects a newer format version', async () => {
    const keyValueStore = createFakeKeyValueStore([
      ['list/manifest', '{"formatVersion":3}'],
    ]);
    await expect(openStorage(keyValueStore)).rejects.toThrow(
      StorageVersionError,
    );
  });

  describe.each([
    [
      'a truncated page',
      values => values.set('list/page/0/0', '[1,'),
      [[], [3]],
    ],
    [
      'a page that is no array',
      values => values.set('list/page/0/0', 'null'),
      [[], [3]],
    ],
    ['a missing page', values => values.delete('list/page/0/1'), [[1, 2], []]],
    [
      'a truncated manifest',
      values => values.set('list/manifest', '{"form'),
      STATE.pages,
    ],
    [
      'a missing manifest',
      values => values.delete('list/manifest'),
      STATE.pages,
    ],
  ])('%s', (_title, damageValues, expectedPages) => {
    it('is reported as damage', async () => {
      const { keyValueStore } = await createStorage();
      damageValues(keyValueStore.values);
      await expect(openStorage(keyValueStore)).rejects.toThrow(
        StorageDamageError,
      );
    });

    it('leaves the intact pages after quarantine', async () => {
      const { keyValueStore } = await createStorage();
      damageValues(keyValueStore.values);
      await skipDamage(keyValueStore);
      expect((await readState(keyValueStore)).pages).toEqual(expectedPages);
    });
  });

  it('rebuilds a lost manifest without the pages of an interrupted generation', async () => {
    const { keyValueStore } = await createStorage();
    keyValueStore.values.set('list/page/1/0', '[9]').delete('list/manifest');
    await skipDamage(keyValueStore);
    expect((await readState(keyValueStore)).pages).toEqual(STATE.pages);
  });

  it('keeps the generation of a manifest in which only a field is invalid', async () => {
    const { keyValueStore, storage } = await createStorage();
    await storage.setItem('list', { title: 0, pages: [['current']] });
    keyValueStore.values.set('list/page/0/0', '["stale"]');
    await skipDamage(keyValueStore);
    expect((await readState(keyValueStore)).pages).toEqual([['current']]);
  });

  it('keeps the text of a quarantined page through cleanup', async () => {
    const { keyValueStore } = await createStorage();
    keyValueStore.values.set('list/page/0/0', '[1,');
    await skipDamage(keyValueStore);
    await (await openStorage(keyValueStore)).setItem('list', { pages: [] });
    expect([...keyValueStore.values.values()]).toContain('[1,');
  });
});

describe('row validation', () => {
  function openValidatedStorage(keyValueStore, formatOverrides = {}) {
    const format = {
      ...FORMATS.list,
      isValidRow: Number.isInteger,
      ...formatOverrides,
    };
    return openPagedStorage(keyValueStore, { list: format }, jest.fn());
  }

  async function openWithoutDamage(keyValueStore, formatOverrides) {
    const { damagedValues } = await openValidatedStorage(
      keyValueStore,
      formatOverrides,
    ).catch(error => error);
    return openValidatedStorage(
      await openRepairedStore(keyValueStore, damagedValues),
      formatOverrides,
    );
  }

  it('reports the number of invalid rows', async () => {
    const { keyValueStore } = await createStorage({ pages: [[1, null, 'x']] });
    await expect(openValidatedStorage(keyValueStore)).rejects.toMatchObject({
      damagedValues: [{ invalidRowCount: 2 }],
    });
  });

  it('keeps the valid rows of the same page', async () => {
    const { keyValueStore } = await createStorage({ pages: [[1, null, 2]] });
    await openWithoutDamage(keyValueStore);
    expect((await readState(keyValueStore)).pages).toEqual([[1, 2]]);
  });

  it('skips a version 1 row whose migration throws', async () => {
    const keyValueStore = createFakeKeyValueStore([
      ['list/manifest', serializeManifest(0, 1, {}, 1)],
      ['list/page/0/0', '[{"value":7},null]'],
    ]);
    const storage = await openWithoutDamage(keyValueStore, {
      migrateRow: row => row.value,
    });
    expect((await storage.getItem('list')).pages).toEqual([[7]]);
  });

  it('opens without the invalid row on a full disk', async () => {
    const { keyValueStore } = await createStorage({ pages: [[1, null]] });
    keyValueStore.faults.write = true;
    const storage = await openWithoutDamage(keyValueStore);
    expect((await storage.getItem('list')).pages).toEqual([[1]]);
  });

  it('copies the damaged page before the first write after a full disk', async () => {
    const { keyValueStore } = await createStorage({ pages: [[1, null]] });
    keyValueStore.faults.write = true;
    const storage = await openWithoutDamage(keyValueStore);
    keyValueStore.faults.write = false;
    await storage.setItem('list', { pages: [[1, 2]] });
    expect([...keyValueStore.values.values()]).toContain('[1,null]');
    expect((await readState(keyValueStore)).pages).toEqual([[1, 2]]);
  });

  describe('an unreadable page', () => {
    const OVERSIZED_STATE = { pages: [['x'.repeat(3_000_000)]] };

    it('can be skipped in a replaceable slice', async () => {
      const { keyValueStore } = await createStorage(OVERSIZED_STATE);
      const storage = await openWithoutDamage(keyValueStore, {
        isReplaceable: true,
      });
      expect((await storage.getItem('list')).pages).toEqual([[]]);
    });

    it('stays a read error in any other slice', async () => {
      const { keyValueStore } = await createStorage(OVERSIZED_STATE);
      await expect(openValidatedStorage(keyValueStore)).rejects.toThrow(
        'CursorWindow',
      );
    });
  });
});
