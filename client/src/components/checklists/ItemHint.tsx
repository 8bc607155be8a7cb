import type { ChecklistItem } from '@aplomb/domain/checklists/checklist';
import { describeLimits, describeValue } from '@aplomb/domain/checklists/names';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/shared/Text';
import { useFormats } from '@/i18n/useFormats';

/** A reading's limits, and its value at the last visit. */
export function ItemHint({ item }: { item: ChecklistItem }): ReactNode {
  const { t } = useTranslation('checklists');
  const { language } = useFormats();
  const range = describeLimits(item, language);
  return (
    <>
      {range !== '' && <Text variant="small">{t('expected', { range })}</Text>}
      {item.previous && (
        <Text variant="small">
          {t('lastVisit', { value: describeValue({ ...item, ...item.previous }, language) })}
        </Text>
      )}
    </>
  );
}
