import type { FieldJob } from '@aplomb/domain/field/days';
import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { confirm, toastFailure } from '@/context/feedback';
import { useSession } from '@/context/session';
import {
  type Listening,
  LONGEST_DICTATION_SEC,
  startDictation,
  type Take,
} from '@/device/dictation';
import { useRecorder } from '@/device/recorder';
import { canTranscribe } from '@/device/speech';
import { currentLanguage } from '@/i18n';
import { choicesOf, choose } from '@/offline/choices';
import { KEPT_EVERY_MS } from '@/offline/entry';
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
  const startRecording = useRecorder();
  const listening = useRef<Listening>(null);
  const lastKept = useRef<Take[]>([]);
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
    const language = transcribed ? currentLanguage() : null;
    listening.current = await startDictation(startRecording, language, setWords);
    setLive({ since: new Date().toISOString(), transcribed });
  };

  const save = async (take: Take, unfinished?: boolean): Promise<void> => {
    const { id, media, text, durationSec } = take;
    const entry = { id, interventionId: job.id, text };
    if (media)
      await record({ type: 'addRecording', ...entry, durationSec }, { job, media, unfinished });
    else if (text) await record({ type: 'writeReport', ...entry }, { job, unfinished });
  };

  const finish = async (): Promise<void> => {
    const stopping = listening.current?.stop();
    listening.current = null;
    if (stopping) unsaved.current = await stopping;
    for (const take of unsaved.current) {
      await save(take);
      unsaved.current = unsaved.current.slice(1);
    }
    setLive(null);
  };

  const keepSoFar = useEffectEvent(() => {
    const takes = listening.current?.soFar() ?? [];
    for (const take of takes)
      if (!lastKept.current.includes(take)) save(take, true).catch(toastFailure);
    lastKept.current = takes;
  });
  const interrupt = useEffectEvent(() => void (listening.current && finish().catch(toastFailure)));
  useEffect(() => {
    if (!live) return;
    const keeping = setInterval(() => keepSoFar(), KEPT_EVERY_MS);
    const limit = setTimeout(() => interrupt(), LONGEST_DICTATION_SEC * 1000);
    const watch = AppState.addEventListener(
      'change',
      (state) => state === 'background' && interrupt(),
    );
    return () => {
      clearInterval(keeping);
      clearTimeout(limit);
      watch.remove();
    };
  }, [live]);
  // Leaving the screen saves the recording. A layout effect ends before the recorder is released.
  useLayoutEffect(() => () => interrupt(), []);

  return { live, words, refused, start, finish };
}
