import { z } from 'zod';

import { createMessage } from '@shelftally/data/i18n/message';
import { InputError } from '@shelftally/data/InputError';
import { isSameName } from '@shelftally/data/locations/locationKey';
import { deviceNameSchema } from '@shelftally/data/pairing/pairingApi';
import { getSectionKey } from '@shelftally/data/plan/sectionKey';

import { createDecision } from '../combining/decisions';
import { createAnswer } from '../combining/questions';
import type { CountState } from '../storage/CountStore';
import { exclusionSchema, type Manifest } from '../storage/manifestFile';
import { getReview } from './review';

export const deviceChangeSchema = z.object({
  deviceId: z.string(),
  name: deviceNameSchema,
});

export const exclusionChangeSchema = exclusionSchema.extend({
  isExcluded: z.boolean(),
});

export const answerChangeSchema = z.object({
  questionIds: z.array(z.string()),
  isKept: z.boolean(),
});

export const decisionChangeSchema = z.object({
  conflictId: z.string(),
  keptSideIds: z.array(z.string()).min(1),
});

export const failedSaveChangeSchema = z.object({ deviceId: z.string() });

/** Accepts a device, or renames an accepted one. */
export function nameDevice(
  { manifest, counts }: CountState,
  { deviceId, name }: z.infer<typeof deviceChangeSchema>,
): Manifest {
  if (!counts.some(count => count.deviceId === deviceId)) {
    throw new InputError(createMessage('combinerDevices.changes.unknownPhone'));
  }
  const others = manifest.devices.filter(other => other.deviceId !== deviceId);
  if (others.some(other => isSameName(other.name, name))) {
    throw new InputError(
      createMessage('combinerDevices.changes.nameTaken', { name }),
    );
  }
  return { ...manifest, devices: [...others, { deviceId, name }] };
}

export function setExclusion(
  { manifest }: CountState,
  { kind, id, isExcluded }: z.infer<typeof exclusionChangeSchema>,
): Manifest {
  const others = manifest.exclusions.filter(
    other => other.kind !== kind || other.id !== id,
  );
  return {
    ...manifest,
    exclusions: isExcluded ? [...others, { kind, id }] : others,
  };
}

export function answerQuestions(
  state: CountState,
  { questionIds, isKept }: z.infer<typeof answerChangeSchema>,
): Manifest {
  const questions = getReview(state).count.questions.filter(({ id }) =>
    questionIds.includes(id),
  );
  if (questions.length < questionIds.length) {
    throw new InputError(
      createMessage('combinerDevices.changes.questionChanged'),
    );
  }
  const answers = [
    ...state.manifest.answers.filter(
      ({ questionId }) => !questionIds.includes(questionId),
    ),
    ...questions.map(question => createAnswer(question, isKept)),
  ];
  return { ...state.manifest, answers };
}

export function decideConflict(
  state: CountState,
  { conflictId, keptSideIds }: z.infer<typeof decisionChangeSchema>,
): Manifest {
  const { conflicts } = getReview(state).count;
  const conflict = conflicts.find(({ id }) => id === conflictId);
  const sideIds = new Set(conflict?.sides.map(side => side.id));
  if (!conflict || !keptSideIds.every(sideId => sideIds.has(sideId))) {
    throw new InputError(
      createMessage('combinerDevices.changes.sectionChanged'),
    );
  }
  const decisions = [
    ...state.manifest.decisions.filter(
      decision => getSectionKey(decision) !== getSectionKey(conflict),
    ),
    createDecision(conflict, keptSideIds),
  ];
  return { ...state.manifest, decisions };
}

export function dismissFailedSave(
  { manifest }: CountState,
  { deviceId }: z.infer<typeof failedSaveChangeSchema>,
): Manifest {
  const failedSaves = manifest.failedSaves.filter(
    other => other.deviceId !== deviceId,
  );
  return { ...manifest, failedSaves };
}
