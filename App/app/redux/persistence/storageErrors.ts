import { STORAGE_VERSION } from './storageFormat';

export class StorageVersionError extends Error {
  constructor(storedVersion: number) {
    super(
      `Unsupported storage version ${storedVersion}; expected at most ${STORAGE_VERSION}`,
    );
  }
}

export interface DamagedValue {
  sliceName: string;
  key: string;
  /** Null when the key is missing or unreadable. */
  text: string | null;
  /** The value with which the slice opens without the damaged part. */
  replacementText: string;
  /** Set when the page is readable and `replacementText` keeps its other rows. */
  invalidRowCount?: number;
}

export class StorageDamageError extends Error {
  readonly damagedValues: DamagedValue[];

  constructor(damagedValues: DamagedValue[]) {
    super(
      `Missing or invalid storage values: ${damagedValues.map(({ key }) => key).join(', ')}`,
    );
    this.damagedValues = damagedValues;
  }
}
