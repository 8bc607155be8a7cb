import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';
import type { Question } from '@/context/feedback';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';

export function QuestionDialog({
  question,
  onAnswer,
}: {
  question: Question;
  onAnswer(confirmed: boolean): void;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={question.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onAnswer(false)}
    >
      <Column grow align="center" justify="center" style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text variant="figure" role="heading" aria-level={2}>
            {question.title}
          </Text>
          <Text>{question.body}</Text>
          <Row wrap style={styles.answers}>
            <Button
              grow
              look="outline"
              label={question.cancelLabel ?? t('cancel')}
              onPress={() => onAnswer(false)}
            />
            <Button
              grow
              look={question.destructive ? 'danger' : 'primary'}
              label={question.confirmLabel}
              onPress={() => onAnswer(true)}
            />
          </Row>
        </Card>
      </Column>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { padding: 20, backgroundColor: colors.scrim },
  dialog: { width: '100%', maxWidth: 420, padding: 24 },
  answers: { marginTop: 8 },
});
