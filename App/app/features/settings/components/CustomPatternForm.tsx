import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { LABEL_PATTERN_PRESETS } from '@shelftally/data/codes/labelPattern';
import { createMessage, type Message } from '@shelftally/data/i18n/message';

import {
  ActionRow,
  CodeRow,
  RowGroup,
  TextButton,
  TextFieldRow,
} from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { selectSettings } from '../selectors';
import { addLabelPattern, removeLabelPattern } from '../thunks';

export function CustomPatternForm(): ReactElement {
  const { t, formatText } = useLocalizer();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const customPatterns = useAppSelector(selectSettings).labelPatterns.filter(
    pattern =>
      LABEL_PATTERN_PRESETS.every(preset => preset.pattern !== pattern),
  );
  const [text, setText] = useState('');
  const [error, setError] = useState<Message | null>(null);

  // Back does not add the text: half a pattern can be valid, and misprice labels.
  useEffect(() => {
    if (text.trim() === '') return undefined;
    return navigation.addListener('beforeRemove', () => {
      const messages = [
        createMessage('settings.labelPatterns.custom.notAdded', {
          pattern: text,
        }),
      ];
      dispatch(announceNotice({ level: 'attention', messages }));
    });
  }, [dispatch, navigation, text]);

  function changeText(newText: string): void {
    setText(newText);
    setError(null);
  }

  function submitPattern(patternText: string): void {
    // The keyboard would cover the error.
    Keyboard.dismiss();
    const newError = dispatch(addLabelPattern(patternText));
    setError(newError);
    if (newError === null) setText('');
  }

  return (
    <RowGroup
      header={t('settings.labelPatterns.custom.header')}
      footer={t('settings.labelPatterns.custom.footer')}
    >
      {customPatterns.map(pattern => (
        <CodeRow
          key={pattern}
          label={t('settings.labelPatterns.custom.inUse')}
          code={pattern}
          button={
            <TextButton
              isDestructive
              label={t('common.remove')}
              color="red"
              onPress={() => dispatch(removeLabelPattern(pattern))}
            />
          }
        />
      ))}
      <TextFieldRow
        label={t('settings.labelPatterns.custom.pattern')}
        placeholder={t('settings.labelPatterns.custom.placeholder')}
        autoCapitalize="characters"
        value={text}
        error={error && formatText(error)}
        onChangeText={changeText}
        onSubmit={submitPattern}
      />
      <ActionRow
        label={t('settings.labelPatterns.custom.add')}
        isDisabled={text.trim() === ''}
        onPress={() => submitPattern(text)}
      />
    </RowGroup>
  );
}
