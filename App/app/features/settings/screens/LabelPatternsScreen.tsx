import type { ReactElement } from 'react';

import { NoticeBanner, RowGroup, ScreenLayout } from '@app/components';
import { NotSavedBanner } from '@app/features/notices/components/NotSavedBanner';
import type { ScreenProps } from '@app/navigation/routes';

import { CustomPatternForm } from '../components/CustomPatternForm';
import { LegendRow } from '../components/LegendRow';
import { PresetList } from '../components/PresetList';

export function LabelPatternsScreen({
  navigation,
}: ScreenProps<'LabelPatterns'>): ReactElement {
  return (
    <ScreenLayout title="Scale labels" onBack={navigation.goBack}>
      <NotSavedBanner />
      <NoticeBanner
        level="info"
        title="Choose the store's label patterns"
        message="Without one, a scale label is an unknown item. With one, it finds the master item that has its code with zeros for the price or weight."
      />
      <PresetList />
      <CustomPatternForm />
      <RowGroup header="Legend">
        <LegendRow symbol="2" meaning="A digit that every label has here" />
        <LegendRow symbol="I" meaning="Item number" />
        <LegendRow symbol="P" meaning="Price in cents: 0749 is 7.49" />
        <LegendRow symbol="W" meaning="Weight in thousandths: 01250 is 1.25" />
        <LegendRow symbol="X" meaning="Ignored" />
        <LegendRow symbol="C" meaning="Check digit, always last" />
      </RowGroup>
    </ScreenLayout>
  );
}
