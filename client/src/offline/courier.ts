import { problems } from '@aplomb/domain/api/problem';
import { fieldEndpoints } from '@aplomb/domain/field/endpoints';
import { fieldProblems } from '@aplomb/domain/field/problems';
import { fileEndpoints } from '@aplomb/domain/files/endpoints';
import { describeFailure } from '@/api/failure';
import { call, upload } from '@/api/http';
import { useSessionState } from '@/context/session';
import { keptFilePart } from '@/device/keptFiles';
import type { Courier } from './sender';

/** A slow upload may take as long as it needs. One that moves no bytes for this long is dead. */
const STALL_MS = 30_000;

export function courierFor(userId: string): Courier {
  const checkSignedIn = (): void => {
    const { session, expired } = useSessionState.getState();
    if (expired || session?.user.id !== userId) throw problems.signedOut();
  };

  // Answers are parsed because a captive portal says 200 to anything.
  return {
    upload: async ({ name, type }, onProgress) => {
      checkSignedIn();
      const part = await keptFilePart(name, type);
      if (!part) throw fieldProblems.fileGone();
      const link = new AbortController();
      let watchdog = setTimeout(() => link.abort(), STALL_MS);
      const answer = await upload(fileEndpoints.upload, {}, part, {
        headers: { 'Idempotency-Key': name },
        signal: link.signal,
        onUploadProgress: ({ progress = 0 }) => {
          clearTimeout(watchdog);
          watchdog = setTimeout(() => link.abort(), STALL_MS);
          onProgress(progress);
        },
      }).finally(() => clearTimeout(watchdog));
      return fileEndpoints.upload.output.parse(answer).fileKey;
    },
    deliver: async ({ id, authorId, at, heldVersion, fileKey, action }) => {
      checkSignedIn();
      const logged = { id, authorId, at, heldVersion, fileKey, action };
      const answer = await call(fieldEndpoints.act, logged, { headers: { 'Idempotency-Key': id } });
      fieldEndpoints.act.output.parse(answer);
    },
    describe: (error) => {
      const failure = describeFailure(error);
      const stoppedByProxy = failure.status === 413 && failure.code === 'unreachable';
      return stoppedByProxy ? describeFailure(fieldProblems.tooLargeForProxy()) : failure;
    },
  };
}
