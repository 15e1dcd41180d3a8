import type { FastifyInstance, FastifyRequest } from 'fastify';

import type { UploadReceipt } from '@shelftally/data/crew/uploadApi';
import {
  addedItemsUploadSchema,
  deviceStatusSchema,
  tokenSchema,
  type VisitStatus,
} from '@shelftally/data/pairing/pairingApi';

import { HttpError } from '../errors';
import {
  findDeviceByCredential,
  storeAddedItems,
  updatePairedDevice,
} from '../pairing/crewChanges';
import type { PairedDevice } from '../pairing/crewSchema';
import {
  findMasterPage,
  getVisitSetup,
  listCountedSections,
} from '../pairing/visitSetup';
import { getReview } from '../review/review';
import type { CountStore } from '../storage/CountStore';
import { getBodyBytes, parseJsonBody, SMALL_BODY_OPTIONS } from './jsonBody';

const MAX_ADDED_ITEMS_BYTES = 4 * 1024 * 1024;

interface InventoryRoute {
  Params: { inventoryId: string };
}

/** Adds the routes that need a credential. `server` must be a scope of its own, since all its routes get the check. */
export function addPairedDeviceRoutes(
  server: FastifyInstance,
  store: CountStore,
): void {
  function authenticateDevice({ headers }: FastifyRequest): PairedDevice {
    const credential = headers.authorization?.replace(/^Bearer /, '') ?? '';
    const device = findDeviceByCredential(store.state.manifest, credential);
    if (!device) throw new HttpError(401, 'Unknown credential');
    return device;
  }

  function getSender(request: FastifyRequest<InventoryRoute>): {
    deviceId: string;
    inventoryId: string;
  } {
    const inventoryId = tokenSchema.safeParse(request.params.inventoryId).data;
    if (!inventoryId) throw new HttpError(404, 'Malformed inventoryId');
    return { deviceId: authenticateDevice(request).deviceId, inventoryId };
  }

  function updateDevice(
    deviceId: string,
    fields: Partial<PairedDevice>,
  ): Promise<void> {
    return store.updateManifest(({ manifest }) =>
      updatePairedDevice(manifest, deviceId, {
        ...fields,
        lastHeardAt: Date.now(),
      }),
    );
  }

  // This runs before a body is read.
  server.addHook('onRequest', async request => {
    authenticateDevice(request);
  });

  server.post(
    '/crew/status',
    SMALL_BODY_OPTIONS,
    async (request): Promise<VisitStatus> => {
      const device = authenticateDevice(request);
      const { progress } = parseJsonBody(request, deviceStatusSchema);
      store.heartbeats.set(device.deviceId, {
        progress,
        receivedAt: Date.now(),
      });
      const status = progress === 'finished' ? 'finished' : 'counting';
      if (status !== device.status) {
        await updateDevice(device.deviceId, { status });
      }
      return {
        setupVersion: getVisitSetup(store.state).version,
        countedSections: listCountedSections(getReview(store.state)),
      };
    },
  );

  server.get('/crew/setup', () => getVisitSetup(store.state));

  server.get<{ Params: { version: string; pageIndex: string } }>(
    '/crew/master/:version/:pageIndex',
    ({ params }) => {
      const page = findMasterPage(
        store.state,
        params.version,
        Number(params.pageIndex),
      );
      if (!page) throw new HttpError(404, 'Unknown version or pageIndex');
      return page;
    },
  );

  server.put<InventoryRoute>(
    '/crew/inventories/:inventoryId',
    async (request): Promise<UploadReceipt> => {
      const { deviceId, inventoryId } = getSender(request);
      const { upload } = await store.addUpload(
        getBodyBytes(request),
        { source: 'network', inventoryId, isOrdered: true },
        deviceId,
      );
      return {
        visitId: store.state.manifest.visitId,
        entryCount: upload.entries.length,
      };
    },
  );

  server.put<InventoryRoute>(
    '/crew/inventories/:inventoryId/added-items',
    { bodyLimit: MAX_ADDED_ITEMS_BYTES },
    async request => {
      const list = {
        ...parseJsonBody(request, addedItemsUploadSchema),
        ...getSender(request),
      };
      await store.updateManifest(({ manifest }) =>
        storeAddedItems(manifest, list),
      );
      return {};
    },
  );

  server.delete('/crew/pairing', async request => {
    await updateDevice(authenticateDevice(request).deviceId, {
      status: 'left',
      credentialHash: null,
    });
    return {};
  });
}
