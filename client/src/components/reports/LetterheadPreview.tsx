import type { Letterhead } from '@aplomb/domain/reports/letterhead';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/shared/Card';
import { Loaded } from '@/components/shared/States';
import { colors } from '@/constants/theme';
import { useLetterheadPreview } from '@/controllers/reports/useLetterhead';
import type { EntryForm } from '@/controllers/shared/useEntryForm';

export function LetterheadPreview({ form }: { form: EntryForm<Letterhead> }): ReactNode {
  const { t } = useTranslation('reports');
  const preview = useLetterheadPreview(form);
  return (
    <Section title={t('preview')}>
      <Loaded remote={preview} rows={8}>
        {({ pages }) =>
          pages.map((uri, index) => (
            <Image
              key={index}
              accessible
              accessibilityLabel={t('previewPage', { page: index + 1 })}
              cachePolicy="none"
              source={{ uri }}
              style={styles.page}
            />
          ))
        }
      </Loaded>
    </Section>
  );
}

const styles = StyleSheet.create({
  page: {
    aspectRatio: 210 / 297,
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.buttonOutline,
  },
});
