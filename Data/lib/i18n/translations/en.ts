import checkMasterCommand from './en/checkMasterCommand';
import combinerCommands from './en/combinerCommands';
import combinerDevices from './en/combinerDevices';
import combinerExport from './en/combinerExport';
import combinerMaster from './en/combinerMaster';
import combinerPage from './en/combinerPage';
import combinerReview from './en/combinerReview';
import common from './en/common';
import components from './en/components';
import crew from './en/crew';
import currencyCommands from './en/currencyCommands';
import departments from './en/departments';
import entryEditing from './en/entryEditing';
import exporting from './en/exporting';
import inventory from './en/inventory';
import itemMaster from './en/itemMaster';
import keypadHelp from './en/keypadHelp';
import licence from './en/licence';
import locations from './en/locations';
import log from './en/log';
import masterImport from './en/masterImport';
import navigation from './en/navigation';
import notices from './en/notices';
import posFile from './en/posFile';
import recovery from './en/recovery';
import region from './en/region';
import report from './en/report';
import scannerTest from './en/scannerTest';
import settings from './en/settings';
import shelfCheck from './en/shelfCheck';
import startCommand from './en/startCommand';
import totals from './en/totals';

/** The namespaces that every language has. */
const translations = {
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

export default translations;

/** The whole text catalog. The commands' output exists only in English. */
export const en = {
  ...translations,
  checkMasterCommand,
  combinerCommands,
  currencyCommands,
  startCommand,
};
