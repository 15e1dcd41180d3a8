import type { ReactNode } from 'react';

import type { QuestionRow } from '../../../review/uploadQuestions';
import { useChange, useOverview } from '../../api/queries';
import { ErrorBanner } from '../../components/NoticeBanner';
import { PagedList } from '../../components/PagedList';
import { RowGroup } from '../../components/RowGroup';
import { useLocalizer } from '../../LocalizerContext';
import { QuestionItem } from './QuestionItem';

export function QuestionsGroup(): ReactNode {
  const { t } = useLocalizer();
  const { mutate, error } = useChange('answers');
  if (!useOverview().hasQuestions) return null;

  function renderQuestions(questions: QuestionRow[]): ReactNode {
    // A count that lasts two nights asks this once for every device.
    const gapQuestionIds = questions
      .filter(({ kind, isKept }) => kind === 'beforeGap' && isKept === null)
      .map(({ id }) => id);
    return (
      <>
        {gapQuestionIds.length > 1 && (
          <button
            className="row action"
            onClick={() =>
              mutate({ questionIds: gapQuestionIds, isKept: true })
            }
          >
            {t('combinerDevices.questions.keepAll')}
          </button>
        )}
        {questions.map(question => (
          <QuestionItem
            key={question.id}
            question={question}
            onAnswer={isKept => mutate({ questionIds: [question.id], isKept })}
          />
        ))}
      </>
    );
  }

  return (
    <RowGroup
      title={t('combinerDevices.questions.title')}
      footer={t('combinerDevices.questions.footer')}
    >
      <PagedList
        name="questions"
        limit={100}
        emptyText={t('combinerDevices.questions.empty')}
      >
        {renderQuestions}
      </PagedList>
      <ErrorBanner error={error} />
    </RowGroup>
  );
}
