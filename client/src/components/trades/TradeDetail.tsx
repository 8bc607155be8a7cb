import { tradeEndpoints } from '@aplomb/domain/trades/endpoints';
import Pencil from 'lucide-react-native/icons/pencil';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { change } from '@/api/queries';
import { useTrades } from '@/api/trades';
import { Button } from '@/components/shared/Button';
import { Band, Card } from '@/components/shared/Card';
import { Notice } from '@/components/shared/Notice';
import { Pill } from '@/components/shared/Pill';
import { Row } from '@/components/shared/Stack';
import { EmptyState, Loaded } from '@/components/shared/States';
import { Text } from '@/components/shared/Text';
import { useFormats } from '@/i18n/useFormats';
import { TradeSheet } from './editor/TradeSheet';
import { TradeChecklists } from './TradeChecklists';
import { TradeDisc } from './TradeDisc';
import { TradeJobTypes } from './TradeJobTypes';

export function TradeDetail({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('trades');
  const { say } = useFormats();
  const trades = useTrades();
  const [editing, setEditing] = useState(false);
  const trade = trades.trade(code);
  if (!trade)
    return (
      <Loaded remote={trades.remote}>
        {() => <EmptyState icon={Wrench} title={t('unknownTrade')} hint={t('unknownTradeHint')} />}
      </Loaded>
    );
  return (
    <>
      <Card tight>
        <Band tint="cream">
          <TradeDisc type={code} size={52} />
          <Text grow variant="figure" role="heading" aria-level={2}>
            {say(trade.names)}
          </Text>
          <Button
            round
            look="white"
            icon={Pencil}
            label={t('editTrade')}
            onPress={() => setEditing(true)}
          />
        </Band>
        <Row wrap style={styles.skills}>
          <Text variant="label">{t('skills')}</Text>
          {trade.skills.map(
            (skill) => !skill.archived && <Pill key={skill.code} label={say(skill.names)} />,
          )}
        </Row>
        {!trade.active && (
          <Notice title={t('switchedOff')} text={t('switchedOffHint')}>
            <Button
              look="white"
              label={t('switchOn')}
              onPress={() => change(tradeEndpoints.update, { code, active: true })}
            />
          </Notice>
        )}
      </Card>
      <TradeJobTypes trade={trade} />
      <TradeChecklists trade={code} />
      {editing && <TradeSheet trade={trade} onClose={() => setEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ skills: { paddingHorizontal: 12, paddingVertical: 6 } });
