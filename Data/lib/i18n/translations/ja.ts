import combinerDevices from './ja/combinerDevices';
import combinerExport from './ja/combinerExport';
import combinerMaster from './ja/combinerMaster';
import combinerPage from './ja/combinerPage';
import combinerReview from './ja/combinerReview';
import common from './ja/common';
import components from './ja/components';
import crew from './ja/crew';
import departments from './ja/departments';
import entryEditing from './ja/entryEditing';
import exporting from './ja/exporting';
import inventory from './ja/inventory';
import itemMaster from './ja/itemMaster';
import keypadHelp from './ja/keypadHelp';
import licence from './ja/licence';
import locations from './ja/locations';
import log from './ja/log';
import masterImport from './ja/masterImport';
import navigation from './ja/navigation';
import notices from './ja/notices';
import posFile from './ja/posFile';
import recovery from './ja/recovery';
import region from './ja/region';
import report from './ja/report';
import scannerTest from './ja/scannerTest';
import settings from './ja/settings';
import shelfCheck from './ja/shelfCheck';
import totals from './ja/totals';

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
