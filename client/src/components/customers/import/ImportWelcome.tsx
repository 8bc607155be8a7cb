import CopyCheck from 'lucide-react-native/icons/copy-check';
import Eye from 'lucide-react-native/icons/eye';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Column } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';

const promises = [
  ['preview', Eye],
  ['once', CopyCheck],
  ['consent', MessageSquareOff],
] as const;

export function ImportWelcome({ onChoose }: { onChoose(): unknown }): ReactNode {
  const { t } = useTranslation('customerImport');
  return (
    <Column gap={12}>
      <EmptyState icon={FileSpreadsheet} title={t('start')} hint={t('startHint')}>
        <Button icon={Upload} label={t('choose')} onPress={onChoose} />
      </EmptyState>
      <Card tight gap={0}>
        {promises.map(([promise, icon]) => (
          <ListRow key={promise} title={t(promise)} leading={<IconDisc icon={icon} size={38} />}>
            <Text variant="secondary">{t(`${promise}Hint`)}</Text>
          </ListRow>
        ))}
      </Card>
    </Column>
  );
}
