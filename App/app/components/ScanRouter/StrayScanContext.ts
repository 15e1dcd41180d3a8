import { createContext } from 'react';

/** Rejects a scan that its screen has no use for. */
export const StrayScanContext = createContext<(text: string) => void>(() => {});
