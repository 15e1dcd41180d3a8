import { createContext, useContext } from 'react';

import { hasPairingText } from '@shelftally/data/pairing/pairingCode';

/** Receives each line that holds all or part of a pairing code. */
export const PairingCodeContext = createContext<(text: string) => void>(
  () => {},
);

/**
 * A pairing code holds a PIN, so every input passes its lines through the
 * returned function first. It returns true when it has consumed the line.
 */
export function usePairingCodeFilter(): (text: string) => boolean {
  const handlePairingText = useContext(PairingCodeContext);
  return text => {
    if (!hasPairingText(text)) return false;
    handlePairingText(text);
    return true;
  };
}
