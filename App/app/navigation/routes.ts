import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocationScope } from '@shelftally/data/locations/locationScope';
import type { Entry, Location } from '@shelftally/data/schema';

export type TabRoutes = {
  Inventory: undefined;
  Totals: undefined;
  ItemMaster: undefined;
  ImportExport: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  About: undefined;
  DeleteInventory: undefined;
  EditEntry: { entry: Entry };
  ExportInventory: undefined;
  ImportMaster: undefined;
  ItemLocations: { itemCode: string };
  KeypadHelp: undefined;
  LabelPatterns: undefined;
  RejectedScans: undefined;
  RenameLocation: LocationScope;
  ScannerTest: undefined;
  Section: Location;
  SendInventory: undefined;
  ShelfCheck: undefined;
  Unlock: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
