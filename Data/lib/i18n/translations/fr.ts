import combinerDevices from './fr/combinerDevices';
import combinerExport from './fr/combinerExport';
import combinerMaster from './fr/combinerMaster';
import combinerPage from './fr/combinerPage';
import combinerReview from './fr/combinerReview';
import common from './fr/common';
import components from './fr/components';
import crew from './fr/crew';
import departments from './fr/departments';
import entryEditing from './fr/entryEditing';
import exporting from './fr/exporting';
import inventory from './fr/inventory';
import itemMaster from './fr/itemMaster';
import keypadHelp from './fr/keypadHelp';
import licence from './fr/licence';
import locations from './fr/locations';
import log from './fr/log';
import masterImport from './fr/masterImport';
import navigation from './fr/navigation';
import notices from './fr/notices';
import posFile from './fr/posFile';
import recovery from './fr/recovery';
import region from './fr/region';
import report from './fr/report';
import scannerTest from './fr/scannerTest';
import settings from './fr/settings';
import shelfCheck from './fr/shelfCheck';
import totals from './fr/totals';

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
