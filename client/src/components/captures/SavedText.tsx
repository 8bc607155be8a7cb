import { type ReactNode, useState } from 'react';
import { describeFailure } from '@/api/failure';
import { FieldBox, FieldFrame } from '@/components/shared/form/FieldFrame';
import { Input, type InputProps } from '@/components/shared/Input';

interface SavedTextProps extends Pick<
  InputProps,
  'placeholder' | 'multiline' | 'maxLength' | 'style'
> {
  label: string;
  /** Hides the label, under a heading that already says it. */
  bare?: boolean;
  hint?: string;
  saved: string;
  save(text: string): Promise<void>;
  /** Shortcuts under the box, which add words to it. */
  shortcuts?(append: (words: string) => void): ReactNode;
}

/** A box that saves every keystroke, and says so under itself when one could not be saved. */
export function SavedText({
  label,
  bare,
  hint,
  saved,
  save,
  shortcuts,
  ...input
}: SavedTextProps): ReactNode {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [focused, setFocused] = useState(false);
  const value = typed ?? saved;

  const change = (text: string): void => {
    setTyped(text);
    save(text).then(
      () => setError(undefined),
      (failure: unknown) => setError(describeFailure(failure).detail),
    );
  };
  return (
    <>
      <FieldFrame label={bare ? undefined : label} hint={hint} error={error}>
        <FieldBox focused={focused} error={error}>
          <Input
            {...input}
            aria-label={label}
            value={value}
            onChangeText={change}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
          />
        </FieldBox>
      </FieldFrame>
      {shortcuts?.((words) => change(`${value.trimEnd()} ${words}`.trimStart()))}
    </>
  );
}
