import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/shared/Chips';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { type FieldProps, useField } from '@/components/shared/form/useField';
import { type Option, Options } from '@/components/shared/Options';
import { Popover } from '@/components/shared/Popover';
import { Row } from '@/components/shared/Stack';

/** A few choices out of a long list. `nameOf` also names those that the list no longer offers. */
export function PicksField<Values extends FieldValues>({
  form,
  name,
  label,
  options,
  nameOf,
}: FieldProps<Values> & { options: Option[]; nameOf(value: string): string }): ReactNode {
  const { t } = useTranslation(['trades', 'common']);
  const { value, error, onChange } = useField<string[], Values>({ form, name });
  const chosen = value ?? [];
  const flip = (code: string): void =>
    onChange(chosen.includes(code) ? chosen.filter((other) => other !== code) : [...chosen, code]);
  return (
    <FieldFrame label={label} error={error}>
      <Row wrap gap={6}>
        {chosen.map((code) => (
          <Chip
            key={code}
            active
            icon={X}
            text={nameOf(code)}
            label={t('removeNamed', { name: nameOf(code) })}
            onPress={() => flip(code)}
          />
        ))}
        <Popover
          title={label}
          minWidth={320}
          trigger={(open) => (
            <Chip icon={Plus} text={t('common:add')} label={t('addTo', { label })} onPress={open} />
          )}
        >
          {(close) => (
            <Options
              options={options}
              chosen={chosen}
              onPick={(code) => {
                close();
                flip(code);
              }}
            />
          )}
        </Popover>
      </Row>
    </FieldFrame>
  );
}
