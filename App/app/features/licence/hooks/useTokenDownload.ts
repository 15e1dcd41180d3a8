import { useRef, useState } from 'react';

import { useAppDispatch } from '@app/redux/hooks';

import { type DownloadOutcome, downloadToken } from '../thunks';

const OFFLINE_MESSAGE = 'Connect to the internet to download the token';

const OUTCOME_ERRORS: Record<DownloadOutcome, string | null> = {
  granted: null,
  offline: OFFLINE_MESSAGE,
  timedOut: OFFLINE_MESSAGE,
  invalidEmail: 'Enter the full e-mail address of the purchase',
  noPurchase: 'No purchase found for this e-mail',
  boundToOtherDevice: 'Token is bound to another device',
  failed: 'Could not download the token. Try again later.',
};

interface TokenDownload {
  email: string;
  error: string | null;
  isDownloading: boolean;
  changeEmail: (email: string) => void;
  startDownload: (email: string) => Promise<void>;
}

/** Holds the e-mail in component state only, so that it is never stored. */
export function useTokenDownload(): TokenDownload {
  const dispatch = useAppDispatch();
  const [email, setEmail] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isDownloading, setIsDownloading] = useState(false);
  // A repeated Enter can precede the render that disables the field.
  const hasPendingRequest = useRef(false);

  function changeEmail(text: string): void {
    setEmail(text);
    setError(null);
  }

  async function startDownload(text: string): Promise<void> {
    if (hasPendingRequest.current) return;
    hasPendingRequest.current = true;
    setIsDownloading(true);
    setError(null);
    const outcome = await dispatch(downloadToken(text)).catch(
      (): DownloadOutcome => 'failed',
    );
    hasPendingRequest.current = false;
    setIsDownloading(false);
    setError(OUTCOME_ERRORS[outcome]);
  }

  return { email, error, isDownloading, changeEmail, startDownload };
}
