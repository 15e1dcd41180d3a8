import { formatEntryCount } from '@shelftally/data/format/counts';
import { ENTRIES_PER_PAGE } from '@shelftally/data/pages';

import {
  type DamagedValue,
  StorageDamageError,
  StorageVersionError,
} from '@app/redux/persistence/storageErrors';
import { getManifestKey } from '@app/redux/persistence/storageFormat';

export function describeStorageError(error: unknown): {
  title: string;
  message: string;
} {
  if (error instanceof StorageVersionError) {
    return {
      title: 'Update Shelftally to open this count',
      message: 'A newer version of the app saved it. Nothing has been changed.',
    };
  }
  if (error instanceof StorageDamageError) {
    return {
      title: 'Part of the saved data is damaged',
      message: 'Nothing has been changed.',
    };
  }
  return {
    title: 'Could not read the saved count',
    message:
      'Nothing has been changed. Retry, or restart the phone and open Shelftally again.',
  };
}

/** Says what the user loses by continuing. The values are all of one slice. */
export function describeDamage(damagedValues: DamagedValue[]): string {
  const [firstValue] = damagedValues;
  switch (firstValue?.sliceName) {
    case 'inventory':
      return firstValue.key === getManifestKey('inventory')
        ? 'The entries on this phone are kept. Check Totals afterwards.'
        : `Up to ${formatEntryCount(damagedValues.length * ENTRIES_PER_PAGE)} will be missing. Check Totals for sections to count again.`;
    case 'itemMaster':
      return 'Your count is whole. Import the item master again afterwards, or prices will be missing.';
    case 'licence':
      return 'Your count is whole. Download your token again afterwards; it costs nothing.';
    case 'references':
      return "Your count is whole. The outside company's figures will need typing again.";
    case 'settings':
      return 'Your count is whole. Settings will return to their defaults.';
    default:
      return 'Your count is whole. The Not counted list may be incomplete.';
  }
}
