import { useRef, useState } from 'react';

import { getErrorLog } from '@app/logger/errorLog';
import { useAppDispatch } from '@app/redux/hooks';
import { useServices } from '@app/services/ServicesContext';

import { type DownloadStatus, downloadToken } from '../thunks';

type DownloadError = Exclude<DownloadStatus, 'granted'>;

interface TokenDownload {
  email: string;
  error: DownloadError | null;
  isDownloading: boolean;
  changeEmail: (email: string) => void;
  startDownload: (email: string) => Promise<void>;
}

/** Holds the e-mail in component state only, so that it is never stored. */
export function useTokenDownload(): TokenDownload {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [email, setEmail] = useState('');
  const [error, setError] = useState<DownloadError | null>(null);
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
      (downloadError): DownloadStatus => {
        getErrorLog(services).logError('download token', downloadError);
        return 'failed';
      },
    );
    hasPendingRequestRef.current = false;
    setIsDownloading(false);
    setError(status === 'granted' ? null : status);
  }

  return { email, error, isDownloading, changeEmail, startDownload };
}
