import { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import DateTimePicker from 'react-native-modal-datetime-picker';
import { Tap } from '@/components/shared/Tap';

export interface MomentInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`: a wall-clock value with no zone. Empty when unset. */
  value: string;
  onChange(value: string): void;
  /** The value in words. */
  children: ReactNode;
  focused: boolean;
  onFocus(): void;
  onBlur(): void;
}

const patterns = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function MomentInput({
  mode,
  label,
  value,
  onChange,
  children,
}: MomentInputProps): ReactNode {
  const { t, i18n } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Tap label={label} aria-valuetext={value} onPress={() => setOpen(true)} style={styles.value}>
        {children}
      </Tap>
      <DateTimePicker
        isVisible={open}
        mode={mode}
        is24Hour
        locale={i18n.language}
        date={value ? DateTime.fromFormat(value, patterns[mode]).toJSDate() : undefined}
        confirmTextIOS={t('done')}
        cancelTextIOS={t('cancel')}
        onCancel={() => setOpen(false)}
        onConfirm={(picked) => {
          setOpen(false);
          onChange(DateTime.fromJSDate(picked).toFormat(patterns[mode], { locale: 'en' }));
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
