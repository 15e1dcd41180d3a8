import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';

import type { ItemMaster } from '@shelftally/data/schema';

import { parseUpload, type Upload } from '../uploads/parseUpload';
import { lockDirectory } from './lockDirectory';
import { type Manifest, openManifest, writeManifest } from './manifestFile';
import { readMaster, writeMaster } from './masterFile';
import {
  openUploadFiles,
  type UploadFiles,
  writeUploadFile,
} from './uploadFiles';

/** An immutable snapshot of a count directory. */
export interface CountState extends UploadFiles {
  /** Differs after every change, and after a restart. */
  revision: string;
  manifest: Manifest;
  master: ItemMaster;
}

export interface ConnectionTest {
  deviceId: string;
  receivedAt: number;
}

/** A count directory. A change appears in `state` only once it is on disk. */
export class CountStore {
  readonly directory: string;
  lastConnectionTest: ConnectionTest | null = null;
  #state: CountState;
  #releaseLock: () => Promise<void>;
  #writeQueue: Promise<unknown> = Promise.resolve();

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
        manifest: await openManifest(directory),
        master: await readMaster(directory),
        ...(await openUploadFiles(directory)),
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

  /** An upload without entries is a connection test, and is not stored. */
  async addUpload(bytes: Uint8Array): Promise<Upload> {
    const upload = parseUpload(bytes);
    if (upload.entries.length === 0) {
      const { deviceId } = upload;
      this.lastConnectionTest = { deviceId, receivedAt: Date.now() };
      return upload;
    }
    await this.#commitChange(async ({ uploads }) => {
      await writeUploadFile(this.directory, bytes);
      return { uploads: [...uploads, upload] };
    });
    return upload;
  }

  updateManifest(getManifest: (state: CountState) => Manifest): Promise<void> {
    return this.#commitChange(async state => {
      const manifest = getManifest(state);
      await writeManifest(this.directory, manifest);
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
    await this.#writeQueue;
    await this.#releaseLock();
  }

  /** Runs changes one at a time, so that each starts from the latest state. */
  #commitChange(
    writeChange: (state: CountState) => Promise<Partial<CountState>>,
  ): Promise<void> {
    const commit = this.#writeQueue.then(async () => {
      const change = await writeChange(this.#state);
      this.#state = { ...this.#state, ...change, revision: randomUUID() };
    });
    this.#writeQueue = Promise.allSettled([commit]);
    return commit;
  }
}
