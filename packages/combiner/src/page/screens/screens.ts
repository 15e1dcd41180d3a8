import type { ComponentType } from 'react';

import type { en } from '@shelftally/data/i18n/translations/en';

import type { Summary } from '../../review/summary';
import { ChecksScreen } from './checks/ChecksScreen';
import { ConflictsScreen } from './conflicts/ConflictsScreen';
import { DevicesScreen } from './devices/DevicesScreen';
import { ExportScreen } from './export/ExportScreen';
import { MasterScreen } from './master/MasterScreen';
import { TotalsScreen } from './totals/TotalsScreen';

export interface Screen {
  name: keyof typeof en.combinerPage.screens;
  Content: ComponentType;
  getBadgeCount?: (summary: Summary) => number;
}

/** In the order of the sidebar. The first is the default. */
export const SCREENS: [Screen, ...Screen[]] = [
  {
    name: 'phones',
    Content: DevicesScreen,
    getBadgeCount: ({ blockers }) =>
      blockers.pendingDeviceCount + blockers.damagedFileCount,
  },
  {
    name: 'conflicts',
    Content: ConflictsScreen,
    getBadgeCount: ({ blockers }) => blockers.undecidedConflictCount,
  },
  { name: 'totals', Content: TotalsScreen },
  {
    name: 'checks',
    Content: ChecksScreen,
    getBadgeCount: ({ warningCount }) => warningCount,
  },
  { name: 'item-master', Content: MasterScreen },
  { name: 'export', Content: ExportScreen },
];
