import { type ReactNode, useState } from 'react';

import {
  findRegionCurrencyCode,
  listCurrencies,
} from '@shelftally/data/currency/currencyList';

import type { CurrencyPreview } from '../../server/currencyRoutes';
import { putChange, useCountQuery, useOverview } from '../api/queries';
import { FormDialog } from '../components/FormDialog';
import { ErrorBanner, NoticeBanner } from '../components/NoticeBanner';
import { RowGroup } from '../components/RowGroup';
import { SelectRow } from '../components/SelectRow';
import { useForm } from '../components/useForm';
import { useLocalizer } from '../LocalizerContext';

export function CurrencyGroup(): ReactNode {
  const { t } = useLocalizer();
  const { currency } = useOverview();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <RowGroup
      title={t('region.currency.title')}
      footer={t('region.currency.footer')}
    >
      <button className="row action" onClick={() => setIsEditing(true)}>
        <span className="grow">{t('region.currency.choose')}</span>
        {currency?.isChosen === false && (
          <span className="detail">{t('region.currency.notConfirmed')}</span>
        )}
        <span className="detail">
          {currency?.code ?? t('region.currency.notSet')}
        </span>
      </button>
      {isEditing && (
        <CurrencyDialog
          initialCode={
            currency?.code ?? findRegionCurrencyCode(navigator.language)
          }
          onClose={() => setIsEditing(false)}
        />
      )}
    </RowGroup>
  );
}

interface DialogProps {
  initialCode: string;
  onClose: () => void;
}

function CurrencyDialog({ initialCode, onClose }: DialogProps): ReactNode {
  const { t, formatText, options } = useLocalizer();
  const form = useForm({ code: initialCode }, onClose);
  const { code } = form.values;
  const { data, error, isFetching } = useCountQuery<CurrencyPreview>(
    `currency-preview?code=${code}`,
  );
  const totalChange = !isFetching && data?.totalChange;
  const outcome = totalChange
    ? formatText(totalChange)
    : t('region.currency.totalStays', { code });
  return (
    <FormDialog
      title={t('region.currency.title')}
      // Save waits until the leader can see what it does to the total.
      form={{ ...form, isPending: form.isPending || isFetching }}
      confirmAction={{
        label: t('common.save'),
        sendRequest: () => putChange('currency', { code }),
      }}
    >
      <SelectRow
        label={t('region.currency.title')}
        options={listCurrencies(options.language).map(currency => ({
          value: currency.code,
          label: `${currency.code} · ${currency.name}`,
        }))}
        {...form.getFieldProps('code')}
      />
      {error ? (
        <ErrorBanner error={error} />
      ) : (
        <NoticeBanner tone={totalChange ? 'warning' : 'success'}>
          {isFetching ? t('region.currency.checkingTotal') : outcome}
        </NoticeBanner>
      )}
    </FormDialog>
  );
}
