import { dotted } from '@aplomb/domain/text/dotted';
import type { JobType, Trade } from '@aplomb/domain/trades/trade';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTrades } from '@/api/trades';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { colors } from '@/constants/theme';
import { useFormats } from '@/i18n/useFormats';
import { JobTypeSheet } from './editor/JobTypeSheet';
import { SectionNote } from './SectionNote';

export function TradeJobTypes({ trade }: { trade: Trade }): ReactNode {
  const { t } = useTranslation(['trades', 'maintenance']);
  const { say, duration } = useFormats();
  const { skillName } = useTrades();
  const [editing, setEditing] = useState<{ jobType?: JobType } | null>(null);
  const detailOf = ({ skills, checklistRequired, repeat }: JobType): string =>
    dotted(
      skills.map(skillName).join(', '),
      checklistRequired && t('checklistRequired'),
      repeat && t(`maintenance:${repeat.unit}`, { count: repeat.every }),
    );
  return (
    <Section
      flush
      title={t('jobTypes')}
      aside={
        <Button
          round
          look="link"
          icon={Plus}
          label={t('newJobType')}
          onPress={() => setEditing({})}
        />
      }
    >
      {trade.jobTypes.length === 0 && <SectionNote text={t('noJobTypes')} />}
      {trade.jobTypes.map((jobType) => (
        <ListRow
          key={jobType.code}
          title={say(jobType.names)}
          detail={detailOf(jobType)}
          onPress={() => setEditing({ jobType })}
          trailing={
            <Row>
              {jobType.archived ? (
                <Pill label={t('archived')} />
              ) : (
                <Pill tone="orange" label={duration(jobType.durationMin)} />
              )}
              <ChevronRight size={18} color={colors.muted} />
            </Row>
          }
        />
      ))}
      {editing && <JobTypeSheet trade={trade} {...editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
