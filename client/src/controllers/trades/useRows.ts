import {
  type ArrayPath,
  type Control,
  type FieldValues,
  get,
  useFieldArray,
  type UseFieldArrayReturn,
  useFormState,
} from 'react-hook-form';

/** A list of a form's values, to add to, reorder and remove from. */
export function useRows<Values extends FieldValues, Name extends ArrayPath<Values>>(
  { control }: { control: Control<Values> },
  name: Name,
): UseFieldArrayReturn<Values, Name> & { refused: boolean[] } {
  'use no memo'; // react-hook-form reports its state through a proxy that memoising would freeze.
  const rows = useFieldArray({ control, name });
  const { errors } = useFormState({ control });
  return {
    ...rows,
    refused: rows.fields.map((_, index) => Boolean(get(errors, `${name}.${index}`))),
  };
}
