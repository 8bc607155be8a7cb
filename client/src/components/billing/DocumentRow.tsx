import type { DocumentKind, ListedDocument } from '@aplomb/domain/billing/document';
import { kindNames, standingName } from '@aplomb/domain/billing/names';
import { allows, type Standing, standingOf } from '@aplomb/domain/billing/standing';
import { dotted } from '@aplomb/domain/text/dotted';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconDisc } from '@/components/shared/Avatar';
import { ListRow } from '@/components/shared/ListRow';
import { Pill } from '@/components/shared/Pill';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, type Tone } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { useCurrentDay } from '@/controllers/billing/useCurrentDay';
import { useFormats } from '@/i18n/useFormats';

export const kindLooks = {
  invoice: { icon: ReceiptEuro, fill: colors.navy },
  quote: { icon: FilePenLine, fill: colors.orange },
  credit_note: { icon: Undo2, fill: colors.muted },
} satisfies Record<DocumentKind, object>;

const standingTones: Record<Standing, Tone> = {
  draft: 'grey',
  issued: 'blue',
  sent: 'violet',
  accepted: 'green',
  paid: 'green',
  void: 'grey',
  overdue: 'red',
  expired: 'amber',
};

export function StandingPill({ document }: { document: ListedDocument }): ReactNode {
  const { say } = useFormats();
  const standing = standingOf(document, useCurrentDay());
  return <Pill tone={standingTones[standing]} label={say(standingName(document.kind, standing))} />;
}

interface DocumentRowProps {
  document: ListedDocument;
  /** For a list that mixes customers. */
  byCustomer?: boolean;
  selected?: boolean;
  onPress(): void;
}

export function DocumentRow({ document, byCustomer, ...row }: DocumentRowProps): ReactNode {
  const { t } = useTranslation('billing');
  const { say, money, date, shortDay } = useFormats();
  const { phone } = useWindowSize();
  const { kind, number, title, dueOn } = document;
  const due = !phone && allows(document, 'pay') && dueOn && t('dueShort', { day: shortDay(dueOn) });
  return (
    <ListRow
      {...row}
      leading={!phone && <IconDisc {...kindLooks[kind]} size={36} />}
      title={
        byCustomer ? (
          <>
            {document.customerName}
            <Text>{title && ` · ${title}`}</Text>
          </>
        ) : (
          title || say(kindNames[kind])
        )
      }
      detail={dotted(number, date(document.issuedAt ?? document.createdAt), due)}
      trailing={
        <Column gap={3} align="flex-end">
          <Text variant="strong" weight="bold">
            {money(document.totalIncVat)}
          </Text>
          <StandingPill document={document} />
        </Column>
      }
    />
  );
}
