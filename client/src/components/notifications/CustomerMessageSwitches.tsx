import {
  customerMessageEndpoints,
  customerMessageKinds,
} from '@aplomb/domain/notifications/customerMessages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { change, useRemote } from '@/api/queries';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Loaded } from '@/components/shared/States';
import { Toggle } from '@/components/shared/Toggle';
import { useCan } from '@/context/session';

export function CustomerMessageSwitches(): ReactNode {
  const { t } = useTranslation('messages');
  const switches = useRemote(customerMessageEndpoints.read, {});
  const mayChange = useCan('manageCompany');

  const row = (kind: (typeof customerMessageKinds)[number], on: boolean): ReactNode =>
    mayChange ? (
      <Toggle
        key={kind}
        label={t(kind)}
        hint={t(`${kind}Hint`)}
        value={on}
        onChange={(value) => change(customerMessageEndpoints.update, { [kind]: value })}
      />
    ) : (
      <ListRow
        key={kind}
        title={t(kind)}
        detail={t(`${kind}Hint`)}
        trailing={<Pill tone={on ? 'green' : 'grey'} label={t(on ? 'on' : 'off')} />}
      />
    );
  return (
    <>
      <Loaded remote={switches} rows={4}>
        {(current) => customerMessageKinds.map((kind) => row(kind, current[kind]))}
      </Loaded>
      <Notice tone="grey" text={t('howTheyGo')} />
    </>
  );
}
