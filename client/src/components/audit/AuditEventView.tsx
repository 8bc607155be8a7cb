import type { AuditEvent } from '@aplomb/domain/audit/endpoints';
import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconDisc } from '@/components/shared/Avatar';
import { SectionHeading } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TitleBand } from '@/components/shared/TitleBand';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { useAuditWords } from './useAuditWords';

const discs: Record<string, [LucideIcon, string]> = {
  create: [Plus, colors.success],
  update: [Pencil, colors.navy],
  delete: [Trash, colors.danger],
  erase: [Trash, colors.danger],
  export: [Download, colors.orange],
  sign_in_failed: [ShieldAlert, colors.danger],
};

export function ActionDisc({ action }: { action: string }): ReactNode {
  const [icon, fill] = discs[action] ?? [KeyRound, colors.indigo];
  return <IconDisc icon={icon} fill={fill} size={36} />;
}

export function AuditEventView({ event }: { event: AuditEvent }): ReactNode {
  const { t } = useTranslation('audit');
  const { dateTime } = useFormats();
  const words = useAuditWords();
  const changes = words.changes(event);
  return (
    <>
      <TitleBand
        tint="cream"
        leading={<ActionDisc action={event.action} />}
        title={words.headline(event)}
        detail={event.subject}
      />
      <Columns min={140}>
        <Fact label={t('user')} value={words.author(event)} />
        <Fact label={t('when')} value={dateTime(event.at)} />
      </Columns>
      <Column gap={0}>
        <SectionHeading title={t('values')} aside={changes.length} />
        {changes.length === 0 && (
          <Text variant="secondary" style={styles.change}>
            {t('noValues')}
          </Text>
        )}
        {changes.map(({ label, from, to }, index) => (
          <Row key={index} align="flex-start" style={styles.change}>
            <Text variant="secondary" style={styles.field}>
              {label}
            </Text>
            <Column grow gap={0}>
              {event.action !== 'create' && (
                <Text variant="secondary" selectable style={styles.old}>
                  {from || t('blank')}
                </Text>
              )}
              {event.action !== 'delete' && (
                <Text variant="strong" selectable>
                  {to || t('blank')}
                </Text>
              )}
            </Column>
          </Row>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  change: {
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  field: { width: '38%' },
  old: { textDecorationLine: 'line-through' },
});
