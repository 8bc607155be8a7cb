import { z } from 'zod';
import { id, instant, requiredText } from '../api/fields';
import {
  newPhoto,
  newSignature,
  photoCaption,
  recordingSeconds,
  reportText,
} from '../interventions/captures';
import { byJob } from '../interventions/endpoints';
import { status, statusMove } from '../interventions/intervention';
import { type TradeWrite, tradeWrites } from '../trades/writes';

const capture = byJob.extend({ id });

const fieldStatus = status.extract(['en_route', 'in_progress', 'completed', 'postponed']);
const fieldMove = statusMove
  .pick({ postponeReason: true, outcome: true })
  .extend({ status: fieldStatus });
export type FieldMove = z.infer<typeof fieldMove>;

export const reasonGiven = z.object({ reason: requiredText(500) });

const tradeWrite = z.union(
  Object.entries(tradeWrites).map(([kind, { input }]) =>
    z.object({ kind: z.literal(kind), input }),
  ),
) as z.ZodType as z.ZodType<TradeWrite, TradeWrite>;

/** All that a technician can do with no signal. */
const fieldAction = z.discriminatedUnion('type', [
  byJob.extend({ type: z.literal('move'), ...fieldMove.shape }),
  byJob.extend({ type: z.literal('halt'), ...reasonGiven.shape }),
  capture.extend({
    type: z.literal('addPhoto'),
    ...newPhoto.pick({ kind: true, lat: true, lng: true }).shape,
  }),
  capture.extend({ type: z.literal('captionPhoto'), caption: photoCaption }),
  capture.extend({ type: z.literal('removePhoto') }),
  capture.extend({
    type: z.literal('addRecording'),
    text: reportText,
    durationSec: recordingSeconds,
  }),
  capture.extend({ type: z.literal('writeReport'), text: reportText }),
  capture.extend({ type: z.literal('removeReport') }),
  capture.extend({ type: z.literal('sign'), signerName: newSignature.shape.signerName }),
  z.object({ type: z.literal('trade'), write: tradeWrite }),
  z.object({ type: z.literal('startBreak'), id }),
  z.object({ type: z.literal('endBreak'), id }),
  z.object({ type: z.literal('acknowledgeConflict'), id }),
]);
export type FieldAction = z.infer<typeof fieldAction>;

/** An action as the phone logged it: by whom, when, and on which version of the job. */
export const loggedAction = z.object({
  id,
  authorId: id,
  at: instant,
  heldVersion: z.int32().min(1).optional(),
  /** The photo, recording or signature, once it is uploaded. */
  fileKey: id.optional(),
  action: fieldAction,
});
export type LoggedAction = z.infer<typeof loggedAction>;

export function jobIdOf(action: FieldAction): string | undefined {
  if (action.type === 'trade') return action.write.input.interventionId;
  return 'interventionId' in action ? action.interventionId : undefined;
}
