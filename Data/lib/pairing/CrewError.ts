import { z } from 'zod';

export const crewFailureSchema = z.enum([
  'unreachable',
  'otherVisit',
  'removed',
  'wrongPin',
  'rateLimited',
  'nameTaken',
  'unexpectedResponse',
  'permissionDenied',
  'notSaved',
]);
export type CrewFailure = z.infer<typeof crewFailureSchema>;

/** An expected failure of pairing, or of a paired device's request. */
export class CrewError extends Error {
  readonly failure: CrewFailure;

  constructor(failure: CrewFailure) {
    super(`Crew request failed: ${failure}`);
    this.failure = failure;
  }
}
