import { useRef, useState } from 'react';

import { useAppDispatch } from '@app/redux/hooks';

import { type DownloadStatus, downloadToken } from '../thunks';

const OFFLINE_MESSAGE = 'Connect to the internet to download the token';

const STATUS_ERRORS: Record<DownloadStatus, string | null> = {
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
  const hasPendingRequestRef = useRef(false);

  function changeEmail(text: string): void {
    setEmail(text);
    setError(null);
  }

  async function startDownload(text: string): Promise<void> {
    if (hasPendingRequestRef.current) return;
    hasPendingRequestRef.current = true;
    setIsDownloading(true);
    setError(null);
    const status = await dispatch(downloadToken(text)).catch(
      (): DownloadStatus => 'failed',
    );
    hasPendingRequestRef.current = false;
    setIsDownloading(false);
    setError(STATUS_ERRORS[status]);
  }

  return { email, error, isDownloading, changeEmail, startDownload };
}
