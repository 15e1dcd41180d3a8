import {
  type PropsWithChildren,
  type ReactElement,
  useCallback,
  useEffect,
} from 'react';
import { useNavigation } from '@react-navigation/native';

import { createMessage } from '@shelftally/data/i18n/message';
import {
  parsePairingCode,
  removePairingText,
} from '@shelftally/data/pairing/pairingCode';

import { PairingCodeContext } from '@app/components';
import { rejectInterruptedLine } from '@app/features/inventory/thunks';
import { announceNotice } from '@app/features/notices/thunks';
import { selectIsPaired } from '@app/features/pairing/selectors';
import { useAppDispatch, useAppSelector } from '@app/redux/hooks';

import { startAutoSync } from '../sync/startAutoSync';

/** Opens PairDevice for a pairing code scanned on any screen, and syncs while the device is paired. */
export function CrewProvider({ children }: PropsWithChildren): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isPaired = useAppSelector(selectIsPaired);

  useEffect(
    () => (isPaired ? dispatch(startAutoSync()) : undefined),
    [dispatch, isPaired],
  );

  const handlePairingText = useCallback(
    (text: string) => {
      const pairingCode = parsePairingCode(text);
      const otherKeys = removePairingText(text).trim();
      if (otherKeys !== '') {
        void dispatch(rejectInterruptedLine(otherKeys));
      } else if (pairingCode) {
        dispatch(announceNotice({ level: 'attention', messages: [] }));
      } else {
        dispatch(
          announceNotice({
            level: 'error',
            messages: [createMessage('crew.join.incompleteCode')],
          }),
        );
      }
      if (pairingCode) navigation.navigate('PairDevice', { pairingCode });
    },
    [dispatch, navigation],
  );
  return (
    <PairingCodeContext value={handlePairingText}>
      {children}
    </PairingCodeContext>
  );
}
