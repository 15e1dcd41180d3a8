import axios, { type AxiosInstance, type Method } from 'axios';
import { z } from 'zod';

import {
  EXPECTED_VISIT_HEADER,
  uploadReceiptSchema,
} from '@shelftally/data/crew/uploadApi';
import {
  CrewError,
  type CrewFailure,
} from '@shelftally/data/pairing/CrewError';
import {
  pairingGrantSchema,
  visitSetupSchema,
  visitStatusSchema,
} from '@shelftally/data/pairing/pairingApi';

import type { CombinerAddress, CrewClient } from '../CrewClient';
import { REQUEST_TIMEOUT_MS } from './requestTimeout';
import { sendLocalRequest } from './sendLocalRequest';

type FailuresByStatus = Partial<Record<number, CrewFailure>>;

const PAIRING_FAILURES: FailuresByStatus = {
  401: 'wrongPin',
  409: 'nameTaken',
  429: 'rateLimited',
};
const SESSION_FAILURES: FailuresByStatus = {
  401: 'removed',
  409: 'otherVisit',
};

const emptyObjectSchema = z.object({});
// z.array would visit every row.
const rowsSchema = z.custom<unknown[]>(Array.isArray);

interface Connection {
  address: CombinerAddress;
  failuresByStatus: FailuresByStatus;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export function createHttpCrewClient(
  httpClient: AxiosInstance = axios.create(),
): CrewClient {
  async function sendRequest<Result>(
    { address, failuresByStatus, headers, signal }: Connection,
    [method, path, data]: [method: Method, path: string, json?: string],
    responseSchema: z.ZodType<Result>,
  ): Promise<Result> {
    const response = await sendLocalRequest(httpClient, {
      method,
      url: `http://${address.host}:${address.port}/crew/${path}`,
      // axios omits a null header.
      headers: { ...headers, 'Content-Type': data ? 'application/json' : null },
      data,
      signal,
      timeoutMs: REQUEST_TIMEOUT_MS,
    });
    if (!response) throw new CrewError('unreachable');
    const result = responseSchema.safeParse(response.data);
    if (response.status === 200 && result.success) return result.data;
    throw new CrewError(
      failuresByStatus[response.status] ?? 'unexpectedResponse',
    );
  }

  return {
    pairDevice: (address, request, signal) =>
      sendRequest(
        { address, failuresByStatus: PAIRING_FAILURES, signal },
        ['POST', 'pairing', JSON.stringify(request)],
        pairingGrantSchema,
      ),

    createSession(address, { visitId, credential }) {
      const connection = {
        address,
        failuresByStatus: SESSION_FAILURES,
        headers: {
          Authorization: `Bearer ${credential}`,
          [EXPECTED_VISIT_HEADER]: visitId,
        },
      };
      return {
        sendStatus: status =>
          sendRequest(
            connection,
            ['POST', 'status', JSON.stringify(status)],
            visitStatusSchema,
          ),
        fetchSetup: () =>
          sendRequest(connection, ['GET', 'setup'], visitSetupSchema),
        fetchMasterPage: (version, pageIndex) =>
          sendRequest(
            connection,
            ['GET', `master/${version}/${pageIndex}`],
            rowsSchema,
          ),
        sendInventory: (inventoryId, json) =>
          sendRequest(
            connection,
            ['PUT', `inventories/${inventoryId}`, json],
            uploadReceiptSchema,
          ),
        sendAddedItems: (inventoryId, upload) =>
          sendRequest(
            connection,
            [
              'PUT',
              `inventories/${inventoryId}/added-items`,
              JSON.stringify(upload),
            ],
            emptyObjectSchema,
          ),
        unpairDevice: () =>
          sendRequest(connection, ['DELETE', 'pairing'], emptyObjectSchema),
      };
    },
  };
}
