import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Prompt } from '@shelftally/data/counting/countingState';
import { COMMANDS } from '@shelftally/data/counting/handleCommand';
import type { Localizer } from '@shelftally/data/i18n/localizer';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import type { Catalog } from '@shelftally/data/valuation/catalog';

import { AppText, TextButton } from '@app/components';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { useThemeColors } from '@app/theme/colors';

import { describeEntry } from '../describeEntry';
import { selectCatalog } from '../selectors';
import { submitLine } from '../thunks';

interface PromptContent {
  title: string;
  lines: [string, string];
  buttons: { label: string; command: string }[];
}

const CANCEL_BUTTON = { label: 'Cancel', command: COMMANDS.cancelPrompt };

export function PromptPanel({ prompt }: { prompt: Prompt }): ReactElement {
  const colors = useThemeColors();
  const dispatch = useAppDispatch();
  const { title, lines, buttons } = getPromptContent(
    prompt,
    useAppSelector(selectCatalog),
    useLocalizer(),
  );
  const backgroundColor =
    prompt.kind === 'quantity' ? colors.tint : colors.amber;
  return (
    <View style={[styles.panel, { backgroundColor }]}>
      <View accessible aria-live="assertive" style={styles.text}>
        <AppText
          isCompact
          adjustsFontSizeToFit
          variant="title"
          color="onAccent"
        >
          {title}
        </AppText>
        <AppText isCompact color="onAccent">
          {lines[0]}
        </AppText>
        <AppText isCompact variant="footnote" color="onAccent">
          {lines[1]}
        </AppText>
      </View>
      <View style={styles.buttons}>
        {buttons.map(({ label, command }) => (
          <TextButton
            key={label}
            isBold
            label={label}
            color="onAccent"
            onPress={() =>
              dispatch(submitLine({ text: command, origin: 'manual' }))
            }
          />
        ))}
      </View>
    </View>
  );
}

function getPromptContent(
  prompt: Prompt,
  catalog: Catalog,
  localizer: Localizer,
): PromptContent {
  switch (prompt.kind) {
    case 'confirmation':
      return {
        title: 'Scan again to confirm',
        lines: [
          prompt.item.code,
          isMasterLoaded(catalog)
            ? 'Not in the item master'
            : 'No item master is loaded',
        ],
        buttons: [CANCEL_BUTTON],
      };
    case 'quantity': {
      const { name } = describeEntry(prompt.item, catalog, localizer);
      return {
        title: 'Enter the quantity',
        lines:
          name === null
            ? [prompt.item.code, 'Then press Enter']
            : [name, prompt.item.code],
        buttons: [CANCEL_BUTTON],
      };
    }
    case 'quantityOrCode':
      return {
        title: 'Quantity or item?',
        lines: [
          prompt.digits,
          `Key ${COMMANDS.answerQuantity} or ${COMMANDS.answerCode}, then Enter`,
        ],
        buttons: [
          {
            label: `Quantity (${COMMANDS.answerQuantity})`,
            command: COMMANDS.answerQuantity,
          },
          {
            label: `Item (${COMMANDS.answerCode})`,
            command: COMMANDS.answerCode,
          },
        ],
      };
  }
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    paddingRight: 4,
  },
  text: { flex: 1, gap: 2 },
  buttons: { alignItems: 'flex-end' },
});
