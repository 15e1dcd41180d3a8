import type { ReactNode } from 'react';

import { BlockersBanner } from '../../components/BlockersBanner';
import { StoreTotal } from '../../components/StoreTotal';
import { useRoute } from '../../useRoute';
import { AreaTotals } from './AreaTotals';
import { DepartmentTotals } from './DepartmentTotals';
import { SectionEntries } from './SectionEntries';
import { SectionTotals } from './SectionTotals';

const VIEWS = [
  { name: 'section', Content: SectionTotals },
  { name: 'area', Content: AreaTotals },
  { name: 'department', Content: DepartmentTotals },
] as const;

export function TotalsScreen(): ReactNode {
  const { parameters } = useRoute();
  const area = parameters.get('area');
  const section = parameters.get('section');
  const hasLocation = area !== null && section !== null;
  const view =
    VIEWS.find(({ name }) => name === parameters.get('by')) ?? VIEWS[0];
  return (
    <>
      {hasLocation && <SectionEntries location={{ area, section }} />}
      {/* Stays mounted, so that going back keeps the search and the page. */}
      <div hidden={hasLocation}>
        <BlockersBanner />
        <StoreTotal />
        <nav className="segments" aria-label="Totals">
          {VIEWS.map(({ name }) => (
            <a
              key={name}
              href={`#totals?by=${name}`}
              aria-current={name === view.name}
            >
              By {name}
            </a>
          ))}
        </nav>
        <view.Content />
      </div>
    </>
  );
}
