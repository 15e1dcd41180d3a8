import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import { startRequestTimeout } from './requestTimeout';

interface LocalRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'url' | 'headers'
> {
  data?: string;
  signal?: AbortSignal;
  /** The longest time without upload progress. */
  timeoutMs: number;
  onProgress?: (progress: number) => void;
}

/** Resolves with a response of any status, or with null when there is none. */
export async function sendLocalRequest(
  httpClient: AxiosInstance,
  { signal, timeoutMs, onProgress, ...config }: LocalRequest,
): Promise<AxiosResponse<unknown> | null> {
  if (signal?.aborted) return null;
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  signal?.addEventListener('abort', abortRequest);
  const timeout = startRequestTimeout(controller, timeoutMs);

  try {
    return await httpClient.request({
      ...config,
      // The default transform parses a string body, only to validate it.
      transformRequest: [],
      validateStatus: null,
      // React Native's XMLHttpRequest stores and sends cookies by default.
      withCredentials: false,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        timeout.restart();
        onProgress?.(progress);
      },
    });
  } catch {
    return null;
  } finally {
    timeout.clear();
    signal?.removeEventListener('abort', abortRequest);
  }
}
