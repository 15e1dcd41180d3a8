import combinerDevices from './pt/combinerDevices';
import combinerExport from './pt/combinerExport';
import combinerMaster from './pt/combinerMaster';
import combinerPage from './pt/combinerPage';
import combinerReview from './pt/combinerReview';
import common from './pt/common';
import components from './pt/components';
import crew from './pt/crew';
import departments from './pt/departments';
import entryEditing from './pt/entryEditing';
import exporting from './pt/exporting';
import inventory from './pt/inventory';
import itemMaster from './pt/itemMaster';
import keypadHelp from './pt/keypadHelp';
import licence from './pt/licence';
import locations from './pt/locations';
import log from './pt/log';
import masterImport from './pt/masterImport';
import navigation from './pt/navigation';
import notices from './pt/notices';
import posFile from './pt/posFile';
import recovery from './pt/recovery';
import region from './pt/region';
import report from './pt/report';
import scannerTest from './pt/scannerTest';
import settings from './pt/settings';
import shelfCheck from './pt/shelfCheck';
import totals from './pt/totals';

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
