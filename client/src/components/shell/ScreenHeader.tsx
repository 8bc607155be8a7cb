import { type Href, useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FreshRecoveryCodes } from '@/components/access/FreshRecoveryCodes';
import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useWindowSize } from '@/context/useWindowSize';
import { useGoBack } from '@/device/leaving';
import { Bell } from './Bell';

export interface HeaderProps {
  title: string;
  /** Where Back leads when the screen was opened by its address. A screen with it has no capsule. */
  back?: Href;
  /** Stands in place of the title. */
  heading?: ReactNode;
  /** Search and filters: beside the title on a desk, under it on a phone. */
  tools?: ReactNode;
  /** Buttons before the bell. Make them `round` on a phone. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, back, heading, tools, actions }: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { desk } = useWindowSize();
  const centred = Boolean(back) && !desk;
  return (
    <Column>
      <Row>
        {back && (
          <Button
            round
            look="white"
            icon={ChevronLeft}
            label={t('back')}
            onPress={() => (router.canGoBack() ? goBack() : router.replace(back))}
          />
        )}
        {heading ?? (
          <Text
            variant="title"
            role="heading"
            aria-level={1}
            numberOfLines={centred ? 2 : 1}
            grow={!desk}
            style={[centred && styles.centred, desk && styles.beside]}
          >
            {title}
          </Text>
        )}
        {desk && (
          <Row wrap style={styles.tools}>
            {tools}
          </Row>
        )}
        {actions}
        <Bell />
      </Row>
      <FreshRecoveryCodes />
      {!desk && tools && <Row wrap>{tools}</Row>}
    </Column>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center', fontSize: 18, lineHeight: 22 },
  beside: { flexShrink: 1, marginRight: 12 },
  tools: { flexGrow: 1, flexShrink: 1, flexBasis: 0 },
});
