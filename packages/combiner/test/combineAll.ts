import { sumQuantities } from '../src/collections';
import { combineUploads } from '../src/combining/combineUploads';
import { addUpload, hasUpload } from '../src/combining/deviceCounts';

/** Returns the counts after `uploads` have arrived in this order. */
export function receiveUploads(uploads, source = 'network') {
  return uploads.reduce(
    (counts, upload, receivedAt) =>
      hasUpload(counts, upload.id)
        ? counts
        : addUpload(counts, { fileName: '', source, receivedAt, ...upload }),
    [],
  );
}

/** Combines `uploads` with every device accepted. */
export function combineAll(uploads, { source, ...options } = {}) {
  return combineUploads(receiveUploads(uploads, source), {
    isAccepted: () => true,
    isExcluded: () => false,
    answers: [],
    resolveConflict: () => [],
    ...options,
  });
}

export function getQuantity(count) {
  return sumQuantities(count.pages.flat());
}
