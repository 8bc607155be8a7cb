import type { ReactNode } from 'react';
import { useWindowSize } from '@/context/useWindowSize';
import { ActionMenu, type Actions } from './ActionMenu';
import { Button } from './Button';
import { Row } from './Stack';

/** A record's actions on one line: `first` as buttons, as far as they fit, and the rest in a menu. */
export function ActionBar({ first, more }: { first: Actions; more: Actions }): ReactNode {
  const { phone } = useWindowSize();
  const offered = first.filter((action) => !!action);
  const buttons = phone ? offered.slice(0, 2) : offered;
  const inMenu = [...offered.slice(buttons.length), ...more].filter(Boolean);
  return (
    <Row wrap={!phone}>
      {buttons.map(({ label, icon, run }, rank) => (
        <Button
          key={label}
          look={rank === 0 ? 'primary' : 'outline'}
          grow={phone && rank === 0}
          round={phone && rank > 0}
          icon={phone && rank === 0 ? undefined : icon}
          label={label}
          onPress={run}
        />
      ))}
      {inMenu.length > 0 && <ActionMenu actions={inMenu} />}
    </Row>
  );
}
