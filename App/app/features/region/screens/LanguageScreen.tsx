import type { ReactElement } from 'react';

import { listLanguageChoices } from '@shelftally/data/i18n/languages';
import { createMessage } from '@shelftally/data/i18n/message';

import { ChoiceRow, RowGroup, ScreenLayout } from '@app/components';
import { announceNotice } from '@app/features/notices/thunks';
import { useLanguageChoice } from '@app/i18n/LanguageProvider';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux/hooks';

export function LanguageScreen({
  navigation,
}: ScreenProps<'Language'>): ReactElement {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { chosenLanguage, chooseLanguage } = useLanguageChoice();

  async function saveChoice(language: string | null): Promise<void> {
    if (await chooseLanguage(language)) return;
    dispatch(
      announceNotice({
        level: 'error',
        messages: [createMessage('region.language.notSaved')],
      }),
    );
  }

  return (
    <ScreenLayout title={t('region.language.title')} onBack={navigation.goBack}>
      <RowGroup footer={t('region.language.footer')}>
        {listLanguageChoices(t('region.language.sameAsPhone')).map(
          ({ value, label }) => (
            <ChoiceRow
              key={label}
              label={label}
              isSelected={value === chosenLanguage}
              onPress={() => saveChoice(value)}
            />
          ),
        )}
      </RowGroup>
    </ScreenLayout>
  );
}
