import type { ReactElement } from 'react';

import type { Prompt } from '@shelftally/data/counting/countingState';
import { COMMANDS } from '@shelftally/data/counting/handleCommand';
import type { Localizer } from '@shelftally/data/i18n/localizer';
import { isListedTwice } from '@shelftally/data/item-master/findMasterItem';
import { isMasterLoaded } from '@shelftally/data/item-master/masterIndex';
import type { Catalog } from '@shelftally/data/valuation/catalog';

import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { describeEntry } from '../describeEntry';
import { selectCatalog } from '../selectors';
import { submitCommand } from '../thunks';
import { PromptFrame } from './PromptFrame';

export function PromptPanel({ prompt }: { prompt: Prompt }): ReactElement {
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const localizer = useLocalizer();
  const { t } = localizer;

  function createButton(
    label: string,
    command: string,
  ): { label: string; onPress: () => void } {
    return { label, onPress: () => dispatch(submitCommand(command)) };
  }
  const cancelButton = createButton(t('common.cancel'), COMMANDS.cancelPrompt);

  switch (prompt.kind) {
    case 'confirmation':
      return (
        <PromptFrame
          color="amber"
          title={t('inventory.prompts.confirmation.title')}
          subject={prompt.item.code}
          hint={describeUnknownCode(prompt.item.code, catalog, localizer)}
          buttons={[cancelButton]}
        />
      );
    case 'quantity': {
      const { name, unit } = describeEntry(prompt.item, catalog, localizer);
      return (
        <PromptFrame
          color="tint"
          title={
            unit === null
              ? t('inventory.prompts.quantity.title')
              : t('inventory.prompts.quantity.titleWithUnit', { unit })
          }
          subject={name ?? prompt.item.code}
          hint={
            name === null
              ? t('inventory.prompts.quantity.hint')
              : prompt.item.code
          }
          buttons={[cancelButton]}
        />
      );
    }
    case 'quantityOrCode':
      return (
        <PromptFrame
          color="amber"
          title={t('inventory.prompts.quantityOrCode.title')}
          subject={prompt.digits}

          buttons={[
            createButton(
              t('inventory.prompts.quantityOrCode.quantity'),
              COMMANDS.answerQuantity,
            ),
            createButton(
              t('inventory.prompts.quantityOrCode.item'),
              COMMANDS.answerCode,
            ),
          ]}
        />
      );
  }
}

function describeUnknownCode(
  code: string,
  catalog: Catalog,
  { t }: Localizer,
): string {
  if (!isMasterLoaded(catalog)) {
    return t('inventory.prompts.confirmation.noMaster');
  }
  return isListedTwice(catalog, code)
    ? t('itemMaster.listedTwice')
    : t('inventory.prompts.confirmation.notInMaster');
}
