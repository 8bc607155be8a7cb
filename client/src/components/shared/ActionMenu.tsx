import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/constants/theme';
import { toastFailure } from '@/context/feedback';
import { Button, type ButtonProps } from './Button';
import { OptionRow } from './Options';
import { Popover } from './Popover';
import { Column } from './Stack';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  danger?: boolean;
  run(): unknown;
}

export type Actions = (MenuAction | false | null | undefined)[];

export function ActionList({ actions, onDone }: { actions: Actions; onDone?(): void }): ReactNode {
  const choose = async (run: MenuAction['run']): Promise<unknown> => {
    onDone?.();
    return run();
  };
  return (
    <Column gap={2}>
      {actions
        .filter((action) => !!action)
        .map(({ label, icon: Icon, danger, run }) => (
          <OptionRow
            key={label}
            label={label}
            danger={danger}
            leading={<Icon size={18} color={danger ? colors.danger : colors.muted} />}
            onPress={() => choose(run).catch(toastFailure)}
          />
        ))}
    </Column>
  );
}

export function ActionMenu({
  actions,
  label,
  look = 'outline',
}: { actions: Actions } & Partial<Pick<ButtonProps, 'label' | 'look'>>): ReactNode {
  const { t } = useTranslation();
  const title = label ?? t('moreActions');
  return (
    <Popover
      title={title}
      trigger={(open) => <Button round look={look} icon={Ellipsis} label={title} onPress={open} />}
    >
      {(close) => <ActionList actions={actions} onDone={close} />}
    </Popover>
  );
}
