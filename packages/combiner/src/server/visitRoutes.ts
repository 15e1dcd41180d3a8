import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import {
  createVisitDirectory,
  findVisitDirectory,
  listVisits,
  visitNameSchema,
  type VisitRow,
} from '../visit/visitDirectories';
import type { VisitHost } from './VisitHost';

export const VISITS_PATH = '/api/visits';

export interface VisitList {
  parentDirectory: string;
  visits: VisitRow[];
}

const newVisitSchema = z.object({
  name: visitNameSchema,
  /** An earlier visit of the same store, or empty. */
  previousName: z.string().default(''),
});

const openVisitSchema = z.object({ name: z.string() });

export interface VisitHostChanges {
  'visits/new': z.input<typeof newVisitSchema>;
  'visits/open': z.input<typeof openVisitSchema>;
}

export function addVisitRoutes(server: FastifyInstance, host: VisitHost): void {
  const { parentDirectory } = host;

  server.get(VISITS_PATH, async (): Promise<VisitList> => ({
    parentDirectory,
    visits: await listVisits(parentDirectory),
  }));

  server.put(`${VISITS_PATH}/new`, async request => {
    const { name, previousName } = newVisitSchema.parse(request.body);
    const template = previousName
      ? await host.readTemplate(previousName)
      : undefined;
    await host.openVisit(
      await createVisitDirectory(parentDirectory, name),
      template,
    );
    return {};
  });

  server.put(`${VISITS_PATH}/open`, async request => {
    const { name } = openVisitSchema.parse(request.body);
    await host.openVisit(await findVisitDirectory(parentDirectory, name));
    return {};
  });
}
