import { createEntries } from '@shelftally/data/test/factories';

import { renderApp } from '../../../../test/renderApp';
import { openTab } from '../../../../test/screenHelpers';

export async function openImportExport(dataset) {
  const app = await renderApp({ entries: createEntries(2), ...dataset });
  await openTab('Import/Export');
  return app;
}
