import { type ReactElement, useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import type { ParsedFigure } from '@shelftally/data/reconciliation/parseReferenceFigure';

import { TextFieldRow } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useDraftText } from '@app/hooks/useDraftText';
import { useAppDispatch } from '@app/redux/hooks';

interface Props {
  label: string;
  keyboardType: 'number-pad' | 'decimal-pad';
  savedText: string;
  parseText: (text: string) => ParsedFigure;
  onCommit: (value: number | null) => void;
}

/** Saves on Enter, on blur and on leaving the screen. Rejected text stays editable. */
export function ReferenceField({
  label,
  keyboardType,
  savedText,
  parseText,
  onCommit,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [error, setError] = useState<string | null>(null);
  const { text, setText, commitText } = useDraftText(savedText, typedText => {
    const figure = parseText(typedText);
    if ('value' in figure) {
      onCommit(figure.value);
      return;
    }
    setText(typedText);
    setError(figure.error);
    dispatch(
      announceNotice({ level: 'error', messages: [`${label} not saved`] }),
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
      label={label}
      keyboardType={keyboardType}
      placeholder="Optional"
      value={text}
      error={error}
      onChangeText={typedText => {
        setText(typedText);
        setError(null);
      }}
      onBlur={commitText}
    />
  );
}
