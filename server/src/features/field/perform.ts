import { problems } from '@aplomb/domain/api/problem';
import type { LoggedAction } from '@aplomb/domain/field/actions';
import type { Acting } from '../../db/tenant';
import { addPhoto, addSignature } from '../captures/capture';
import {
  captionPhoto,
  removePhoto,
  removeReportEntry,
  writeReportEntry,
} from '../captures/corrections';
import { endBreak, startBreak } from '../presence/breaks';
import { haltJob } from './halt';
import { moveFromField } from './lateMove';
import { performTradeWrite } from './tradeWrite';

function inputOf<Action extends { type: string }>({
  type,
  ...input
}: Action): Omit<Action, 'type'> {
  return input;
}

function fileOf({ fileKey }: LoggedAction): string {
  if (!fileKey) throw problems.fileMissing();
  return fileKey;
}

function acknowledgeConflict({ db, user, now }: Acting, id: string): Promise<unknown> {
  return db
    .updateTable('conflicts')
    .set({ acknowledgedAt: now })
    .where('id', '=', id)
    .where('technicianId', '=', user.id)
    .execute();
}

function dispatch(acting: Acting, logged: LoggedAction): Promise<unknown> {
  const { action, at } = logged;
  switch (action.type) {
    case 'move':
      return moveFromField(acting, action.interventionId, { ...action, at });
    case 'halt':
      return haltJob(acting, { ...action, at });
    case 'addPhoto':
      return addPhoto(acting, { ...inputOf(action), fileKey: fileOf(logged), takenAt: at });
    case 'captionPhoto':
      return captionPhoto(acting, { ...action, at });
    case 'removePhoto':
      return removePhoto(acting, { ...action, at });
    case 'addRecording': {
      const sound = { audioKey: fileOf(logged), durationSec: action.durationSec };
      return writeReportEntry(acting, { ...action, at }, sound);
    }
    case 'writeReport':
      return writeReportEntry(acting, { ...action, at });
    case 'removeReport':
      return removeReportEntry(acting, { ...action, at });
    case 'sign':
      return addSignature(acting, { ...inputOf(action), imageKey: fileOf(logged), signedAt: at });
    case 'trade':
      return performTradeWrite(acting, action.write, at);
    case 'startBreak':
      return startBreak(acting, { id: action.id, start: at });
    case 'endBreak':
      return endBreak(acting, { id: action.id, end: at });
    case 'acknowledgeConflict':
      return acknowledgeConflict(acting, action.id);
  }
}

export async function performAction(acting: Acting, logged: LoggedAction): Promise<{ id: string }> {
  // A browser's tabs share one cookie, so someone else may have signed in since this was logged.
  if (logged.authorId !== acting.user.id) throw problems.signedOut();
  await dispatch({ ...acting, heldVersion: logged.heldVersion }, logged);
  return { id: logged.id };
}
