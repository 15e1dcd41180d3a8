import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';

import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import type { DeviceStatus } from '@shelftally/data/pairing/pairingApi';
import type { ItemMaster } from '@shelftally/data/schema';

import { hasUpload } from '../combining/deviceCounts';
import { HttpError } from '../errors';
import { runInBatches } from '../server/runInBatches';
import { parseUploadInBatches, type Upload } from '../uploads/parseUpload';
import type { UploadOrigin } from '../uploads/receivedUpload';
import { lockDirectory } from './lockDirectory';
import { type Manifest, writeManifestFile } from './manifestFile';
import { readMaster, writeMaster } from './masterFile';
import { type DirectoryContent, openDirectory } from './openDirectory';
import { addFailedSave, storeUpload } from './storeUpload';

/** An immutable snapshot of a count directory. */
export interface CountState extends DirectoryContent {
  /** Differs after every change, and after a restart. */
  revision: string;
  master: ItemMaster;
}

export interface ConnectionTest {
  deviceId: string;
  receivedAt: number;
}

interface AddedUpload {
  upload: Upload;
  isDuplicate: boolean;
}

/** A count directory. A change appears in `state` only once it is on disk. */
export class CountStore {
  readonly directory: string;
  lastConnectionTest: ConnectionTest | null = null;
  /** Each paired device's last status request. These are too frequent to store. */
  readonly heartbeats = new Map<
    string,
    DeviceStatus & { receivedAt: number }
  >();
  /** Awaited before a change appears in `state`, so that readers do not wait for what derives from it. */
  prepareState?: (state: CountState) => Promise<void>;
  #state: CountState;
  #releaseLock: () => Promise<void>;
  #writeQueue: Promise<unknown> = Promise.resolve();
  #uploadQueue: Promise<unknown> = Promise.resolve();
  #hasUnwrittenFailure = false;

  private constructor(
    directory: string,
    state: CountState,
    releaseLock: () => Promise<void>,
  ) {
    this.directory = directory;
    this.#state = state;
    this.#releaseLock = releaseLock;
  }

  /** Creates the directory if necessary, and locks it until `close`. */
  static async open(directory: string): Promise<CountStore> {
    await mkdir(directory, { recursive: true });
    const releaseLock = await lockDirectory(directory);
    try {
      const state = {
        revision: randomUUID(),
        master: await readMaster(directory),
        ...(await openDirectory(directory)),
      };
      return new CountStore(directory, state, releaseLock);
    } catch (error) {
      await releaseLock();
      throw error;
    }
  }

  get state(): CountState {
    return this.#state;
  }

  /** Resolves once the upload is on disk. A duplicate is not stored again. */
  addUpload(
    bytes: Buffer,
    origin: UploadOrigin,
    authenticatedDeviceId?: string,
  ): Promise<AddedUpload> {
    // One at a time, so that simultaneous sends neither fill memory nor delay the leader's changes.
    const result = this.#uploadQueue.then(() =>
      this.#addUpload(bytes, origin, authenticatedDeviceId),
    );
    this.#uploadQueue = Promise.allSettled([result]);
    return result;
  }

  async #addUpload(
    bytes: Buffer,
    origin: UploadOrigin,
    authenticatedDeviceId?: string,
  ): Promise<AddedUpload> {
    const upload = await runInBatches(parseUploadInBatches(bytes));
    const isSent = origin.source === 'network';
    if (isSent) this.#checkSender(upload, authenticatedDeviceId);
    let isDuplicate = false;
    await this.#commitChange(async state => {
      isDuplicate = hasUpload(state.counts, upload.id);
      if (isDuplicate) return {};
      try {
        return await storeUpload(this.directory, state, {
          upload,
          bytes,
          ...origin,
        });
      } catch (error) {
        await this.#recordFailedSave(upload);
        throw error;
      }
    });
    if (isSent && !authenticatedDeviceId && upload.entries.length === 0) {
      const { deviceId } = upload;
      this.lastConnectionTest = { deviceId, receivedAt: Date.now() };
    }
    return { upload, isDuplicate };
  }

  updateManifest(getManifest: (state: CountState) => Manifest): Promise<void> {
    return this.#commitChange(async state => {
      const manifest = getManifest(state);
      await writeManifestFile(this.directory, manifest, state.counts);
      return { manifest };
    });
  }

  replaceMaster(master: ItemMaster): Promise<void> {
    return this.#commitChange(async () => {
      await writeMaster(this.directory, master);
      return { master };
    });
  }

  async close(): Promise<void> {
    await this.#uploadQueue;
    await this.#writeQueue;
    if (this.#hasUnwrittenFailure) await this.#tryWriteManifest();
    await this.#releaseLock();
  }

  /** Until a paired device has left, only its credential can upload under its `deviceId`. */
  #checkSender({ deviceId }: Upload, authenticatedDeviceId?: string): void {
    if (authenticatedDeviceId === deviceId) return;
    if (authenticatedDeviceId) {
      throw new InputError(
        createMessage('combinerDevices.invalid.otherDevice'),
      );
    }
    const needsCredential = this.#state.manifest.crew.pairedDevices.some(
      device => device.deviceId === deviceId && device.status !== 'left',
    );
    if (needsCredential) {
      throw new HttpError(401, 'A paired deviceId requires its credential');
    }
  }

  /** Unlike any other change, this applies even when its write fails. */
  async #recordFailedSave(upload: Upload): Promise<void> {
    const manifest = addFailedSave(this.#state.manifest, upload);
    this.#state = { ...this.#state, manifest, revision: randomUUID() };
    await this.#tryWriteManifest();
  }

  async #tryWriteManifest(): Promise<void> {
    const { manifest, counts } = this.#state;
    const [{ status }] = await Promise.allSettled([
      writeManifestFile(this.directory, manifest, counts),
    ]);
    this.#hasUnwrittenFailure = status === 'rejected';
  }

  /** Runs changes one at a time, so that each starts from the latest state. */
  #commitChange(
    writeChange: (state: CountState) => Promise<Partial<CountState>>,
  ): Promise<void> {
    const commit = this.#writeQueue.then(async () => {
      const change = await writeChange(this.#state);
      const state = { ...this.#state, ...change, revision: randomUUID() };
      // The change is on disk, so it applies even when its preparation fails.
      await Promise.allSettled([this.prepareState?.(state)]);
      this.#state = state;
    });
    this.#writeQueue = Promise.allSettled([commit]);
    return commit;
  }
}
