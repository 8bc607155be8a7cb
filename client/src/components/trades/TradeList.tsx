import { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { change } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { Card } from '@/components/shared/Card';
import { ListRow } from '@/components/shared/ListRow';
import { Scroller } from '@/components/shared/Scroller';
import { Column, Row } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { Toggle } from '@/components/shared/Toggle';
import { useFormats } from '@/i18n/useFormats';
import { TradeDisc } from './TradeDisc';

export function TradeList({
  selected,
  onOpen,
}: {
  selected?: string;
  onOpen(code: string): void;
}): ReactNode {
  const { t } = useTranslation('trades');
  const { say } = useFormats();
  const { remote } = useTrades();
  return (
    <Loaded remote={remote} rows={8}>
      {(trades) => (
        <Card grow style={styles.card}>
          <Scroller gap={2} contentContainerStyle={styles.rows}>
            {trades.map(({ code, names, active, jobTypes }) => (
              <Row key={code}>
                <Column grow>
                  <ListRow
                    title={say(names)}
                    leading={<TradeDisc type={code} />}
                    selected={code === selected}
                    onPress={() => onOpen(code)}
                    detail={
                      active
                        ? t('jobTypeCount', {
                            count: jobTypes.filter(({ archived }) => !archived).length,
                          })
                        : t('switchedOff')
                    }
                  />
                </Column>
                <Toggle
                  bare
                  label={t('offer', { name: say(names) })}
                  value={active}
                  onChange={(on) => change(tradeEndpoints.update, { code, active: on })}
                />
              </Row>
            ))}
          </Scroller>
        </Card>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  rows: { padding: 10, paddingRight: 16 },
});
