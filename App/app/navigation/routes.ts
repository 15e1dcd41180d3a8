import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CrewRoutes } from '@app/features/crew/routes';
import type { DepartmentsRoutes } from '@app/features/departments/routes';
import type { EntryEditingRoutes } from '@app/features/entry-editing/routes';
import type { ImportExportRoutes } from '@app/features/import-export/routes';
import type { InventoryRoutes } from '@app/features/inventory/routes';
import type { LicenceRoutes } from '@app/features/licence/routes';
import type { MasterImportRoutes } from '@app/features/master-import/routes';
import type { RegionRoutes } from '@app/features/region/routes';
import type { ScannerTestRoutes } from '@app/features/scanner-test/routes';
import type { SettingsRoutes } from '@app/features/settings/routes';
import type { ShelfCheckRoutes } from '@app/features/shelf-check/routes';
import type { TotalsRoutes } from '@app/features/totals/routes';

export type TabRoutes = {
  Inventory: undefined;
  Totals: undefined;
  ItemMaster: undefined;
  ImportExport: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & CrewRoutes &
  DepartmentsRoutes &
  EntryEditingRoutes &
  ImportExportRoutes &
  InventoryRoutes &
  LicenceRoutes &
  MasterImportRoutes &
  RegionRoutes &
  ScannerTestRoutes &
  SettingsRoutes &
  ShelfCheckRoutes &
  TotalsRoutes;

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;
