import type { ReactElement } from 'react';

import { READ_FAULTS } from '@shelftally/data/scanner-test/diagnoseRead';

import { RowGroup, ValueRow } from '@app/components';
import { LegendRow } from '@app/features/settings/components/LegendRow';
import { selectSettings } from '@app/features/settings/selectors';
import { useAppSelector } from '@app/redux/hooks';

import { describeReadFault } from '../describeReadFault';

const PAIRING_STEPS = [
  'Put the scanner in keyboard (HID) mode, with the setup barcode in its manual.',
  "Pair it in the phone's Bluetooth settings.",
  'Come back here and scan any product.',
];

export function ScannerGuide(): ReactElement {
  const settings = useAppSelector(selectSettings);
  return (
    <>
      <RowGroup
        header="Pairing"
        footer="If nothing arrives, the scanner may be asleep, in serial (SPP) mode or connected to another device."
      >
        {PAIRING_STEPS.map((step, index) => (
          <LegendRow key={step} symbol={String(index + 1)} meaning={step} />
        ))}
      </RowGroup>
      <RowGroup header="Usual causes of a bad read">
        {READ_FAULTS.map(fault => {
          const { title, advice } = describeReadFault(fault, settings);
          return <ValueRow key={fault} label={title} detail={advice} />;
        })}
      </RowGroup>
    </>
  );
}
