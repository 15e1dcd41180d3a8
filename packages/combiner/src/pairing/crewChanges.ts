import { isDeepStrictEqual } from 'node:util';

import { isSameName } from '@shelftally/data/locations/locationKey';
import type { PairingRequest } from '@shelftally/data/pairing/pairingApi';

import { listDeviceHeaders } from '../combining/deviceCounts';
import { HttpError } from '../errors';
import { hashJson } from '../hashJson';
import type { CountState } from '../storage/CountStore';
import type { Manifest } from '../storage/manifestFile';
import {
  type AddedItemList,
  createPin,
  type Crew,
  type PairedDevice,
} from './crewSchema';

function updateCrew(manifest: Manifest, fields: Partial<Crew>): Manifest {
  return { ...manifest, crew: { ...manifest.crew, ...fields } };
}

export function findDeviceByCredential(
  { crew }: Manifest,
  credential: string,
): PairedDevice | undefined {
  const credentialHash = hashJson(credential);
  return crew.pairedDevices.find(
    device => device.credentialHash === credentialHash,
  );
}

/**
 * Accepts the device under `name`, and replaces its earlier credential.
 *
 * @throws HttpError when another device has that name.
 */
export function pairDevice(
  { manifest, counts }: CountState,
  { deviceId, name }: PairingRequest,
  credential: string,
): Manifest {
  const isOther = (device: { deviceId: string }): boolean =>
    device.deviceId !== deviceId;
  const otherDevices = manifest.devices.filter(isOther);
  if (otherDevices.some(other => isSameName(other.name, name))) {
    throw new HttpError(409, 'Another deviceId has this name');
  }
  const device: PairedDevice = {
    deviceId,
    credentialHash: hashJson(credential),
    status: 'counting',
    lastHeardAt: Date.now(),
  };
  const lastUploadIds = listDeviceHeaders(counts, deviceId)
    .filter(header => header.inventoryId)
    .sort((first, second) => first.receivedAt - second.receivedAt)
    .slice(-1)
    .map(header => header.id);
  const { pairedDevices, unconfirmedUploadIds } = manifest.crew;
  return updateCrew(
    { ...manifest, devices: [...otherDevices, { deviceId, name }] },
    {
      pairedDevices: [...pairedDevices.filter(isOther), device],
      unconfirmedUploadIds: [...unconfirmedUploadIds, ...lastUploadIds],
    },
  );
}

/** Has no effect on a device that has left or was removed. */
export function updatePairedDevice(
  manifest: Manifest,
  deviceId: string,
  fields: Partial<PairedDevice>,
): Manifest {
  return updateCrew(manifest, {
    pairedDevices: manifest.crew.pairedDevices.map(device =>
      device.deviceId === deviceId && device.credentialHash !== null
        ? { ...device, ...fields }
        : device,
    ),
  });
}

/** Also replaces the PIN, with which the device could pair again. */
export function removePairedDevice(
  manifest: Manifest,
  deviceId: string,
): Manifest {
  return updatePairedDevice(
    updateCrew(manifest, { pin: createPin() }),
    deviceId,
    {
      status: 'removed',
      credentialHash: null,
    },
  );
}

/** Ignores a list that is older than the stored one. */
export function storeAddedItems(
  manifest: Manifest,
  list: AddedItemList,
): Manifest {
  const lists = manifest.crew.addedItemLists;
  const storedList = lists.find(
    ({ deviceId, inventoryId }) =>
      deviceId === list.deviceId && inventoryId === list.inventoryId,
  );
  if (!storedList) {
    return updateCrew(manifest, { addedItemLists: [...lists, list] });
  }
  if (list.exportedAt < storedList.exportedAt) return manifest;
  // The catalog is memoized by each item's identity.
  const { items } = isDeepStrictEqual(list.items, storedList.items)
    ? storedList
    : list;
  return updateCrew(manifest, {
    addedItemLists: lists.with(lists.indexOf(storedList), { ...list, items }),
  });
}
