import axios from 'axios';

import { createHttpInventoryUploader } from '@app/services/http/createHttpInventoryUploader';

import { getSharedText } from './fakes/createFakeServices';
import { openTab, pressButton, pressRadio } from './screenHelpers';

export async function changeSetting(changeControl, label, value) {
  await openTab('Settings');
  await changeControl(label, value);
  await openTab('Inventory');
}

export async function exportDetailedCsvLines(services) {
  await openTab('Import/Export');
  await pressButton('Export');
  await pressRadio('CSV');
  await pressRadio('Detailed');
  await pressButton('Export');
  return getSharedText(services).trimEnd().split('\r\n');
}

/** The real uploader, on a client whose requests end only when they are aborted. */
export function createHangingUploader() {
  const waitForAbort = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  return createHttpInventoryUploader(axios.create({ adapter: waitForAbort }));
}
