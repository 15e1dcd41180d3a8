import { type ReactElement, useState } from 'react';

import { listCurrencies } from '@shelftally/data/currency/currencyList';

import {
  ChoiceRow,
  EmptyState,
  ModalLayout,
  RecordList,
  RowGroup,
  TextFieldRow,
} from '@app/components';
import { selectCurrency } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useDeviceLocale } from '@app/i18n/useDeviceLocale';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { TotalChangeBanner } from '../components/TotalChangeBanner';
import { applyCurrency } from '../thunks';

export function CurrencyScreen({
  navigation,
}: ScreenProps<'Currency'>): ReactElement {
  const { t, options } = useLocalizer();
  const dispatch = useAppDispatch();
  const { currencyCode: regionCurrencyCode } = useDeviceLocale();
  const savedCode = useAppSelector(selectCurrency)?.code;
  const [initialCode] = useState(savedCode ?? regionCurrencyCode);
  const [selectedCode, setSelectedCode] = useState(initialCode);
  const [searchText, setSearchText] = useState('');
  const [isSaving, setIsSaving] = useState(false);

  const query = searchText.trim().toLowerCase();
  const currencies = listCurrencies(options.language)
    .filter(({ code, name }) => `${code} ${name}`.toLowerCase().includes(query))
    .sort(
      (first, second) =>
        Number(second.code === initialCode) -
        Number(first.code === initialCode),
    );

  async function saveCurrency(): Promise<void> {
    setIsSaving(true);
    await dispatch(applyCurrency({ code: selectedCode, isChosen: true }));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <ModalLayout
      hasList
      title={t('region.currency.title')}
      onCancel={isSaving ? undefined : navigation.goBack}
      confirmAction={{
        label: t('common.save'),
        isDisabled: isSaving,
        onPress: saveCurrency,
      }}
    >
      <TotalChangeBanner code={selectedCode} />
      <RecordList
        header={
          <RowGroup>
            <TextFieldRow
              label={t('region.currency.search')}
              placeholder={t('region.currency.searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
            />
          </RowGroup>
        }
        emptyState={<EmptyState message={t('region.currency.noMatch')} />}
        getRows={limit => currencies.slice(0, limit)}
        getKey={({ code }) => code}
        renderRow={({ code, name }) => (
          <ChoiceRow
            label={code}
            detail={name}
            isSelected={code === selectedCode}
            onPress={() => setSelectedCode(code)}
          />
        )}
      />
    </ModalLayout>
  );
}
