import { validate } from '@aplomb/domain/api/validation';
import { useState } from 'react';
import {
  type DefaultValues,
  type FieldValues,
  get,
  type Path,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import type { ProblemBody } from '@aplomb/domain/api/problem';
import { describeFailure } from '@/api/failure';
import { i18n } from '@/i18n';

export interface FormStatus {
  submit(): Promise<void>;
  busy: boolean;
  dirty: boolean;
  /** Why the last attempt was refused. */
  failure: ProblemBody | null;
}

/** Read a value that the screen depends on with `useWatch({ control })`. */
export interface EntryForm<Values extends FieldValues>
  extends FormStatus, Pick<UseFormReturn<Values>, 'control' | 'setValue' | 'getValues' | 'reset'> {}

interface Options<Values, Schema extends z.ZodType> {
  /** The endpoint's own schema, so that the form and the server apply one set of rules. */
  schema: Schema;
  initial: Values;
  /** Turns the boxes into the schema's input, where they differ. */
  toInput?(values: Values): unknown;
  save: Save<Schema>;
}

type Save<Schema> = (input: z.output<Schema>) => Promise<unknown>;

interface OtherEndings<Schema> {
  /** Submits with another `save`, for a form that has several buttons. */
  submitTo(save: Save<Schema>): Promise<void>;
}

/** Whatever refuses the values, the schema or the server, its words land under their field. */
export function useEntryForm<Values extends FieldValues, Schema extends z.ZodType>({
  schema,
  initial,
  toInput,
  save,
}: Options<Values, Schema>): EntryForm<Values> & OtherEndings<Schema> {
  'use no memo'; // react-hook-form reports its state through a proxy that memoising would freeze.
  const { control, setValue, getValues, reset, setError, clearErrors, formState } = useForm<Values>(
    { defaultValues: initial as DefaultValues<Values> },
  );
  const [failure, setFailure] = useState<ProblemBody | null>(null);
  const [busy, setBusy] = useState(false);

  const show = (problem: ProblemBody): void => {
    const atFields = Object.entries(problem.fields ?? {}).filter(
      ([path]) => get(getValues(), path) !== undefined,
    );
    atFields.forEach(([path, message], index) =>
      setError(path as Path<Values>, { message }, { shouldFocus: index === 0 }),
    );
    setFailure(atFields.length > 0 ? { ...problem, detail: i18n.t('checkFields') } : problem);
  };

  const submitTo = async (take: Save<Schema>): Promise<void> => {
    if (busy) return;
    setBusy(true);
    setFailure(null);
    clearErrors();
    const values = getValues();
    try {
      await take(validate(schema, toInput ? toInput(values) : values));
      reset(getValues());
    } catch (error) {
      show(describeFailure(error));
    }
    setBusy(false);
  };

  return {
    control,
    setValue,
    getValues,
    reset,
    submit: () => submitTo(save),
    submitTo,
    busy,
    failure,
    dirty: formState.isDirty,
  };
}
