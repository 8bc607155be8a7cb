import PanelRightOpen from 'lucide-react-native/icons/panel-right-open';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Scroller } from '@/components/shared/Scroller';
import { Column, Row } from '@/components/shared/Stack';
import { EmptyState } from '@/components/shared/States';
import { radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';

interface ListAndDetailProps {
  detail: ReactNode;
  /** The panel's share of the width. */
  share?: `${number}%`;
}

/** A list with a detail panel on a desk. Narrower windows get the list, whose rows open a page. */
export function ListAndDetail({
  detail,
  share = '40%',
  children,
}: PropsWithChildren<ListAndDetailProps>): ReactNode {
  const { t } = useTranslation();
  const { desk } = useWindowSize();
  return (
    <Row grow gap={14} align="stretch">
      <Column grow>{children}</Column>
      {desk && (
        <Scroller style={[styles.panel, { width: share }]} contentContainerStyle={styles.content}>
          {detail || (
            <EmptyState
              icon={PanelRightOpen}
              title={t('nothingOpen')}
              hint={t('nothingOpenHint')}
            />
          )}
        </Scroller>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, minWidth: 360, borderRadius: radii.card },
  content: { flexGrow: 1 },
});
