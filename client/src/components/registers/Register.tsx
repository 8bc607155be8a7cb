import type { Endpoint } from '@aplomb/domain/api/endpoint';
import { type Expiry, expiryWords } from '@aplomb/domain/registers/expiry';
import type { LucideIcon } from 'lucide-react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RemoteList } from '@/api/queries';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { LongList } from '@/components/shared/LongList';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Sheet } from '@/components/shared/Sheet';
import { Row } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';
import { TitleBand } from '@/components/shared/TitleBand';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { removeEntry } from '@/controllers/registers/useRegisterForm';
import { useAddressState } from '@/controllers/shared/useAddressState';
import { useFormats } from '@/i18n/useFormats';
import type { EntryFormProps } from './RegisterForms';

export type RegisterName = 'instruments' | 'qualifications' | 'vehicles';
type AnyEntry = Expiry & { id: string; retired?: boolean };

interface RegisterProps<Entry> {
  name: RegisterName;
  icon: LucideIcon;
  tabs: ReactNode;
  list: RemoteList<Entry>;
  remove?: Endpoint;
  Form: ComponentType<EntryFormProps<Entry>>;
  titleOf(entry: Entry): string;
  detailOf(entry: Entry): string;
  children(entry: Entry): ReactNode;
}

function ExpiryPill({ entry }: { entry: AnyEntry }): ReactNode {
  const { t } = useTranslation('registers');
  const { say } = useFormats();
  if (entry.retired) return <Pill label={t('retired')} />;
  return <Pill tone={entry.flag === 'ok' ? 'green' : entry.flag} label={say(expiryWords(entry))} />;
}

/** What the three registers share: a list by urgency, the chosen entry, and its form. */
export function Register<Entry extends AnyEntry>({
  name,
  icon,
  tabs,
  list,
  remove,
  Form,
  titleOf,
  detailOf,
  children,
}: RegisterProps<Entry>): ReactNode {
  const { t } = useTranslation(['registers', 'common']);
  const { desk, phone } = useWindowSize();
  const [address, setAddress] = useAddressState<'entry'>();
  const [editing, setEditing] = useState<{ entry?: Entry }>();
  const chosen =
    list.data?.find(({ id }) => id === address.entry) ?? (desk ? list.data?.[0] : undefined);

  const details = chosen && (
    <>
      <TitleBand leading={<IconDisc icon={icon} />} title={titleOf(chosen)}>
        <ExpiryPill entry={chosen} />
      </TitleBand>
      <Row wrap>
        <Button
          icon={Pencil}
          label={t('common:edit')}
          onPress={() => setEditing({ entry: chosen })}
        />
        {remove && (
          <Button
            look="dangerOutline"
            icon={Trash}
            label={t('common:remove')}
            onPress={() => removeEntry(remove, chosen.id, titleOf(chosen))}
          />
        )}
      </Row>
      {children(chosen)}
    </>
  );
  const add = (round: boolean): ReactNode => (
    <Button round={round} icon={Plus} label={t(`add_${name}`)} onPress={() => setEditing({})} />
  );
  return (
    <Screen fixed title={t('title')} tools={tabs} actions={add(phone)}>
      <ListAndDetail
        detail={
          details && (
            <Card gap={16}>
              {details}
              <Notice tone="grey" text={t(`about_${name}`)} />
            </Card>
          )
        }
      >
        <LongList
          list={list}
          empty={
            <EmptyState icon={icon} title={t('empty')} hint={t(`about_${name}`)}>
              {add(false)}
            </EmptyState>
          }
          renderItem={(entry) => (
            <ListRow
              title={titleOf(entry)}
              detail={detailOf(entry)}
              selected={entry === chosen}
              leading={<IconDisc icon={icon} />}
              badge={<ExpiryPill entry={entry} />}
              onPress={() => setAddress({ entry: entry.id })}
            />
          )}
        />
      </ListAndDetail>
      {!desk && details && !editing && (
        <Sheet title={t(name)} onClose={() => setAddress({ entry: undefined })}>
          {details}
        </Sheet>
      )}
      {editing && (
        <Form
          entry={editing.entry}
          title={editing.entry ? titleOf(editing.entry) : t(`add_${name}`)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
