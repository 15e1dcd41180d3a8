import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';

import { RowGroup, ValueRow } from '@app/components';
import { selectMembership } from '@app/features/pairing/selectors';
import { useLocalizer } from '@app/i18n/LocalizerContext';
import { useAppSelector } from '@app/redux/hooks';

import { JoinCrewGroup } from './JoinCrewGroup';

/** Opens PairDevice or, on a paired device, Crew. */
export function CrewGroup(): ReactElement {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const visitName = useAppSelector(state => selectMembership(state)?.visitName);
  return visitName === undefined ? (
    <JoinCrewGroup />
  ) : (
    <RowGroup>
      <ValueRow
        label={t('crew.membership.title')}
        value={visitName}
        onPress={() => navigation.navigate('Crew')}
      />
    </RowGroup>
  );
}
