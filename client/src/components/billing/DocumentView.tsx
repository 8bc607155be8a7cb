import type { BillingDocument } from '@aplomb/domain/billing/document';
import { kindNames, methodNames, standingName } from '@aplomb/domain/billing/names';
import { netOf } from '@aplomb/domain/billing/totals';
import { unitNames } from '@aplomb/domain/materials/priceList';
import { dotted } from '@aplomb/domain/text/dotted';
import { useRouter } from 'expo-router';
import Contact from 'lucide-react-native/icons/contact';
import Mail from 'lucide-react-native/icons/mail';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { Card, Divider, Section } from '@/components/shared/Card';
import { Columns } from '@/components/shared/Columns';
import { Fact } from '@/components/shared/Facts';
import { LinkRow } from '@/components/shared/LinkRow';
import { Notice } from '@/components/shared/Notice';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { StyleSheet } from 'react-native';
import { TitleBand } from '@/components/shared/TitleBand';
import { openDocument } from '@/controllers/billing/documents';
import { useFormats } from '@/i18n/useFormats';
import { DocumentActions } from './DocumentActions';
import { kindLooks, StandingPill } from './DocumentRow';
import { TotalsTable } from './TotalsTable';

interface ViewProps {
  document: BillingDocument;
}

const deliveryTones = { queued: 'amber', sent: 'grey', failed: 'red' } as const;
const dates = ['issuedAt', 'serviceOn', 'dueOn', 'validUntil'] as const;

function Summary({ document }: ViewProps): ReactNode {
  const { t } = useTranslation('billing');
  const { say, date, dateTime } = useFormats();
  const { kind, number, delivery, sentAt, remindedAt, paidOn, paymentMethod } = document;
  const emailed = remindedAt
    ? t('remindedOn', { day: dateTime(remindedAt) })
    : sentAt && dateTime(sentAt);
  return (
    <Card tight>
      <TitleBand
        leading={<IconDisc {...kindLooks[kind]} />}
        title={number ?? say(kindNames[kind])}
        detail={dotted(document.customerName, document.title)}
      >
        <StandingPill document={document} />
      </TitleBand>
      <DocumentActions document={document} />
      {delivery && (
        <Notice
          icon={Mail}
          tone={deliveryTones[delivery.status]}
          title={t(`email_${delivery.status}`, { recipient: delivery.recipient })}
          text={dotted(emailed, delivery.error)}
        />
      )}
      <Column style={styles.inset}>
        <Columns min={96}>
          {dates.map(
            (name) =>
              document[name] !== null && (
                <Fact key={name} label={t(name)} value={date(document[name])} />
              ),
          )}
        </Columns>
        <Fact
          label={t('paidOn')}
          value={paidOn && dotted(date(paidOn), paymentMethod && say(methodNames[paymentMethod]))}
        />
        <Fact label={t('place')} value={document.place} />
        <Fact label={t('orderReference')} value={document.orderReference} />
        <Fact label={t(kind === 'credit_note' ? 'reason' : 'notes')} value={document.notes} />
      </Column>
    </Card>
  );
}

function Lines({ document: { lines } }: ViewProps): ReactNode {
  const { t } = useTranslation('billing');
  const { say, money, number } = useFormats();
  return (
    <Section flush title={t('lines')} aside={lines.length}>
      <Column style={styles.inset}>
        {lines.map((line, index) => (
          <Row key={index} align="flex-start">
            <Column grow gap={1}>
              <Text variant="strong">{line.desc}</Text>
              <Text variant="secondary">
                {dotted(
                  `${number(line.qty)} ${say(unitNames[line.unit])} × ${money(line.unitPrice)}`,
                  `${t('vatRate')} ${number(line.vatRate)} %`,
                )}
              </Text>
            </Column>
            <Text variant="strong">{money(netOf(line))}</Text>
          </Row>
        ))}
        <Divider />
      </Column>
      <TotalsTable lines={lines} />
    </Section>
  );
}

export function DocumentView({ document }: ViewProps): ReactNode {
  const { t } = useTranslation('billing');
  const { say } = useFormats();
  const router = useRouter();
  const { related, interventionId, interventionNumber, customerId, customerName } = document;
  return (
    <Column>
      <Summary document={document} />
      <Lines document={document} />
      <Card tight gap={2}>
        {related.map(({ id, kind, number, status }) => (
          <LinkRow
            key={id}
            icon={kindLooks[kind].icon}
            title={dotted(say(kindNames[kind]), number)}
            detail={say(standingName(kind, status))}
            onPress={() => openDocument({ id })}
          />
        ))}
        {interventionNumber !== null && (
          <LinkRow
            icon={Wrench}
            title={interventionNumber}
            detail={t('job')}
            onPress={() => router.push(`/history/${interventionId}`)}
          />
        )}
        <LinkRow
          icon={Contact}
          title={customerName}
          detail={t('customer')}
          onPress={() => router.push(`/customers/${customerId}`)}
        />
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ inset: { padding: 12 } });
