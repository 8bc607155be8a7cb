import type { JobRecord } from '@aplomb/domain/interventions/record';
import { describeQuantity, labourMinutes } from '@aplomb/domain/materials/material';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Section } from '@/components/shared/Card';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useFormats } from '@/i18n/useFormats';

/** What a job used, to read. */
export function MaterialsList({
  job,
}: {
  job: Pick<JobRecord, 'materials' | 'labour' | 'onSiteMin'>;
}): ReactNode {
  const { t } = useTranslation('materials');
  const { say, language, duration } = useFormats();
  return (
    <Section title={t('withLabour')}>
      {job.materials.map((line) => (
        <Row key={line.id}>
          <Text grow selectable>
            {say(line.names)}
          </Text>
          <Text variant="strong">{describeQuantity(line, language)}</Text>
        </Row>
      ))}
      {job.materials.length > 0 && <Divider />}
      <Row>
        <Column grow gap={0}>
          <Text>{t('labour')}</Text>
          <Text variant="small">
            {job.labour
              ? t('corrected', { duration: duration(job.onSiteMin ?? 0) })
              : t('fromTimeOnSite')}
          </Text>
        </Column>
        <Text variant="strong">
          {job.labour || job.onSiteMin !== null ? duration(labourMinutes(job)) : '–'}
        </Text>
      </Row>
    </Section>
  );
}
