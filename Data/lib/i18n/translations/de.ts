import combinerDevices from './de/combinerDevices';
import combinerExport from './de/combinerExport';
import combinerMaster from './de/combinerMaster';
import combinerPage from './de/combinerPage';
import combinerReview from './de/combinerReview';
import common from './de/common';
import components from './de/components';
import crew from './de/crew';
import departments from './de/departments';
import entryEditing from './de/entryEditing';
import exporting from './de/exporting';
import inventory from './de/inventory';
import itemMaster from './de/itemMaster';
import keypadHelp from './de/keypadHelp';
import licence from './de/licence';
import locations from './de/locations';
import log from './de/log';
import masterImport from './de/masterImport';
import navigation from './de/navigation';
import notices from './de/notices';
import posFile from './de/posFile';
import recovery from './de/recovery';
import region from './de/region';
import report from './de/report';
import scannerTest from './de/scannerTest';
import settings from './de/settings';
import shelfCheck from './de/shelfCheck';
import totals from './de/totals';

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
