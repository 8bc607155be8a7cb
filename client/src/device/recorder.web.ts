import type { Media } from '@/offline/record';
import type { Recording } from './recorder';

const SLICE_MS = 500;

// Not expo-audio, whose recorder gives nothing of the sound until it stops.
async function startRecording(): Promise<Recording> {
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  const recorder = new MediaRecorder(microphone, { audioBitsPerSecond: 32_000 });
  const slices: Blob[] = [];
  recorder.ondataavailable = ({ data }) => data.size > 0 && slices.push(data);
  const stopped = new Promise((resolve) => (recorder.onstop = resolve));
  recorder.start(SLICE_MS);

  let uri = '';
  const soFar = (): Media | null => {
    if (!slices[0]) return null;
    const { type } = slices[0];
    URL.revokeObjectURL(uri);
    uri = URL.createObjectURL(new Blob(slices, { type }));
    return { uri, type: type.includes('mp4') ? 'audio/mp4' : 'audio/webm' };
  };
  return {
    soFar,
    stop: async () => {
      recorder.stop();
      await stopped;
      for (const track of microphone.getTracks()) track.stop();
      return soFar();
    },
  };
}

export function useRecorder(): () => Promise<Recording> {
  return startRecording;
}
