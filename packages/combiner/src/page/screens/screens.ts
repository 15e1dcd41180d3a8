import type { ComponentType } from 'react';

import type { Summary } from '../../review/summary';
import { ChecksScreen } from './checks/ChecksScreen';
import { ConflictsScreen } from './conflicts/ConflictsScreen';
import { DevicesScreen } from './devices/DevicesScreen';
import { ExportScreen } from './export/ExportScreen';
import { MasterScreen } from './master/MasterScreen';
import { TotalsScreen } from './totals/TotalsScreen';

export interface Screen {
  name: string;
  title: string;
  Content: ComponentType;
  getBadgeCount?: (summary: Summary) => number;
}

/** In the order of the sidebar. The first is the default. */
export const SCREENS: [Screen, ...Screen[]] = [
  {
    name: 'phones',
    title: 'Phones',
    Content: DevicesScreen,
    getBadgeCount: ({ blockers }) =>
      blockers.pendingDeviceCount + blockers.damagedFileCount,
  },
  {
    name: 'conflicts',
    title: 'Conflicts',
    Content: ConflictsScreen,
    getBadgeCount: ({ blockers }) => blockers.undecidedConflictCount,
  },
  { name: 'totals', title: 'Totals', Content: TotalsScreen },
  {
    name: 'checks',
    title: 'Before you leave',
    Content: ChecksScreen,
    getBadgeCount: ({ warningCount }) => warningCount,
  },
  { name: 'item-master', title: 'Item master', Content: MasterScreen },
  { name: 'export', title: 'Export', Content: ExportScreen },
];
