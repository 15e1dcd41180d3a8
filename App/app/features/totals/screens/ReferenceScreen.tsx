import type { ReactElement } from 'react';

import { formatLocation } from '@shelftally/data/locations/locationKey';
import { compareSection } from '@shelftally/data/reconciliation/compareSections';
import type { ReferenceFigures } from '@shelftally/data/reconciliation/sectionReferences';
import { getPricedAmount } from '@shelftally/data/totals/totals';
import {
  parseTypedAmount,
  parseTypedQuantity,
} from '@shelftally/data/valuation/parseTypedFigure';

import { GroupHeader, RowGroup, ScreenLayout } from '@app/components';
import { useFigureFormat } from '@app/features/entry-editing/hooks/useFigureFormat';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import type { ScreenProps } from '@app/navigation/routes';
import { useAppDispatch, useFocusedSelector } from '@app/redux/hooks';

import { DifferenceRow } from '../components/DifferenceLine';
import { ReferenceField } from '../components/ReferenceField';
import { SectionTiles } from '../components/SectionTiles';
import { describeComparisons } from '../describeDifferences';
import { selectSectionDetails } from '../selectors';
import { commitReferenceFigures } from '../thunks';

export function ReferenceScreen({
  navigation,
  route: { params: location },
}: ScreenProps<'Reference'>): ReactElement {
  const localizer = useLocalizer();
  const { t, formatNumber, formatPrice } = localizer;
  const dispatch = useAppDispatch();
  const format = useFigureFormat();
  const { totals, figures } = useFocusedSelector(state =>
    selectSectionDetails(state, location),
  );
  const { referenceQuantity, referenceAmount } = figures;

  function saveFigures(changes: Partial<ReferenceFigures>): void {
    void dispatch(commitReferenceFigures(location, changes));
  }

  return (
    <ScreenLayout
      title={t('totals.reference.title')}
      onBack={navigation.goBack}
    >
      <NotSavedBanner />
      <GroupHeader
        title={t('totals.reference.ownCount', {
          location: formatLocation(location),
        })}
      />
      <SectionTiles totals={totals} />
      <RowGroup
        footer={
          getPricedAmount(totals) === null
            ? t('totals.reference.noPrices')
            : t('totals.reference.help')
        }
      >
        <ReferenceField
          figure="quantity"
          keyboardType={
            format.allowDecimalQuantities ? 'decimal-pad' : 'number-pad'
          }
          savedText={
            referenceQuantity === null ? '' : formatNumber(referenceQuantity)
          }
          parseText={text => parseTypedQuantity(text, format)}
          onCommit={value => saveFigures({ referenceQuantity: value })}
        />
        <ReferenceField
          figure="amount"
          keyboardType="decimal-pad"
          savedText={
            referenceAmount === null ? '' : formatPrice(referenceAmount)
          }
          parseText={text => parseTypedAmount(text, format)}
          onCommit={value => saveFigures({ referenceAmount: value })}
        />
        {describeComparisons(compareSection(totals, figures), localizer).map(
          description => (
            <DifferenceRow key={description.figure} description={description} />
          ),
        )}
      </RowGroup>
    </ScreenLayout>
  );
}
