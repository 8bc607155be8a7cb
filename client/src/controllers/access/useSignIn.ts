import { accessEndpoints, type SignInStep } from '@aplomb/domain/access/endpoints';
import { type Href, useRouter } from 'expo-router';
import { useState } from 'react';
import { call } from '@/api/http';
import { beginSession } from '@/api/session';
import { useFreshCodes } from '@/context/recoveryCodes';
import { type EntryForm, useEntryForm } from '../shared/useEntryForm';

export interface SignInFlow {
  /** The challenge that waits for a code, if any. */
  step: SignInStep | null;
  advance(next: SignInStep): Promise<void>;
  restart(): void;
}

export function useSignInFlow(landing: Href = '/'): SignInFlow {
  const router = useRouter();
  const [step, setStep] = useState<SignInStep | null>(null);
  return {
    step,
    restart: () => setStep(null),
    advance: async (next) => {
      if (!next.token) return setStep(next);
      useFreshCodes.setState({ codes: next.recoveryCodes, userId: next.user?.id });
      await beginSession(next.token);
      router.replace(landing);
    },
  };
}

export function usePasswordForm(flow: SignInFlow): EntryForm<{ email: string; password: string }> {
  return useEntryForm({
    schema: accessEndpoints.signIn.input,
    initial: { email: '', password: '' },
    save: async (input) => flow.advance(await call(accessEndpoints.signIn, input)),
  });
}

export function useCodeForm(flow: SignInFlow): EntryForm<{ code: string }> {
  return useEntryForm({
    schema: accessEndpoints.answerChallenge.input,
    initial: { code: '' },
    toInput: ({ code }) => ({ code, challenge: flow.step?.challenge }),
    save: async (input) => flow.advance(await call(accessEndpoints.answerChallenge, input)),
  });
}
