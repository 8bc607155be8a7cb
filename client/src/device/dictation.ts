import type { Language } from '@aplomb/domain/text/localized';
import type { Media } from '@/offline/record';
import { newId } from './ids';
import type { Recording } from './recorder';
import { recogniserRecords, transcribe, type Transcription } from './speech';

/** The recogniser's uncompressed sound reaches 19 MB by then, and a file may hold 25. */
export const LONGEST_DICTATION_SEC = 600;
const LAST_WORDS_MS = 3000;

/** What becomes one entry of the report. */
export interface Take {
  id: string;
  media: Media | null;
  text: string;
  durationSec: number;
}

export interface Listening {
  /** What would be left if the app died now. */
  soFar(): Take[];
  stop(): Promise<Take[]>;
}

type StartRecording = () => Promise<Recording>;

function beginTake(speech: Transcription | null): (media: Media | null) => Take {
  const [id, start] = [newId(), Date.now()];
  return (media) => ({
    id,
    media,
    text: speech?.words() ?? '',
    durationSec: Math.round((Date.now() - start) / 1000),
  });
}

async function withRecorder(
  startRecording: StartRecording,
  speech: Transcription | null,
): Promise<Listening> {
  const recording = await startRecording().catch((error: unknown) => {
    speech?.stop();
    throw error;
  });
  const takeOf = beginTake(speech);
  return {
    soFar: () => [takeOf(recording.soFar())],
    stop: async () => {
      speech?.stop();
      const take = takeOf(await recording.stop());
      if (!speech) return [take];
      await Promise.race([speech.ended, new Promise((go) => setTimeout(go, LAST_WORDS_MS))]);
      return [{ ...take, text: speech.words() }];
    },
  };
}

/** If a phone's recogniser gives up halfway, the recorder takes over and there are two takes. */
function withRecogniser(startRecording: StartRecording, speech: Transcription): Listening {
  const takeOf = beginTake(speech);
  let stopping = false;
  let heard: Take[] | undefined;
  let relief: Listening | undefined;

  const ended = speech.ended.then(async ({ uri }) => {
    const take = takeOf(uri ? { uri, type: 'audio/wav' } : null);
    if (!stopping) relief = await withRecorder(startRecording, null).catch(() => undefined);
    heard = relief && !take.text && take.durationSec <= 1 ? [] : [take];
    return heard;
  });
  return {
    soFar: () => [...(heard ?? [takeOf(null)]), ...(relief?.soFar() ?? [])],
    stop: async () => {
      stopping = true;
      speech.stop();
      const rest = relief ? relief.stop() : ended.then(() => relief?.stop() ?? []);
      return [...(await ended), ...(await rest)];
    },
  };
}

/** With no `language`, nothing is transcribed. */
export async function startDictation(
  startRecording: StartRecording,
  language: Language | null,
  onWords: (words: string) => void,
): Promise<Listening> {
  const speech = language && (await transcribe(language, onWords));
  return speech && recogniserRecords
    ? withRecogniser(startRecording, speech)
    : withRecorder(startRecording, speech);
}
