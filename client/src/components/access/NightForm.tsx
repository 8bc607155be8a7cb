import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '@/components/shared/Button';
import { Form, FormFailure } from '@/components/shared/form/Form';
import { Text } from '@/components/shared/Text';
import type { SignInFlow } from '@/controllers/access/useSignIn';
import type { FormStatus } from '@/controllers/shared/useEntryForm';
import { CodeStep } from './CodeStep';

interface NightFormProps {
  form: FormStatus;
  /** Where the form leads to signing in, the code step takes its place once it is asked for. */
  flow?: SignInFlow;
  heading?: string;
  hint?: string;
  submitLabel: string;
}

export function NightForm({
  form,
  flow,
  heading,
  hint,
  submitLabel,
  children,
}: PropsWithChildren<NightFormProps>): ReactNode {
  if (flow?.step) return <CodeStep flow={flow} />;
  return (
    <Form form={form}>
      {Boolean(heading) && (
        <Text variant="figure" role="heading" aria-level={2} color="white" align="center">
          {heading}
        </Text>
      )}
      {Boolean(hint) && (
        <Text color="nightText" align="center">
          {hint}
        </Text>
      )}
      {children}
      <FormFailure form={form} />
      <Button large label={submitLabel} busy={form.busy} onPress={form.submit} />
    </Form>
  );
}
