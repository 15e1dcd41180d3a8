import type { ReactElement } from 'react';

import type { PosDraft } from '@shelftally/data/pos/posDraft';
import type { PosQuestionName } from '@shelftally/data/pos/posQuestions';

import { RowGroup, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import { ChoiceGroup } from './ChoiceGroup';

interface Props {
  draft: PosDraft;
  /** With no `value`, it opens the question again. */
  onAnswer: (name: PosQuestionName, value?: string) => void;
}

/** Shows what is settled about the file as rows, then the open question. */
export function PosQuestions({
  draft: { facts, questions },
  onAnswer,
}: Props): ReactElement {
  const { t, formatText } = useLocalizer();
  const openQuestion = questions.find(({ answer }) => answer === null);
  const settledRows = [
    ...facts.map(({ name, value }) => (
      <ValueRow
        key={name}
        label={t(`posFile.labels.${name}`)}
        value={formatText(value)}
      />
    )),
    ...questions.flatMap(({ name, options, answer }) =>
      options
        .filter(option => option.value === answer)
        .map(option => (
          <ValueRow
            key={name}
            label={t(`posFile.labels.${name}`)}
            value={formatText(option.label)}
            onPress={() => onAnswer(name)}
          />
        )),
    ),
  ];
  return (
    <>
      {settledRows.length > 0 && <RowGroup>{settledRows}</RowGroup>}
      {openQuestion && (
        <ChoiceGroup
          header={t(`posFile.questions.${openQuestion.name}`)}
          choices={openQuestion.options.map(({ value, label, sample }) => ({
            value,
            label: formatText(label),
            detail: sample,
          }))}
          selectedValue={null}
          onSelect={value => onAnswer(openQuestion.name, value)}
        />
      )}
    </>
  );
}
