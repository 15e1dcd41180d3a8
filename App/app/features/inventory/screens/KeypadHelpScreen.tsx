import type { ReactElement } from 'react';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';

import { NoticeBanner, RowGroup, ScreenLayout } from '@app/components';
import { LegendRow } from '@app/features/settings/components/LegendRow';
import type { ScreenProps } from '@app/navigation/routes';

interface KeyGroup {
  header: string;
  footer: string;
  rows: [keys: string, meaning: string][];
}

const KEY_GROUPS: KeyGroup[] = [
  {
    header: 'Quantities',
    footer:
      'Multiplication is done first. A short subtraction such as 24-3 works too, but a long one such as 500-120 is read as a code.',
    rows: [
      ['24', 'The quantity, when one is asked for or Previous item is on'],
      ['12*8+3', '12 rows of 8, and 3 more: 99'],
      ['+5', 'Adds another entry of 5 for the last item'],
    ],
  },
  {
    header: 'Corrections',
    footer:
      'After a refused code, an edit or a change of area or section, these keys are refused until the next item is counted.',
    rows: [
      ['*24', "Changes the newest entry's quantity to 24"],
      [COMMANDS.removeNewestEntry, 'Removes the newest entry'],
      [COMMANDS.restoreEntry, 'Restores the entry just removed'],
    ],
  },
  {
    header: 'Sections',
    footer: 'The section name must end in a number.',
    rows: [[COMMANDS.nextSection, 'Next section: S9 to S10, 0104 to 0105']],
  },
  {
    header: 'Prompts',
    footer:
      '“Quantity or item?” appears when a number such as 4011 could be a quantity or a produce code.',
    rows: [
      [
        COMMANDS.cancelPrompt,
        'Cancels the open prompt, or the product just scanned in Shelf Check',
      ],
      [COMMANDS.answerQuantity, 'Answers “Quantity or item?” with quantity'],
      [COMMANDS.answerCode, 'Answers “Quantity or item?” with item'],
    ],
  },
];

export function KeypadHelpScreen({
  navigation,
}: ScreenProps<'KeypadHelp'>): ReactElement {
  return (
    <ScreenLayout title="Keypad help" onBack={navigation.goBack}>
      <NoticeBanner
        level="info"
        title="Type the keys, then press Enter"
        message="They work on Inventory, from a ten-key pad with Num Lock on or from the Scan button's keypad."
      />
      {KEY_GROUPS.map(({ header, footer, rows }) => (
        <RowGroup key={header} header={header} footer={footer}>
          {rows.map(([keys, meaning]) => (
            <LegendRow key={keys} isWide symbol={keys} meaning={meaning} />
          ))}
        </RowGroup>
      ))}
    </ScreenLayout>
  );
}
