import { addUpload, type DeviceCount } from '../combining/deviceCounts';
import type { ReceivedUpload, UploadHeader } from '../uploads/receivedUpload';
import { readDroppedRecords, writeDroppedRecords } from './droppedRecordFiles';
import {
  type CountIndex,
  createManifest,
  hasExclusion,
  type Manifest,
  readManifestFile,
  writeManifestFile,
} from './manifestFile';
import {
  type DamagedFile,
  listUploadFileNames,
  UploadReader,
} from './uploadFiles';
import { migrateDirectory } from './version1/migrateDirectory';

export interface DirectoryContent {
  manifest: Manifest;
  counts: readonly DeviceCount[];
  damagedFiles: readonly DamagedFile[];
}

/**
 * Reads the manifest and each count's latest uploads. Files that the index
 * lacks, such as those copied in by hand, are added to it.
 */
export async function openDirectory(
  directory: string,
): Promise<DirectoryContent> {
  const file = await readManifestFile(directory);
  const fileNames = await listUploadFileNames(directory);
  const reader = new UploadReader(directory);
  const { damagedFiles } = reader;

  if (file?.formatVersion === 1) {
    const { manifest, counts } = await migrateDirectory(
      file,
      fileNames,
      reader,
    );
    await commitCounts(directory, { manifest, counts }, []);
    return { manifest, counts, damagedFiles };
  }

  const {
    formatVersion,
    counts: indexes,
    ...storedManifest
  } = file ?? { ...createManifest(), formatVersion: undefined, counts: [] };
  // The thread pool reads, hashes and inflates files while this thread parses others.
  const storedCounts = (
    await Promise.all(indexes.map(index => readCount(directory, index, reader)))
  ).filter(count => count !== undefined);

  const indexedNames = new Set(
    indexes.flatMap(index => index.headers.map(header => header.fileName)),
  );
  let counts = storedCounts;
  for (const fileName of new Set([
    ...fileNames,
    ...storedManifest.damagedFileNames,
  ])) {
    if (indexedNames.has(fileName)) continue;
    const upload = await reader.readUnindexedUpload(fileName);
    if (upload && !hasExclusion(storedManifest, 'file', fileName)) {
      counts = addUpload(counts, upload);
    }
  }

  const damagedFileNames = damagedFiles.map(({ fileName }) => fileName);
  const manifest = { ...storedManifest, damagedFileNames };
  if (formatVersion === undefined || counts !== storedCounts) {
    await commitCounts(directory, { manifest, counts }, storedCounts);
  }
  return { manifest, counts, damagedFiles };
}

/** When a count's latest upload is damaged, the one before it applies. */
async function readCount(
  directory: string,
  { lateUploadId, ...index }: CountIndex,
  reader: UploadReader,
): Promise<DeviceCount | undefined> {
  const headers: UploadHeader[] = [];
  const uploads: ReceivedUpload[] = [];
  let lateUpload: ReceivedUpload | undefined;
  for (const header of index.headers) {
    const isLatest = !uploads.some(({ mode }) => mode === header.mode);
    if (isLatest || header.id === lateUploadId) {
      const upload = await reader.readIndexedUpload(header);
      if (!upload) continue;
      if (isLatest) uploads.push(upload);
      else lateUpload = upload;
    }
    headers.push(header);
  }
  const [newestUpload, ...otherUploads] = uploads;
  return (
    newestUpload && {
      ...index,
      headers,
      latestUploads: [newestUpload, ...otherUploads],
      lateUpload,
      droppedRecords: await readDroppedRecords(directory, index.id),
    }
  );
}

/** The manifest is written last, and is the commit. */
export async function commitCounts(
  directory: string,
  { manifest, counts }: Pick<DirectoryContent, 'manifest' | 'counts'>,
  storedCounts: readonly DeviceCount[],
): Promise<void> {
  await writeDroppedRecords(directory, counts, storedCounts);
  await writeManifestFile(directory, manifest, counts);
}
