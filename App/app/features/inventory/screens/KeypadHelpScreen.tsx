import type { ReactElement } from 'react';

import { COMMANDS } from '@shelftally/data/counting/handleCommand';
import type { Localizer } from '@shelftally/data/i18n/localizer';
import { getExamplePrice } from '@shelftally/data/valuation/money';

import { NoticeBanner, RowGroup, ScreenLayout } from '@app/components';
import { LegendRow } from '@app/features/settings/components/LegendRow';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppSelector } from '@app/redux/hooks';

import { selectCatalog } from '../selectors';

interface KeyGroup {
  header: string;
  footer: string;
  rows: [keys: string, meaning: string][];
}

function listKeyGroups(
  { t, formatNumber }: Localizer,
  price: string,
): KeyGroup[] {
  return [
    {
      header: t('keypadHelp.quantities.header'),
      footer: t('keypadHelp.quantities.footer'),
      rows: [
        ['24', t('keypadHelp.quantities.number')],
        ['12*8+3', t('keypadHelp.quantities.expression')],
        [formatNumber(12.5), t('keypadHelp.quantities.fraction')],
        ['+5', t('keypadHelp.quantities.add')],
      ],
    },
    {
      header: t('keypadHelp.corrections.header'),
      footer: t('keypadHelp.corrections.footer'),
      rows: [
        ['*24', t('keypadHelp.corrections.setQuantity')],
        [`**${price}`, t('keypadHelp.corrections.setPrice')],
        [COMMANDS.removeNewestEntry, t('keypadHelp.corrections.remove')],
        [COMMANDS.restoreEntry, t('keypadHelp.corrections.restore')],
      ],
    },
    {
      header: t('keypadHelp.prices.header'),
      footer: t('keypadHelp.prices.footer'),
      rows: [
        [`${COMMANDS.priceDepartment}5`, t('keypadHelp.prices.start')],
        [`${price}*24`, t('keypadHelp.prices.line')],
        [`${price}*`, t('keypadHelp.prices.priceAlone')],
        [COMMANDS.priceDepartment, t('keypadHelp.prices.stop')],
      ],
    },
    {
      header: t('keypadHelp.sections.header'),
      footer: t('keypadHelp.sections.footer'),
      rows: [
        [COMMANDS.nextSection, t('keypadHelp.sections.next')],
        ['/2/205', t('keypadHelp.sections.goTo')],
      ],
    },
    {
      header: t('keypadHelp.prompts.header'),
      footer: t('keypadHelp.prompts.footer'),
      rows: [
        [COMMANDS.cancelPrompt, t('keypadHelp.prompts.cancel')],
        [COMMANDS.answerQuantity, t('keypadHelp.prompts.answerQuantity')],
        [COMMANDS.answerCode, t('keypadHelp.prompts.answerItem')],
      ],
    },
  ];
}

export function KeypadHelpScreen({
  navigation,
}: ScreenProps<'KeypadHelp'>): ReactElement {
  const localizer = useLocalizer();
  const { t, formatPrice } = localizer;
  const { currencyDecimals } = useAppSelector(selectCatalog);
  const keyGroups = listKeyGroups(
    localizer,
    formatPrice(getExamplePrice(currencyDecimals)),
  );
  return (
    <ScreenLayout title={t('keypadHelp.title')} onBack={navigation.goBack}>
      <NoticeBanner
        level="info"
        title={t('keypadHelp.intro.title')}
        message={t('keypadHelp.intro.message')}
      />
      {keyGroups.map(({ header, footer, rows }) => (
        <RowGroup key={header} header={header} footer={footer}>
          {rows.map(([keys, meaning]) => (
            <LegendRow key={keys} isWide symbol={keys} meaning={meaning} />
          ))}
        </RowGroup>
      ))}
    </ScreenLayout>
  );
}
