import { InputError } from '@shelftally/data/InputError';
import { formatLocation } from '@shelftally/data/locations/locationKey';

import {
  type CombinedCount,
  combineUploads,
  listUndecidedConflicts,
} from '../combining/combineUploads';
import { type Conflict, CONFLICT_RESOLVERS } from '../combining/conflicts';
import { listUploadWarnings } from '../combining/listUploadWarnings';
import { UPLOAD_STATUS_MESSAGES } from '../combining/uploadMessages';
import { resolveArgumentPath } from '../commandLine';
import { getErrorMessage } from '../errors';
import type { Upload } from '../uploads/parseUpload';
import { readUploadFile } from '../uploads/readUploadFile';

export type ConflictPolicy = keyof typeof CONFLICT_RESOLVERS;

/** @throws InputError naming the conflicts, when there are any and no `policy`. */
export async function combineFiles(
  files: string[],
  policy: ConflictPolicy | undefined,
  printNote: (note: string) => void,
): Promise<CombinedCount> {
  const fileNames = new Map<Upload, string>();
  for (const file of files) fileNames.set(await readArgumentFile(file), file);

  const count = combineUploads([...fileNames.keys()], {
    isAccepted: () => true,
    isExcluded: () => false,
    resolveConflict: policy ? CONFLICT_RESOLVERS[policy] : () => [],
  });

  for (const classifiedUpload of count.uploads) {
    const { upload, status } = classifiedUpload;
    const notes = listUploadWarnings(classifiedUpload);
    if (status !== 'counted') {
      notes.unshift(`${UPLOAD_STATUS_MESSAGES[status]}.`);
    }
    for (const note of notes) printNote(`${fileNames.get(upload)}: ${note}`);
  }

  const conflicts = listUndecidedConflicts(count);
  if (conflicts.length > 0) {
    throw new InputError(describeConflicts(conflicts, fileNames));
  }
  return count;
}

async function readArgumentFile(file: string): Promise<Upload> {
  try {
    return await readUploadFile(resolveArgumentPath(file));
  } catch (error) {
    throw new InputError(`${file}: ${getErrorMessage(error)}`);
  }
}

function describeConflicts(
  conflicts: Conflict[],
  fileNames: ReadonlyMap<Upload, string>,
): string {
  const lines = conflicts.map(conflict => {
    const sides = conflict.sides.map(
      ({ upload }) => `${fileNames.get(upload)} (${upload.deviceId})`,
    );
    return `  ${formatLocation(conflict)}: ${sides.join(', ')}`;
  });
  return [
    'These sections are in more than one count:',
    ...lines,
    'Use --on-conflict add to add the counts, or --on-conflict latest to keep the one counted last.',
  ].join('\n');
}
