import axios, { type AxiosInstance, type AxiosResponse } from 'axios';

import {
  EXPECTED_VISIT_HEADER,
  uploadReceiptSchema,
  visitInfoSchema,
} from '@shelftally/data/crew/uploadApi';

import type { InventoryUploader, UploadResult } from '../InventoryUploader';
import { REQUEST_TIMEOUT_MS } from './requestTimeout';
import { sendLocalRequest } from './sendLocalRequest';

// Part of REQUEST_TIMEOUT_MS: a receiver without the route may never answer it.
const VISIT_TIMEOUT_MS = 3000;

export function createHttpInventoryUploader(
  httpClient: AxiosInstance = axios.create(),
): InventoryUploader {
  return {
    async uploadInventory(request) {
      const { host, port, json, expectedVisitId, signal } = request;
      const startTime = Date.now();
      const visitId = getVisitId(
        await sendLocalRequest(httpClient, {
          url: `http://${host}:${port}/visit`,
          signal,
          timeoutMs: VISIT_TIMEOUT_MS,
        }),
      );
      const elapsedMs = Math.min(Date.now() - startTime, VISIT_TIMEOUT_MS);
      if (visitId && expectedVisitId && visitId !== expectedVisitId) {
        return { status: 'otherVisit', visitId };
      }
      if (visitId) await request.onVisit(visitId);

      const response = await sendLocalRequest(httpClient, {
        method: 'POST',
        url: `http://${host}:${port}/`,
        headers: {
          'Content-Type': 'application/json',
          // The combiner checks this too, in case `/visit` timed out, and relies on
          // `exportedAt` only with it. axios omits an undefined header.
          [EXPECTED_VISIT_HEADER]: expectedVisitId ?? visitId,
        },
        data: json,
        signal,
        timeoutMs: REQUEST_TIMEOUT_MS - elapsedMs,
        onProgress: request.onProgress,
      });
      if (visitId && response?.status === 401) {
        return { status: 'pairingRequired' };
      }
      if (response) return getUploadResult(response);
      return { status: signal.aborted ? 'cancelled' : 'unreachable' };
    },
  };
}

function getVisitId(response: AxiosResponse | null): string | undefined {
  return visitInfoSchema.safeParse(response?.data).data?.visitId;
}

function getUploadResult(response: AxiosResponse): UploadResult {
  const { status: statusCode, data } = response;
  if (statusCode >= 200 && statusCode < 300) {
    return {
      status: 'delivered',
      receipt: uploadReceiptSchema.safeParse(data).data ?? null,
    };
  }
  const visitId = getVisitId(response);
  return statusCode === 409 && visitId
    ? { status: 'otherVisit', visitId }
    : { status: 'httpError', statusCode };
}
