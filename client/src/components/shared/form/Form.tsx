import { minutesBetween } from '@aplomb/domain/time/calendar';
import { Duration } from 'luxon';
import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useNow } from '@/context/useNow';
import type { FormStatus } from '@/controllers/shared/useEntryForm';
import { Notice } from '../Notice';
import { Column } from '../Stack';

interface ReturnKey {
  inputs: Map<string, TextInput | null>;
  submit(): unknown;
}

export const ReturnKeyContext = createContext<ReturnKey | null>(null);

/** A column of fields in which Return moves to the next box, and submits from the last. */
export function Form({ form, children }: PropsWithChildren<{ form: FormStatus }>): ReactNode {
  const [inputs] = useState(() => new Map<string, TextInput | null>());
  return (
    <ReturnKeyContext value={{ inputs, submit: form.submit }}>
      <Column gap={14}>{children}</Column>
    </ReturnKeyContext>
  );
}

function Countdown({ text, seconds }: { text: string; seconds: number }): ReactNode {
  const { t } = useTranslation();
  const now = useNow(1000);
  const [since] = useState(now);
  const left = seconds - Math.round(minutesBetween(since, now) * 60);
  const time = Duration.fromObject({ seconds: left }).toFormat('m:ss');
  return left > 0 && <Notice text={`${text} ${t('tryAgainIn', { time })}`} />;
}

export function FormFailure({ form: { failure } }: { form: FormStatus }): ReactNode {
  if (failure?.retryAfterSec)
    return <Countdown text={failure.detail} seconds={failure.retryAfterSec} />;
  return failure && <Notice tone="red" text={failure.detail} />;
}
