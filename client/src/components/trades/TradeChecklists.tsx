import { checklistEndpoints } from '@aplomb/domain/checklists/endpoints';
import { checklistTitle } from '@aplomb/domain/checklists/names';
import type { ChecklistTemplate } from '@aplomb/domain/checklists/template';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { ChecklistSheet } from '@/components/checklists/editor/ChecklistSheet';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { SectionNote } from './SectionNote';

export function TradeChecklists({ trade }: { trade: string }): ReactNode {
  const { t } = useTranslation('trades');
  const { language } = useFormats();
  const all = useRemote(checklistEndpoints.list, {});
  const templates = all.data?.items.filter((template) => template.trade === trade) ?? [];
  const [editing, setEditing] = useState<{ template?: ChecklistTemplate } | null>(null);
  return (
    <Section
      flush
      title={t('checklists')}
      aside={
        <Button
          round
          look="link"
          icon={Plus}
          label={t('newChecklist')}
          onPress={() => setEditing({})}
        />
      }
    >
      <Loaded remote={all} rows={2}>
        {() => templates.length === 0 && <SectionNote text={t('noChecklists')} />}
      </Loaded>
      {templates.map((template) => (
        <ListRow
          key={template.referenceCode}
          title={checklistTitle(template, language)}
          onPress={() => setEditing({ template })}
          detail={t('checklistDetail', { count: template.items.length, version: template.version })}
          leading={<IconDisc icon={ListChecks} fill={colors.page} ink={colors.navy} />}
          trailing={
            <Row>
              {template.archived && <Pill label={t('archived')} />}
              <ChevronRight size={18} color={colors.muted} />
            </Row>
          }
        />
      ))}
      {editing && <ChecklistSheet trade={trade} {...editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
