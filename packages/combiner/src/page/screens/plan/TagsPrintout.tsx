import type { ReactNode } from 'react';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import { indexPlan, type Plan } from '@shelftally/data/plan/plan';
import { formatSectionTag } from '@shelftally/data/plan/sectionTag';

import { Barcode } from '../../components/Barcode';
import { Printout } from '../../components/Printout';
import { useLocalizer } from '../../LocalizerContext';

export function TagsPrintout({ plan }: { plan: Plan }): ReactNode {
  const { t } = useLocalizer();
  return (
    <Printout
      title={t('combinerReview.plan.tagsTitle')}
      help={t('combinerReview.plan.tagsHelp')}
      backHref="#plan"
    >
      <div className="tags">
        {Array.from(indexPlan(plan), ([key, section]) => (
          <div key={key}>
            <strong>{formatLocation(section)}</strong>
            <Barcode text={formatSectionTag(section)} />
            <span>{section.description}</span>
          </div>
        ))}
      </div>
    </Printout>
  );
}
