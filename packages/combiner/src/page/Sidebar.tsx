import type { ReactNode } from 'react';

import { formatNumber } from '@shelftally/data/format/numbers';

import type { Overview } from '../server/createPageServer';
import iconUrl from './icon.svg';
import { type Screen, SCREENS } from './screens/screens';

interface Props {
  currentScreen: Screen;
  overview: Overview | undefined;
}

export function Sidebar({ currentScreen, overview }: Props): ReactNode {
  return (
    <header className="sidebar">
      <div className="brand">
        <img src={iconUrl} alt="" />
        <div>
          <strong>Shelftally Combiner</strong>
          <div className="detail">{overview?.countName}</div>
        </div>
      </div>
      <nav aria-label="Screens">
        {SCREENS.map(screen => {
          const badgeCount =
            (overview && screen.getBadgeCount?.(overview)) ?? 0;
          return (
            <a
              key={screen.name}
              href={`#${screen.name}`}
              aria-current={screen === currentScreen ? 'page' : undefined}
            >
              {screen.title}
              {badgeCount > 0 && (
                <span className="badge">
                  {formatNumber(badgeCount)}
                  <span className="visually-hidden"> to look at</span>
                </span>
              )}
            </a>
          );
        })}
      </nav>
    </header>
  );
}
