import type { ReactElement } from 'react';

import { formatPrice } from '@shelftally/data/format/numbers';
import { compareSection } from '@shelftally/data/reconciliation/compareSections';
import {
  parseReferenceAmount,
  parseReferenceQuantity,
} from '@shelftally/data/reconciliation/parseReferenceFigure';
import type { ReferenceFigures } from '@shelftally/data/reconciliation/sectionReferences';
import { getPricedAmount, type Totals } from '@shelftally/data/totals/totals';

import { RowGroup } from '@app/components';

import { describeComparisons } from '../describeDifferences';
import { DifferenceRow } from './DifferenceLine';
import { ReferenceField } from './ReferenceField';

interface Props {
  totals: Totals;
  figures: ReferenceFigures;
  onChange: (changes: Partial<ReferenceFigures>) => void;
}

export function ReferenceGroup({
  totals,
  figures,
  onChange,
}: Props): ReactElement {
  const { referenceQuantity, referenceAmount } = figures;
  return (
    <RowGroup
      header="Outside company's count"
      footer={
        getPricedAmount(totals) === null
          ? 'The amount is compared once the item master has prices for this section.'
          : undefined
      }
    >
      <ReferenceField
        label="Outside quantity"
        keyboardType="number-pad"
        savedText={String(referenceQuantity ?? '')}
        parseText={parseReferenceQuantity}
        onCommit={value => onChange({ referenceQuantity: value })}
      />
      <ReferenceField
        label="Outside amount"
        keyboardType="decimal-pad"
        savedText={referenceAmount === null ? '' : formatPrice(referenceAmount)}
        parseText={parseReferenceAmount}
        onCommit={value => onChange({ referenceAmount: value })}
      />
      {describeComparisons(compareSection(totals, figures)).map(description => (
        <DifferenceRow key={description.label} description={description} />
      ))}
    </RowGroup>
  );
}
