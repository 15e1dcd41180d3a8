import type { ReactNode } from 'react';

import type { Overview } from '../server/createPageServer';
import iconUrl from './icon.svg';
import { useLocalizer } from './LocalizerContext';
import { type Screen, SCREENS } from './screens/screens';

interface Props {
  currentScreen: Screen;
  overview: Overview | undefined;
}

export function Sidebar({ currentScreen, overview }: Props): ReactNode {
  const { t, formatNumber } = useLocalizer();
  return (
    <header className="sidebar">
      <div className="brand">
        <img src={iconUrl} alt="" />
        <div>
          <strong>{t('combinerPage.title')}</strong>
          <div className="detail">{overview?.countName}</div>
        </div>
      </div>
      <nav aria-label={t('combinerPage.sidebar.label')}>
        {SCREENS.map(screen => {
          const badgeCount =
            (overview && screen.getBadgeCount?.(overview)) ?? 0;
          return (
            <a
              key={screen.name}
              href={`#${screen.name}`}
              aria-current={screen === currentScreen ? 'page' : undefined}
            >
              {t(`combinerPage.screens.${screen.name}`)}
              {badgeCount > 0 && (
                <span className="badge">
                  <span aria-hidden>{formatNumber(badgeCount)}</span>{' '}
                  <span className="visually-hidden">
                    {t('combinerPage.sidebar.badge', { number: badgeCount })}
                  </span>
                </span>
              )}
            </a>
          );
        })}
      </nav>
    </header>
  );
}
