import type { ReactElement } from 'react';

import { READ_FAULTS } from '@shelftally/data/scanner-test/diagnoseRead';

import { RowGroup, ValueRow } from '@app/components';
import { LegendRow } from '@app/features/settings/components/LegendRow';
import { selectSettings } from '@app/features/settings/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { describeReadFault } from '../describeReadFault';

const PAIRING_STEPS = ['setMode', 'pair', 'scan'] as const;

export function ScannerGuide(): ReactElement {
  const localizer = useLocalizer();
  const { t } = localizer;
  const settings = useAppSelector(selectSettings);
  return (
    <>
      <RowGroup
        header={t('scannerTest.pairing.header')}
        footer={t('scannerTest.pairing.footer')}
      >
        {PAIRING_STEPS.map((step, index) => (
          <LegendRow
            key={step}
            symbol={String(index + 1)}
            meaning={t(`scannerTest.pairing.steps.${step}`)}
          />
        ))}
      </RowGroup>
      <RowGroup header={t('scannerTest.faultsHeader')}>
        {READ_FAULTS.map(fault => {
          const { title, advice } = describeReadFault(
            fault,
            settings,
            localizer,
          );
          return <ValueRow key={fault} label={title} detail={advice} />;
        })}
      </RowGroup>
    </>
  );
}
