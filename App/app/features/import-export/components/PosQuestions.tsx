import type { ReactElement } from 'react';

import type { PosDraft } from '@shelftally/data/pos/posDraft';
import type { PosQuestionName } from '@shelftally/data/pos/posQuestions';

import { NoticeBanner, RowGroup, ValueRow } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';

import { ChoiceGroup } from './ChoiceGroup';

interface Props {
  draft: PosDraft;
  /** With no `value`, it opens the question again. */
  onSelect: (name: PosQuestionName, value?: string) => void;
}

/** Shows what is settled about the file as rows, then the open question. */
export function PosQuestions({
  draft: { facts, questions },
  onSelect,
}: Props): ReactElement {
  const { t, formatText } = useLocalizer();
  const openQuestion = questions.find(
    ({ selectedValue }) => selectedValue === null,
  );
  const settledRows = [
    ...facts.map(({ name, value }) => (
      <ValueRow
        key={name}
        label={t(`posFile.labels.${name}`)}
        value={formatText(value)}
      />
    )),
    ...questions.flatMap(({ name, options, selectedValue }) =>
      options
        .filter(option => option.value === selectedValue)
        .map(option => (
          <ValueRow
            key={name}
            label={t(`posFile.labels.${name}`)}
            value={formatText(option.label)}
            onPress={() => onSelect(name)}
          />
        )),
    ),
  ];
  return (
    <>
      {settledRows.length > 0 && <RowGroup>{settledRows}</RowGroup>}
      {openQuestion && (
        <>
          <NoticeBanner
            level="attention"
            title={t('masterImport.screen.choiceNeeded')}
            message={t(`posFile.questions.${openQuestion.name}`)}
          />
          <ChoiceGroup
            header={t(`posFile.labels.${openQuestion.name}`)}
            choices={openQuestion.options.map(({ value, label, sample }) => ({
              value,
              label: formatText(label),
              detail: sample,
            }))}
            selectedValue={null}
            onSelect={value => onSelect(openQuestion.name, value)}
          />
        </>
      )}
    </>
  );
}
