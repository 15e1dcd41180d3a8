import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { ActionRow, RowGroup, TextFieldRow } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useAppDispatch } from '@app/redux/hooks';

import { addLabelPattern } from '../thunks';
import { LegendRow } from './LegendRow';

export function CustomPatternForm(): ReactElement {
  const dispatch = useAppDispatch();
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function submitPattern(): void {
    const newError = dispatch(addLabelPattern(text));
    setError(newError);
    if (newError !== null) return;
    setText('');
    Keyboard.dismiss();
    // The list of patterns is scrolled out of view.
    dispatch(announceNotice({ level: 'info', messages: ['Pattern added'] }));
  }

  return (
    <>
      <RowGroup
        header="Custom pattern"
        footer="Write one character for each digit under the label's barcode."
      >
        <TextFieldRow
          label="Pattern"
          placeholder="Such as 24IIIIIPPPPPC"
          autoCapitalize="characters"
          value={text}
          error={error}
          onChangeText={changeText}
          onSubmit={submitPattern}
        />
        <ActionRow
          label="Add pattern"
          isDisabled={text.trim() === ''}
          onPress={submitPattern}
        />
      </RowGroup>
      <RowGroup header="Legend">
        <LegendRow symbol="2" meaning="A digit that every label has here" />
        <LegendRow symbol="I" meaning="Item number" />
        <LegendRow symbol="P" meaning="Price in cents: 0749 is 7.49" />
        <LegendRow symbol="W" meaning="Weight in thousandths: 01250 is 1.25" />
        <LegendRow symbol="X" meaning="Ignored" />
        <LegendRow symbol="C" meaning="Check digit, always last" />
      </RowGroup>
    </>
  );
}
