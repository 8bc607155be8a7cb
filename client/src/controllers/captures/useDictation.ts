import type { FieldJob } from '@aplomb/domain/field/days';
import { requestRecordingPermissionsAsync, useAudioRecorder } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { confirm, toastFailure } from '@/context/feedback';
import { useSession } from '@/context/session';
import { LONGEST_DICTATION_SEC, startDictation, type Take, voiceQuality } from '@/device/dictation';
import { newId } from '@/device/ids';
import { canTranscribe } from '@/device/speech';
import { currentLanguage } from '@/i18n';
import { choicesOf, choose } from '@/offline/choices';
import { useRecord } from '../field/useFieldDays';

export interface Dictation {
  /** Set while the microphone is on, or while a recording could not be saved. */
  live: { since: string; transcribed: boolean } | null;
  words: string;
  refused: boolean;
  start(): Promise<void>;
  finish(): Promise<void>;
}

export function useDictation(job: FieldJob): Dictation {
  const { t } = useTranslation('captures');
  const { user } = useSession();
  const record = useRecord();
  const recorder = useAudioRecorder(voiceQuality);
  const stop = useRef<() => Promise<Take[]>>(null);
  const unsaved = useRef<Take[]>([]);
  const [live, setLive] = useState<Dictation['live']>(null);
  const [words, setWords] = useState('');
  const [refused, setRefused] = useState(false);

  const mayTranscribe = async (): Promise<boolean> => {
    if (!canTranscribe()) return false;
    const question = {
      title: t('transcribeQuestion'),
      body: t('transcribeExplained'),
      confirmLabel: t('transcribe'),
      cancelLabel: t('recordOnly'),
    };
    const transcribes = (await choicesOf(user.id)).transcribes ?? (await confirm(question));
    choose(user.id, { transcribes });
    return transcribes;
  };

  const start = async (): Promise<void> => {
    const { granted } = await requestRecordingPermissionsAsync();
    setRefused(!granted);
    if (!granted) return;
    const transcribed = await mayTranscribe();
    setWords('');
    stop.current = await startDictation(recorder, transcribed ? currentLanguage() : null, setWords);
    setLive({ since: new Date().toISOString(), transcribed });
  };

  const save = async ({ media, text, durationSec }: Take): Promise<void> => {
    const entry = { id: newId(), interventionId: job.id, text };
    if (media) await record({ type: 'addRecording', ...entry, durationSec }, { job, media });
    else if (text) await record({ type: 'writeReport', ...entry }, { job });
  };

  const finish = async (): Promise<void> => {
    const stopListening = stop.current;
    stop.current = null;
    if (stopListening) unsaved.current = await stopListening();
    for (const take of unsaved.current) {
      await save(take);
      unsaved.current = unsaved.current.slice(1);
    }
    setLive(null);
  };

  const interrupt = useEffectEvent(() => void (stop.current && finish().catch(toastFailure)));
  useEffect(() => {
    if (!live) return;
    const limit = setTimeout(() => interrupt(), LONGEST_DICTATION_SEC * 1000);
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'background' && interrupt(),
    );
    return () => {
      clearTimeout(limit);
      watch.remove();
    };
  }, [live]);
  // Leaving the screen saves the recording. A layout effect ends before the recorder is released.
  useLayoutEffect(() => () => interrupt(), []);

  return { live, words, refused, start, finish };
}
