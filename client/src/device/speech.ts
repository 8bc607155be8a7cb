import type { Language } from '@aplomb/domain/text/localized';
import { onlineManager } from '@tanstack/react-query';
import { ExpoSpeechRecognitionModule as Speech } from 'expo-speech-recognition';
import { Platform } from 'react-native';

const locales: Record<Language, string> = { en: 'en-GB', fr: 'fr-FR' };

/** A phone's recogniser takes the microphone for itself, and so must keep the sound too. */
export const recogniserRecords: boolean = Platform.OS !== 'web';

export function canTranscribe(): boolean {
  return Speech.isRecognitionAvailable() && (!recogniserRecords || Speech.supportsRecording());
}

export interface Transcription {
  words(): string;
  stop(): void;
  /** It may also end by itself: on a phone call, a long silence or a lost signal. */
  ended: Promise<{ uri: string | null }>;
}

/** Returns null where the device cannot or may not transcribe just now. */
export async function transcribe(
  language: Language,
  onWords: (words: string) => void,
): Promise<Transcription | null> {
  const offline = !onlineManager.isOnline();
  if (!canTranscribe() || (offline && !Speech.supportsOnDeviceRecognition())) return null;
  if (recogniserRecords && !(await Speech.requestPermissionsAsync()).granted) return null;

  let settled = '';
  let words = '';
  let uri: string | null = null;
  const ended = new Promise<{ uri: string | null }>((resolve) => {
    const subscriptions = [
      Speech.addListener('result', ({ results, isFinal }) => {
        words = `${settled} ${results[0]?.transcript.trim() ?? ''}`.trim();
        if (isFinal) settled = words;
        onWords(words);
      }),
      Speech.addListener('audioend', (event) => void (uri = event.uri)),
      Speech.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        resolve({ uri });
      }),
    ];
  });
  Speech.start({
    lang: locales[language],
    continuous: true,
    interimResults: true,
    addsPunctuation: true,
    requiresOnDeviceRecognition: offline,
    recordingOptions: { persist: true, outputSampleRate: 16_000, outputEncoding: 'pcmFormatInt16' },
  });
  return { words: () => words, stop: () => Speech.stop(), ended };
}
