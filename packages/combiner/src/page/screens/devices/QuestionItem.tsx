import { type ReactNode, useId } from 'react';

import { getPricedAmount } from '@shelftally/data/totals/totals';

import type { QuestionRow } from '../../../review/uploadQuestions';
import { useLocalizer } from '../../LocalizerContext';

interface Props {
  question: QuestionRow;
  onAnswer: (isKept: boolean) => void;
}

export function QuestionItem({ question, onAnswer }: Props): ReactNode {
  const { t, formatAmount } = useLocalizer();
  const titleId = useId();
  const { kind, isKept, deviceName, startTime, endTime, sectionNames } =
    question;
  const names = sectionNames.join(', ');
  const remainder = question.sectionCount - sectionNames.length;
  return (
    <article className="row question" aria-labelledby={titleId}>
      <div className="grow">
        <h3 id={titleId}>{t(`combinerDevices.questions.titles.${kind}`)}</h3>
        <div>
          {startTime === endTime
            ? t('combinerDevices.questions.instant', { deviceName, startTime })
            : t('combinerDevices.questions.period', {
                deviceName,
                startTime,
                endTime,
              })}
        </div>
        <div>
          {t('combinerDevices.questions.figures', {
            entries: t('common.entryCount', { count: question.entryCount }),
            units: t('common.unitCount', { count: question.quantity }),
            amount: formatAmount(getPricedAmount(question)),
          })}
        </div>
        <div>
          {remainder > 0
            ? t('combinerDevices.questions.moreSections', { names, remainder })
            : names}
        </div>
        {isKept === null && (
          <div className="detail">
            {t(`combinerDevices.questions.hints.${kind}`)}
          </div>
        )}
      </div>
      {isKept === true && (
        <span className="success">{t('combinerDevices.questions.kept')}</span>
      )}
      {isKept === false && (
        <span className="secondary">
          {t('combinerDevices.questions.leftOut')}
        </span>
      )}
      <button
        className="outlined"
        disabled={isKept === true}
        onClick={() => onAnswer(true)}
      >
        {t('combinerDevices.questions.keep')}
      </button>
      <button
        className="outlined"
        disabled={isKept === false}
        onClick={() => onAnswer(false)}
      >
        {t('combinerDevices.questions.leaveOut')}
      </button>
    </article>
  );
}
