import { visitSettingsSchema } from '@shelftally/data/pairing/countingRules';

/** A combiner with no master, which accepts every request. */
export function createFakeCrewClient() {
  const session = {
    sendStatus: jest.fn(async () => ({
      setupVersion: '1',
      countedSections: [],
    })),
    fetchSetup: jest.fn(async () => ({
      version: '1',
      settings: visitSettingsSchema.parse({}),
      plan: [],
      master: null,
    })),
    sendInventory: jest.fn(async (_inventoryId, json) => ({
      visitId: 'visit-1',
      entryCount: JSON.parse(json).entries.length,
    })),
    sendAddedItems: jest.fn(async () => {}),
    unpairDevice: jest.fn(async () => {}),
  };
  return {
    session,
    pairDevice: jest.fn(async () => ({
      visitId: 'visit-1',
      visitName: 'Main Street',
      credential: 'credential-1',
    })),
    createSession: () => session,
  };
}
