import type { Localizer } from '@shelftally/data/i18n/localizer';
import { ENTRIES_PER_PAGE } from '@shelftally/data/pages';

import {
  type DamagedValue,
  StorageDamageError,
  StorageVersionError,
} from '@app/redux/persistence/storageErrors';
import { getManifestKey } from '@app/redux/persistence/storageFormat';

export function describeStorageError(
  error: unknown,
  { t }: Localizer,
): { title: string; message: string } {
  if (error instanceof StorageVersionError) {
    return {
      title: t('recovery.storageError.newerVersionTitle'),
      message: t('recovery.storageError.newerVersion'),
    };
  }
  if (error instanceof StorageDamageError) {
    return {
      title: t('recovery.storageError.damageTitle'),
      message: t('recovery.storageError.damage'),
    };
  }
  return {
    title: t('recovery.storageError.readFailureTitle'),
    message: t('recovery.storageError.readFailure'),
  };
}

/** Describes the data loss from skipping `damagedValues`, which are all of one slice. */
export function describeDamage(
  damagedValues: DamagedValue[],
  localizer: Localizer,
): string {
  const sliceName = damagedValues[0]?.sliceName;
  switch (sliceName) {
    case 'inventory':
      return describeInventoryDamage(damagedValues, localizer);
    case 'addedItems':
    case 'itemMaster':
    case 'licence':
    case 'pairing':
    case 'references':
    case 'rejectedScans':
    case 'settings':
      return localizer.t(`recovery.damage.${sliceName}`);
    default:
      return localizer.t('recovery.damage.otherData');
  }
}

function describeInventoryDamage(
  damagedValues: DamagedValue[],
  { t }: Localizer,
): string {
  if (damagedValues[0]?.key === getManifestKey('inventory')) {
    return t('recovery.damage.inventoryFields');
  }
  const entryCount = damagedValues.reduce(
    (total, { invalidRowCount = ENTRIES_PER_PAGE }) => total + invalidRowCount,
    0,
  );
  const isExact = damagedValues.every(
    ({ invalidRowCount }) => invalidRowCount !== undefined,
  );
  return isExact
    ? t('recovery.damage.entries', { count: entryCount })
    : t('recovery.damage.entryPages', { limit: entryCount });
}
