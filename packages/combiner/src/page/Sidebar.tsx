import type { ReactNode } from 'react';

import type { Overview } from '../server/createVisitApi';
import iconUrl from './icon.svg';
import { useLocalizer } from './LocalizerContext';
import { LanguageRow } from './region/LanguageProvider';
import { type Screen, SCREEN_GROUPS } from './screens/screens';

interface Props {
  currentScreen: Screen;
  overview: Overview | null | undefined;
}

export function Sidebar({ currentScreen, overview }: Props): ReactNode {
  const { t } = useLocalizer();
  return (
    <header className="sidebar">
      <div className="brand">
        <img src={iconUrl} alt="" />
        <div>
          <strong>{t('combinerPage.title')}</strong>
          <div className="detail">{overview?.countName}</div>
        </div>
      </div>
      {overview && (
        <nav aria-label={t('combinerPage.sidebar.label')}>
          {SCREEN_GROUPS.map(({ name, screens }) => (
            <div key={name}>
              <h2>{t(`combinerPage.sidebar.groups.${name}`)}</h2>
              {screens.map(screen => (
                <a
                  key={screen.name}
                  href={`#${screen.name}`}
                  aria-current={screen === currentScreen ? 'page' : undefined}
                >
                  {t(`combinerPage.screens.${screen.name}`)}{' '}
                  <Badge count={screen.getBadgeCount?.(overview) ?? 0} />
                </a>
              ))}
            </div>
          ))}
        </nav>
      )}
      <LanguageRow />
    </header>
  );
}

function Badge({ count }: { count: number }): ReactNode {
  const { t, formatNumber } = useLocalizer();
  if (count === 0) return null;
  return (
    <span className="badge">
      <span aria-hidden>{formatNumber(count)}</span>
      <span className="visually-hidden">
        {t('combinerPage.sidebar.badge', { number: count })}
      </span>
    </span>
  );
}
