import { useCallback } from 'react';
import { useFocusEffect } from '@react-navigation/native';

import { useServices } from '@app/services/ServicesContext';

/** Keeps the display on while the calling screen is focused. */
export function useWakeLock(): void {
  const { wakeLock } = useServices();
  useFocusEffect(useCallback(() => wakeLock.acquireLock(), [wakeLock]));
}
