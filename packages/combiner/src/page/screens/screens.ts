import type { ComponentType } from 'react';

import type { en } from '@shelftally/data/i18n/translations/en';

import type { Summary } from '../../review/summary';
import { AdjustmentsScreen } from './adjustments/AdjustmentsScreen';
import { BoardScreen } from './board/BoardScreen';
import { ChecksScreen } from './checks/ChecksScreen';
import { ConflictsScreen } from './conflicts/ConflictsScreen';
import { DepartmentsScreen } from './departments/DepartmentsScreen';
import { DevicesScreen } from './devices/DevicesScreen';
import { ExportScreen } from './export/ExportScreen';
import { MasterScreen } from './master/MasterScreen';
import { PlanScreen } from './plan/PlanScreen';
import { RulesScreen } from './rules/RulesScreen';
import { TotalsScreen } from './totals/TotalsScreen';
import { VarianceScreen } from './variance/VarianceScreen';
import { VerifyScreen } from './verify/VerifyScreen';
import { VisitsScreen } from './visits/VisitsScreen';

export interface Screen {
  /** The route, and the key of the title. */
  name: keyof typeof en.combinerPage.screens;
  Content: ComponentType;
  getBadgeCount?: (summary: Summary) => number;
}

interface ScreenGroup {
  name: keyof typeof en.combinerPage.sidebar.groups;
  screens: Screen[];
}

const DEFAULT_SCREEN: Screen = { name: 'board', Content: BoardScreen };

/** In the order of the sidebar. */
export const SCREEN_GROUPS: ScreenGroup[] = [
  {
    name: 'counting',
    screens: [
      DEFAULT_SCREEN,
      {
        name: 'phones',
        Content: DevicesScreen,
        getBadgeCount: ({ blockers }) =>
          blockers.pendingDeviceCount +
          blockers.damagedFileCount +
          blockers.openQuestionCount +
          blockers.failedSaveCount,
      },
      {
        name: 'conflicts',
        Content: ConflictsScreen,
        getBadgeCount: ({ blockers }) =>
          blockers.undecidedConflictCount + blockers.priceConflictCount,
      },
    ],
  },
  {
    name: 'review',
    screens: [
      { name: 'totals', Content: TotalsScreen },
      { name: 'verify', Content: VerifyScreen },
      {
        name: 'corrections',
        Content: AdjustmentsScreen,
        getBadgeCount: ({ blockers }) => blockers.adjustmentQuestionCount,
      },
      { name: 'variance', Content: VarianceScreen },
      {
        name: 'checks',
        Content: ChecksScreen,
        getBadgeCount: ({ warningCount }) => warningCount,
      },
      { name: 'export', Content: ExportScreen },
    ],
  },
  {
    name: 'setup',
    screens: [
      { name: 'plan', Content: PlanScreen },
      { name: 'item-master', Content: MasterScreen },
      { name: 'rules', Content: RulesScreen },
      { name: 'departments', Content: DepartmentsScreen },
      { name: 'counts', Content: VisitsScreen },
    ],
  },
];

export function findScreen(name: string): Screen {
  return (
    SCREEN_GROUPS.flatMap(({ screens }) => screens).find(
      screen => screen.name === name,
    ) ?? DEFAULT_SCREEN
  );
}
