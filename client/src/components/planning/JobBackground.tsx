import { interventionEndpoints } from '@aplomb/domain/interventions/endpoints';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { useRouter } from 'expo-router';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { documentEndpoints } from '@aplomb/domain/billing/endpoints';
import { waitsToBePlanned } from '@aplomb/domain/interventions/status';
import { useRemote } from '@/api/queries';
import { HaltNotice } from '@/components/interventions/HaltNotice';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { colors } from '@/constants/theme';
import { openDocument, startDocument } from '@/controllers/billing/documents';
import { useConflictReview } from '@/controllers/field/useConflictReview';

/** What the technician wrote on the earlier visit, which names the part or the work to quote. */
function EarlierVisit({ id, followUpId }: { id: string; followUpId: string }): ReactNode {
  const { t } = useTranslation(['planning', 'billing']);
  const router = useRouter();
  const visit = useRemote(interventionEndpoints.read, { id }).data;
  const quotes = useRemote(
    documentEndpoints.list,
    visit?.outcome === 'quote_needed' ? { kind: 'quote', interventionId: followUpId } : null,
  ).data?.items;
  if (!visit) return null;
  const quote = quotes?.[0];
  return (
    <>
      <ListRow
        ground="page"
        leading={<CornerDownRight size={18} color={colors.muted} />}
        title={t('visitBy', { name: visit.technicianName ?? visit.number })}
        onPress={() => router.push(`/history/${id}`)}
      >
        <Text variant="secondary" numberOfLines={5}>
          {visit.reportEntries.flatMap(({ text }) => text ?? []).join('\n') || t('openRecord')}
        </Text>
      </ListRow>
      {quotes && (
        <Button
          look="navy"
          label={t(quote ? 'openQuote' : 'billing:writeQuote')}
          onPress={() =>
            quote ? openDocument(quote) : startDocument('quote', { jobId: followUpId })
          }
        />
      )}
    </>
  );
}

/** What a planner should know of a job before booking or moving it. */
export function JobBackground({ job }: { job: JobRecord }): ReactNode {
  const { t } = useTranslation(['planning', 'sync']);
  const router = useRouter();
  const { conflicts } = useConflictReview(job);
  const { id, status, description, postponeReason, followsId } = job;
  const timeline = useRemote(
    interventionEndpoints.timeline,
    status === 'in_progress' ? { id } : null,
  );
  return (
    <>
      <HaltNotice job={job} timeline={timeline.data?.items ?? []} />
      {conflicts.map((conflict) => (
        <Notice key={conflict.id} text={t('sync:reviewBody', { name: conflict.technicianName })}>
          <Button look="white" label={t('review')} onPress={() => router.push(`/history/${id}`)} />
        </Notice>
      ))}
      {status === 'postponed' && postponeReason !== null && <Notice text={postponeReason} />}
      {description !== '' && (
        <Text variant="secondary" color="body" numberOfLines={4}>
          {description}
        </Text>
      )}
      {followsId && waitsToBePlanned(status) && <EarlierVisit id={followsId} followUpId={id} />}
    </>
  );
}
