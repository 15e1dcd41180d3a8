import combinerDevices from './es/combinerDevices';
import combinerExport from './es/combinerExport';
import combinerMaster from './es/combinerMaster';
import combinerPage from './es/combinerPage';
import combinerReview from './es/combinerReview';
import common from './es/common';
import components from './es/components';
import crew from './es/crew';
import departments from './es/departments';
import entryEditing from './es/entryEditing';
import exporting from './es/exporting';
import inventory from './es/inventory';
import itemMaster from './es/itemMaster';
import keypadHelp from './es/keypadHelp';
import licence from './es/licence';
import locations from './es/locations';
import log from './es/log';
import masterImport from './es/masterImport';
import navigation from './es/navigation';
import notices from './es/notices';
import posFile from './es/posFile';
import recovery from './es/recovery';
import region from './es/region';
import report from './es/report';
import scannerTest from './es/scannerTest';
import settings from './es/settings';
import shelfCheck from './es/shelfCheck';
import totals from './es/totals';

export default {
  combinerDevices,
  combinerExport,
  combinerMaster,
  combinerPage,
  combinerReview,
  common,
  components,
  crew,
  departments,
  entryEditing,
  exporting,
  inventory,
  itemMaster,
  keypadHelp,
  licence,
  locations,
  log,
  masterImport,
  navigation,
  notices,
  posFile,
  recovery,
  region,
  report,
  scannerTest,
  settings,
  shelfCheck,
  totals,
};
