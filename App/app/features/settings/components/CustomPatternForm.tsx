import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';

import {
  ActionRow,
  CodeRow,
  RowGroup,
  TextButton,
  TextFieldRow,
} from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectSettings } from '../selectors';
import { addLabelPattern, removeLabelPattern } from '../thunks';

export function CustomPatternForm(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const customPatterns = useAppSelector(selectSettings).labelPatterns.filter(
    pattern =>
      LABEL_PATTERN_PRESETS.every(preset => preset.pattern !== pattern),
  );
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  // Back does not add the text: half a pattern can be valid, and misprice labels.
  useEffect(() => {
    if (text.trim() === '') return undefined;
    return navigation.addListener('beforeRemove', () => {
      const messages = [`Pattern ${text} was not added`];
      dispatch(announceNotice({ level: 'attention', messages }));
    });
  }, [dispatch, navigation, text]);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function submitPattern(patternText: string): void {
    const newError = dispatch(addLabelPattern(patternText));
    setError(newError);
    if (newError !== null) return;
    setText('');
    Keyboard.dismiss();
  }

  return (
    <RowGroup
      header="Custom patterns"
      footer="Write one character for each digit under the label's barcode."
    >
      {customPatterns.map(pattern => (
        <CodeRow
          key={pattern}
          label="In use"
          code={pattern}
          button={
            <TextButton
              isDestructive
              label="Remove"
              color="red"
              onPress={() => dispatch(removeLabelPattern(pattern))}
            />
          }
        />
      ))}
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
        onPress={() => submitPattern(text)}
      />
    </RowGroup>
  );
}
