import type { ReactNode } from 'react';

import { BlockersBanner } from '../../components/BlockersBanner';
import { StoreTotal } from '../../components/StoreTotal';
import { useLocalizer } from '../../LocalizerContext';
import { useRoute } from '../../useRoute';
import { AreaTotals } from './AreaTotals';
import { DepartmentTotals } from './DepartmentTotals';
import { SectionTotals } from './SectionTotals';

const VIEWS = [
  { name: 'section', Content: SectionTotals },
  { name: 'area', Content: AreaTotals },
  { name: 'department', Content: DepartmentTotals },
] as const;

export function TotalsScreen(): ReactNode {
  const { t } = useLocalizer();
  const { parameters } = useRoute();
  const view =
    VIEWS.find(({ name }) => name === parameters.get('by')) ?? VIEWS[0];
  return (
    <>
      <BlockersBanner />
      <StoreTotal />
      <nav className="segments" aria-label={t('combinerPage.screens.totals')}>
        {VIEWS.map(({ name }) => (
          <a
            key={name}
            href={`#totals?by=${name}`}
            aria-current={name === view.name}
          >
            {t(`combinerReview.totals.views.${name}`)}
          </a>
        ))}
      </nav>
      <view.Content />
    </>
  );
}
