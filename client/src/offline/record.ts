import { validate } from '@aplomb/domain/api/validation';
import { type FieldAction, loggedAction } from '@aplomb/domain/field/actions';
import type { Intervention } from '@aplomb/domain/interventions/intervention';
import { newId } from '@/device/ids';
import { releaseTemporary } from '@/device/keptFiles';
import { fieldKitOf } from './fieldKit';

const extensions = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'audio/aac': 'aac',
  'audio/mp4': 'm4a',
  'audio/wav': 'wav',
  'audio/webm': 'webm',
};

export interface Media {
  uri: string;
  type: keyof typeof extensions;
}

export interface Particulars {
  /** The job as the screen showed it. */
  job?: Pick<Intervention, 'number' | 'version'>;
  media?: Media;
  /** Saved at once, but sent only when the typing pauses. */
  typing?: boolean;
  /** A dictation that goes on, in a file that the recorder is still writing. */
  unfinished?: boolean;
}

const TYPING_PAUSE_MS = 2500;
let typingPause: ReturnType<typeof setTimeout> | undefined;

/** Resolves once the action is on disk. It never waits for the network. */
export async function recordAction(
  authorId: string,
  action: FieldAction,
  { job, media, typing, unfinished }: Particulars = {},
): Promise<void> {
  const { outbox, send } = fieldKitOf(authorId);
  const id = newId();
  const logged = validate(loggedAction, {
    id,
    authorId,
    action,
    at: new Date().toISOString(),
    heldVersion: job?.version,
  });
  const file = media && { name: `${id}.${extensions[media.type]}`, type: media.type };
  await outbox.add({ ...logged, file, unfinished, jobNumber: job?.number }, media?.uri);
  if (media && !unfinished) releaseTemporary(media.uri);

  clearTimeout(typingPause);
  if (typing) typingPause = setTimeout(send, TYPING_PAUSE_MS);
  else void send();
}
