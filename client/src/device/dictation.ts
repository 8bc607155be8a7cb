import type { Language } from '@aplomb/domain/text/localized';
import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Media } from '@/offline/record';
import { recogniserRecords, transcribe } from './speech';

export const voiceQuality: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
};

/** The recogniser's uncompressed sound reaches 19 MB by then, and a file may hold 25. */
export const LONGEST_DICTATION_SEC = 600;
const LAST_WORDS_MS = 3000;

export interface Take {
  media: Media | null;
  text: string;
  durationSec: number;
}

const secondsSince = (start: number): number => Math.round((Date.now() - start) / 1000);

async function record(recorder: AudioRecorder): Promise<() => Promise<Omit<Take, 'text'>>> {
  await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
  await recorder.prepareToRecordAsync();
  recorder.record();
  const start = Date.now();
  return async () => {
    await recorder.stop();
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
    const type = Platform.OS === 'web' ? 'audio/webm' : 'audio/mp4';
    return {
      media: recorder.uri ? { uri: recorder.uri, type } : null,
      durationSec: secondsSince(start),
    };
  };
}

/**
 * Starts listening, and gives the function that stops. With no `language`, nothing is transcribed.
 * If a phone's recogniser gives up halfway, the recorder takes over and there are two takes.
 */
export async function startDictation(
  recorder: AudioRecorder,
  language: Language | null,
  onWords: (words: string) => void,
): Promise<() => Promise<Take[]>> {
  let text = '';
  const speech = language && (await transcribe(language, (words) => onWords((text = words))));

  if (!speech || !recogniserRecords) {
    const stopRecording = await record(recorder);
    return async () => {
      speech?.stop();
      const sound = await stopRecording();
      await Promise.race([
        speech?.ended,
        new Promise((resolve) => setTimeout(resolve, LAST_WORDS_MS)),
      ]);
      return [{ ...sound, text }];
    };
  }

  const start = Date.now();
  let stopping = false;
  const recognised = speech.ended.then(async ({ uri }) => {
    const take: Take = {
      text,
      media: uri ? { uri, type: 'audio/wav' } : null,
      durationSec: secondsSince(start),
    };
    return { take, stopRecording: stopping ? null : await record(recorder).catch(() => null) };
  });
  return async () => {
    stopping = true;
    speech.stop();
    const { take, stopRecording } = await recognised;
    if (!stopRecording) return [take];
    const rest = { ...(await stopRecording()), text: '' };
    return take.text || take.durationSec > 1 ? [take, rest] : [rest];
  };
}
