import { type ReactElement, useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import { createMessage, type Message } from '@shelftally/data/i18n/message';
import type { ParsedFigure } from '@shelftally/data/valuation/parseTypedFigure';

import { TextFieldRow } from '@app/components';
import { dismissErrorNotice } from '@app/features/notices/slice';
import { announceNotice } from '@app/features/notices/thunks';
import { useDraftText } from '@app/hooks/useDraftText';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch } from '@app/redux/hooks';

interface Props {
  figure: 'quantity' | 'amount';
  keyboardType: 'number-pad' | 'decimal-pad';
  savedText: string;
  parseText: (text: string) => ParsedFigure;
  onCommit: (value: number | null) => void;
}

/** Saves on Enter, on blur and on leaving the screen. Rejected text stays editable. */
export function ReferenceField({
  figure,
  keyboardType,
  savedText,
  parseText,
  onCommit,
}: Props): ReactElement {
  const { t, formatText } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [error, setError] = useState<Message | null>(null);
  const { text, setText, commitText } = useDraftText(savedText, typedText => {
    const result = parseText(typedText);
    if ('value' in result) {
      dispatch(dismissErrorNotice());
      onCommit(result.value);
      return;
    }
    setText(typedText);
    setError(result.error);
    dispatch(
      announceNotice({
        level: 'error',
        messages: [createMessage(`totals.reference.notSaved.${figure}`)],
      }),
    );
  });

  // Going back unmounts a focused field with no blur event.
  useEffect(
    () => navigation.addListener('beforeRemove', commitText),
    [navigation, commitText],
  );

  return (
    <TextFieldRow
      selectTextOnFocus
      label={t(`totals.reference.label.${figure}`)}
      keyboardType={keyboardType}
      placeholder={t('totals.reference.optional')}
      value={text}
      error={error && formatText(error)}
      onChangeText={typedText => {
        setText(typedText);
        setError(null);
      }}
      onBlur={commitText}
    />
  );
}
