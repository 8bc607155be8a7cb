import { createContext, type PropsWithChildren, type ReactNode, useState } from 'react';
import type { TextInput } from 'react-native';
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

export function FormFailure({ form }: { form: FormStatus }): ReactNode {
  return form.failure && <Notice tone="red" text={form.failure.detail} />;
}
