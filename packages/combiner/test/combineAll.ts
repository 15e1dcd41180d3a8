import { sumQuantities } from '../src/collections';
import {
  combineUploads,
  listOpenQuestions,
} from '../src/combining/combineUploads';
import { addUpload, hasUpload } from '../src/combining/deviceCounts';
import { createAnswer } from '../src/combining/questions';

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

export function markAsFile(upload) {
  return { ...upload, source: 'file' };
}

/** Returns the kinds of the open questions, and the total quantity. */
export function getOutcome(uploads, answers = []) {
  const count = combineAll(uploads, { answers });
  return [listOpenQuestions(count).map(({ kind }) => kind), getQuantity(count)];
}

export function answerAll(uploads, isKept) {
  return listOpenQuestions(combineAll(uploads)).map(question =>
    createAnswer(question, isKept),
  );
}
