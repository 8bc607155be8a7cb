import type { Photo } from '@aplomb/domain/interventions/captures';
import type { JobRecord } from '@aplomb/domain/interventions/record';
import { reportContent } from '@aplomb/domain/reports/content';
import { dotted } from '@aplomb/domain/text/dotted';
import { translatedTitle } from '@aplomb/domain/trades/combine';
import type { ReactNode } from 'react';
import { useTrades } from '@/api/trades';
import { Card, Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { TradeDisc } from '@/components/trades/TradeDisc';
import { useSession } from '@/context/session';
import { SummaryChecklist } from './SummaryChecklist';
import { SummaryPhotos } from './SummaryPhotos';

interface SigningSummaryProps {
  job: JobRecord;
  /** Draws a photo that fills its frame. One not yet sent is only on the device. */
  renderPhoto(photo: Photo): ReactNode;
}

/** What the customer reads before signing: the report's own words, in their language. */
export function SigningSummary({ job, renderPhoto }: SigningSummaryProps): ReactNode {
  const { company } = useSession();
  const { words, ...report } = reportContent(job, { company });
  const trades = useTrades();
  const trade = trades.trade(job.type);
  const jobTypes = job.jobTypes.flatMap((code) => trades.jobType(code) ?? []);
  const title = trade ? translatedTitle(job.title, trade, jobTypes, report.language) : job.title;
  return (
    <Column>
      <Card gap={16}>
        <Row gap={12}>
          <TradeDisc type={job.type} />
          <Column grow gap={0}>
            <Text variant="heading">{title}</Text>
            <Text variant="secondary">{dotted(report.number, report.date)}</Text>
          </Column>
        </Row>
        {report.alerts.map(({ title, tone, points }) => (
          <Notice
            key={tone}
            tone={tone}
            title={title}
            text={points.map(({ label, text }) => `${label}\n${text}`).join('\n\n')}
          />
        ))}
        <Columns min={130}>
          {[...report.parties, ...report.times].map((fact, index) => (
            <Fact key={index} {...fact} />
          ))}
        </Columns>
      </Card>
      {report.asked !== '' && (
        <Section title={words.asked}>
          <Text>{report.asked}</Text>
        </Section>
      )}
      {report.passages.length > 0 && (
        <Section title={words.done}>
          {report.passages.map(({ text, spoken }, index) => (
            <Column key={index} gap={2}>
              {text !== '' && <Text>{text}</Text>}
              {spoken !== '' && <Text variant="small">{spoken}</Text>}
            </Column>
          ))}
        </Section>
      )}
      {job.photos.length > 0 && (
        <Section title={words.photos}>
          <SummaryPhotos {...report.photos} photos={job.photos} renderPhoto={renderPhoto} />
        </Section>
      )}
      {report.checklists.map((checklist, index) => (
        <SummaryChecklist key={index} checklist={checklist} />
      ))}
      {report.materials.length > 0 && (
        <Section title={words.materials}>
          {report.materials.map(({ name, quantity }, index) => (
            <Row key={index}>
              <Text grow>{name}</Text>
              <Text variant="strong">{quantity}</Text>
            </Row>
          ))}
        </Section>
      )}
    </Column>
  );
}
