import axios, { type AxiosInstance } from 'axios';

import type { InventoryUploader } from '../InventoryUploader';
import { startRequestTimeout } from './requestTimeout';

export function createHttpInventoryUploader(
  httpClient: AxiosInstance = axios.create(),
): InventoryUploader {
  return {
    async uploadInventory({ host, port, json, signal, onProgress }) {
      if (signal.aborted) return { status: 'cancelled' };
      const controller = new AbortController();
      const abortRequest = (): void => controller.abort();
      signal.addEventListener('abort', abortRequest);
      const timeout = startRequestTimeout(controller);

      try {
        const response = await httpClient.post(
          `http://${host}:${port}/`,
          json,
          {
            headers: { 'Content-Type': 'application/json' },
            // The default transform parses a string body, only to validate it.
            transformRequest: [],
            validateStatus: null,
            // React Native's XMLHttpRequest stores and sends cookies by default.
            withCredentials: false,
            signal: controller.signal,
            onUploadProgress: ({ progress = 0 }) => {
              timeout.restart();
              onProgress(progress);
            },
          },
        );
        return response.status >= 200 && response.status < 300
          ? { status: 'delivered' }
          : { status: 'httpError', statusCode: response.status };
      } catch {
        return { status: signal.aborted ? 'cancelled' : 'unreachable' };
      } finally {
        timeout.clear();
        signal.removeEventListener('abort', abortRequest);
      }
    },
  };
}
