import axios, { type AxiosResponse } from 'axios';
import { z } from 'zod';

import type { LicenceClient, TokenResult } from '../LicenceClient';
import { startRequestTimeout } from './requestTimeout';

const tokenResponseSchema = z.object({ token: z.string().min(1) });

function parseTokenResponse({
  status,
  data,
}: AxiosResponse<unknown>): TokenResult {
  if (status === 404) return { status: 'noPurchase' };
  if (status === 409) return { status: 'boundToOtherDevice' };
  const body = tokenResponseSchema.safeParse(data);
  return status === 200 && body.success
    ? { status: 'granted', token: body.data.token }
    : {
        status: 'failed',
        cause: status >= 500 ? 'Server error' : 'Unexpected response',
      };
}

export function createHttpLicenceClient(serverUrl: string): LicenceClient {
  const httpClient = axios.create({
    baseURL: serverUrl,
    validateStatus: null,
    // React Native's XMLHttpRequest stores and sends cookies by default.
    withCredentials: false,
  });

  return {
    async requestToken(email, deviceId) {
      const controller = new AbortController();
      const timeout = startRequestTimeout(controller);
      try {
        return parseTokenResponse(
          await httpClient.post(
            '/unlock/token',
            { email, deviceId },
            { signal: controller.signal },
          ),
        );
      } catch (error) {
        // A Wi-Fi without internet counts as connected, and fails the name lookup.
        // React Native reports that like any other network error.
        // The error object holds the e-mail, so only its text is returned.
        return { status: 'offline', cause: String(error) };
      } finally {
        timeout.clear();
      }
    },
  };
}
