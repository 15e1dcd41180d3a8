import type { ReactNode } from 'react';

import { useView } from '../../api/queries';
import { BlockersBanner } from '../../components/BlockersBanner';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { StoreTotal } from '../../components/StoreTotal';
import { useLocalizer } from '../../LocalizerContext';
import { ComparisonGroups } from './ComparisonGroups';
import { PaceGroup } from './PaceGroup';
import { SectionBoard } from './SectionBoard';

export function BoardScreen(): ReactNode {
  const query = useView('board');
  return (
    <>
      <BlockersBanner />
      <StoreTotal />
      <QueryContent query={query}>
        {board =>
          board.areas.length > 0 ? (
            <SectionBoard board={board} />
          ) : (
            <FirstStepsGroup />
          )
        }
      </QueryContent>
      <PaceGroup />
      <ComparisonGroups />
    </>
  );
}

function FirstStepsGroup(): ReactNode {
  const { t } = useLocalizer();
  return (
    <RowGroup
      title={t('combinerReview.board.start.title')}
      footer={t('combinerReview.board.start.help')}
    >
      <a className="row action" href="#plan">
        {t('combinerReview.board.start.plan')}
      </a>
      <a className="row action" href="#item-master">
        {t('combinerReview.board.start.master')}
      </a>
      <a className="row action" href="#phones">
        {t('combinerReview.board.start.phones')}
      </a>
    </RowGroup>
  );
}
