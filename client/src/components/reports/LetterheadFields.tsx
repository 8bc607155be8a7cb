import {
  type Letterhead,
  type OptionalSection,
  optionalSections,
} from '@aplomb/domain/reports/letterhead';
import { tradeColors } from '@aplomb/domain/trades/trade';
import Check from 'lucide-react-native/icons/check';
import ImageUp from 'lucide-react-native/icons/image-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { TextField } from '@/components/shared/form/TextField';
import { useField } from '@/components/shared/form/useField';
import { Column, Row } from '@/components/shared/Stack';
import { StoredImage } from '@/components/shared/StoredImage';
import { Tap } from '@/components/shared/Tap';
import { Toggle } from '@/components/shared/Toggle';
import { colors, radii, sizes } from '@/constants/theme';
import { useSession } from '@/context/session';
import { uploadLogo } from '@/controllers/reports/useLetterhead';
import type { EntryForm } from '@/controllers/shared/useEntryForm';

interface LetterheadFieldProps {
  form: EntryForm<Letterhead>;
}

const swatchNames = ['orange', 'crimson', 'violet', 'blue', 'teal', 'green'] as const;
const swatches = { ...tradeColors, orange: colors.accent };

export function LogoField({ form }: LetterheadFieldProps): ReactNode {
  const { t } = useTranslation('reports');
  const { company } = useSession();
  const { value, onChange } = useField<string, Letterhead>({ form, name: 'logoKey' });
  const choose = async (): Promise<void> => {
    const fileKey = await uploadLogo();
    if (fileKey) onChange(fileKey);
  };
  return (
    <FieldFrame label={t('logo')} hint={t('logoHint')}>
      <Row wrap>
        {value ? (
          <StoredImage fileKey={value} alt={t('logo')} contentFit="contain" style={styles.logo} />
        ) : (
          <Avatar name={company.name} size={sizes.touch} />
        )}
        <Button
          look="outline"
          icon={ImageUp}
          label={t(value ? 'changeLogo' : 'addLogo')}
          onPress={choose}
        />
        {value && (
          <Button
            round
            look="dangerOutline"
            icon={Trash}
            label={t('removeLogo')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
    </FieldFrame>
  );
}

export function AccentField({ form }: LetterheadFieldProps): ReactNode {
  const { t } = useTranslation('reports');
  const { value, onChange } = useField<string, Letterhead>({ form, name: 'accent' });
  return (
    <FieldFrame label={t('accent')} hint={t('accentHint')}>
      <Row wrap>
        <Row wrap gap={6} role="radiogroup" aria-label={t('accent')}>
          {swatchNames.map((name) => (
            <Tap
              key={name}
              role="radio"
              label={t(name)}
              aria-checked={value === swatches[name]}
              onPress={() => onChange(swatches[name])}
              style={[styles.swatch, { backgroundColor: swatches[name] }]}
            >
              {value === swatches[name] && <Check size={20} color={colors.white} />}
            </Tap>
          ))}
        </Row>
        <Column style={styles.code}>
          <TextField bare form={form} name="accent" label={t('accentCode')} />
        </Column>
      </Row>
    </FieldFrame>
  );
}

export function SectionsField({ form }: LetterheadFieldProps): ReactNode {
  const { t } = useTranslation('reports');
  const { value, onChange } = useField<OptionalSection[], Letterhead>({
    form,
    name: 'hiddenSections',
  });
  const hidden = value ?? [];
  return (
    <Column gap={10}>
      {optionalSections.map((section) => (
        <Toggle
          key={section}
          label={t(section)}
          hint={t(`${section}Hint`)}
          value={!hidden.includes(section)}
          onChange={(shown) =>
            onChange(shown ? hidden.filter((other) => other !== section) : [...hidden, section])
          }
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  logo: { width: 96, height: sizes.touch },
  swatch: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radii.capsule,
    alignItems: 'center',
    justifyContent: 'center',
  },
  code: { flexGrow: 1, width: 140 },
});
