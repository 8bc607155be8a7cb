import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { FieldBox, FieldFrame } from '@/components/shared/form/FieldFrame';
import { Input } from '@/components/shared/Input';
import type { ItemControl } from '@/controllers/checklists/useChecklistAnswers';
import { useFormats } from '@/i18n/useFormats';

interface WordsBoxProps {
  control: ItemControl;
  field: 'value' | 'comment';
  label: string;
  placeholder?: string;
}

/** A text item's answer, or any item's comment. */
export function WordsBox({
  control: { boxes, fault, type, settle },
  field,
  label,
  placeholder,
}: WordsBoxProps): ReactNode {
  const { say } = useFormats();
  const [focused, setFocused] = useState(false);
  const error = fault?.field === field ? say(fault.text) : undefined;
  return (
    <FieldFrame error={error}>
      <FieldBox focused={focused} error={error}>
        <Input
          multiline
          aria-label={label}
          placeholder={placeholder}
          maxLength={2000}
          value={String(boxes[field] ?? '')}
          onChangeText={(text) => type(field, text)}
          onFocus={() => setFocused(true)}
          onBlur={() => {
            setFocused(false);
            settle();
          }}
          style={styles.words}
        />
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ words: { minHeight: 46 } });
