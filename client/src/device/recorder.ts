import {
  type RecordingOptions,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { Media } from '@/offline/record';

export interface Recording {
  /** The sound until now, where it can be played before the recording ends. */
  soFar(): Media | null;
  stop(): Promise<Media | null>;
}

/** Android's bare AAC plays wherever it is cut. An MP4 has its index written only at the end. */
const streams = Platform.OS === 'android';

const voice: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  android: { extension: '.aac', outputFormat: 'aac_adts', audioEncoder: 'aac' },
};

/** Gives the function that starts a recording. */
export function useRecorder(): () => Promise<Recording> {
  const recorder = useAudioRecorder(voice);
  const file = (): Media | null =>
    recorder.uri ? { uri: recorder.uri, type: streams ? 'audio/aac' : 'audio/mp4' } : null;

  return async () => {
    await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
    await recorder.prepareToRecordAsync();
    recorder.record();
    return {
      soFar: () => (streams ? file() : null),
      stop: async () => {
        // Read first: leaving the screen releases the recorder while it is stopping.
        const sound = file();
        await recorder.stop();
        await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
        return sound;
      },
    };
  };
}
