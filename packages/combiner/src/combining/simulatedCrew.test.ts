import { getQuantity } from '../../test/combineAll';
import { simulateCrew } from '../../test/simulateCrew';
import { createTemporaryDirectory } from '../../test/temporaryDirectory';
import { answerQuestions, decideConflict } from '../review/manifestChanges';
import { CountStore } from '../storage/CountStore';
import { combineStoredUploads } from './combineStoredUploads';
import { listOpenQuestions, listUndecidedConflicts } from './combineUploads';
import { hasUpload } from './deviceCounts';

const NIGHT_COUNT = Number(process.env.SIMULATED_NIGHTS ?? 5);
const SEEDS = Array.from({ length: NIGHT_COUNT }, (_, seed) => seed);

function getTrueAnswer(
  { kind, upload, segments },
  counts,
  { isStale, getExportTime },
) {
  const { deviceId } = upload;
  if (kind === 'lateUpload' || kind === 'newerSummary') {
    const { headers } = counts.find(count => hasUpload([count], upload.id));
    return headers
      .filter(({ mode }) => kind === 'newerSummary' || mode === upload.mode)
      .every(
        header =>
          getExportTime(deviceId, header) <= getExportTime(deviceId, upload),
      );
  }
  return segments.some(({ entries }) =>
    entries.some(record => !isStale(deviceId, record)),
  );
}

/** Answers until nothing is open. Resolves with the number of answers. */
async function answerTruthfully(store, night) {
  for (let answerCount = 0; ; answerCount++) {
    const count = combineStoredUploads(store.state);
    const [question] = listOpenQuestions(count);
    const [conflict] = listUndecidedConflicts(count);
    if (question) {
      const isKept = getTrueAnswer(question, store.state.counts, night);
      await store.updateManifest(state =>
        answerQuestions(state, { questionIds: [question.id], isKept }),
      );
    } else if (conflict) {
      const sides = /^shared/i.test(conflict.section)
        ? conflict.sides
        : conflict.sides.slice(-1);
      const keptSideIds = sides.map(side => side.id);
      await store.updateManifest(state =>
        decideConflict(state, { conflictId: conflict.id, keptSideIds }),
      );
    } else {
      return answerCount;
    }
  }
}

/** The leader also answers during the night, and restarts the combiner. */
async function runNight(night) {
  const directory = createTemporaryDirectory();
  let store = await CountStore.open(directory);
  await store.updateManifest(({ manifest }) => ({
    ...manifest,
    devices: night.deviceIds.map(deviceId => ({ deviceId, name: deviceId })),
  }));
  let answerCount = 0;
  for (const [index, { bytes, origin, deviceId }] of night.arrivals.entries()) {
    await store.addUpload(bytes, origin, deviceId);
    if (index % 7 === 3) answerCount += await answerTruthfully(store, night);
    if (index % 20 === 19) {
      await store.close();
      store = await CountStore.open(directory);
    }
  }
  answerCount += await answerTruthfully(store, night);
  await store.close();
  return {
    answerCount,
    quantity: getQuantity(combineStoredUploads(store.state)),
  };
}

describe.each([false, true])('with hasPairedDevices %s', hasPairedDevices => {
  it.each(SEEDS)(
    'totals the shelves on night %i, with input errors',
    async seed => {
      const night = simulateCrew(seed, {
        hasInputErrors: true,
        hasPairedDevices,
      });
      expect((await runNight(night)).quantity).toBe(night.shelfQuantity);
    },
  );

  it.each(SEEDS)(
    'asks nothing on night %i, without input errors',
    async seed => {
      const night = simulateCrew(seed, {
        hasInputErrors: false,
        hasPairedDevices,
      });
      expect(await runNight(night)).toEqual({
        answerCount: 0,
        quantity: night.shelfQuantity,
      });
    },
  );
});
