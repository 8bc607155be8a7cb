import type { ReportChecklist } from '@aplomb/domain/reports/findings';
import type { ReactNode } from 'react';
import { Section } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';

export function SummaryChecklist({ checklist }: { checklist: ReportChecklist }): ReactNode {
  return (
    <Section title={checklist.title} aside={<Pill {...checklist.outcome} />}>
      {checklist.rows.map(({ label, value, limits, comment, result }, index) => (
        <Row key={index} align="flex-start">
          <Column grow gap={1}>
            <Text>{label}</Text>
            {value !== '' && (
              <Text variant="strong">
                {value} {limits !== '' && <Text variant="secondary">({limits})</Text>}
              </Text>
            )}
            {comment !== '' && <Text variant="secondary">{comment}</Text>}
          </Column>
          {result && <Pill {...result} />}
        </Row>
      ))}
      {checklist.notes.map((note) => (
        <Text key={note} variant="small">
          {note}
        </Text>
      ))}
    </Section>
  );
}
