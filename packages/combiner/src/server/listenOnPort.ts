import type { FastifyInstance } from 'fastify';

import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';

import { hasErrorCode } from '../errors';

/** Returns the port in use. `optionName` is the command's option that sets it. */
export async function listenOnPort(
  server: FastifyInstance,
  address: { host: string; port: number },
  optionName: string,
): Promise<number> {
  try {
    await server.listen(address);
  } catch (error) {
    await server.close();
    if (!hasErrorCode(error, 'EADDRINUSE')) throw error;
    throw new InputError(
      createMessage('combinerPage.errors.portInUse', {
        port: address.port,
        optionName,
      }),
    );
  }
  const [boundAddress] = server.addresses();
  return typeof boundAddress === 'object' ? boundAddress.port : address.port;
}
