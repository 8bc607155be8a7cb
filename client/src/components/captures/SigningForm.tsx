import type { FieldJob } from '@aplomb/domain/field/days';
import Check from 'lucide-react-native/icons/check';
import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/shared/Button';
import { FormFailure } from '@/components/shared/form/Form';
import { mayDiscard } from '@/components/shared/form/FormSheet';
import { TextField } from '@/components/shared/form/TextField';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { useSigning } from '@/controllers/captures/useSigning';
import { useBackButton } from '@/device/useBackButton';
import { type Pad, SignaturePad } from '@/device/SignaturePad';

const SIDE_BY_SIDE_FROM = 560;

export function SigningForm({ job, onLeave }: { job: FieldJob; onLeave(): void }): ReactNode {
  const { t } = useTranslation(['captures', 'common']);
  const { width, height } = useWindowSize();
  const pad = useRef<Pad>(null);
  const { form, ink, noteStroke, clear } = useSigning(job, pad, onLeave);
  const leave = (): void =>
    void mayDiscard({ dirty: ink === 'drawn' }).then((agreed) => agreed && onLeave());
  useBackButton(leave);

  // Only styles change with the window, so that turning the phone never remounts the pad.
  const sideways = width > height && width >= SIDE_BY_SIDE_FROM;
  const buttons = (
    <Row>
      <Button round look="outline" icon={Eraser} label={t('common:clear')} onPress={clear} />
      <Button
        grow
        large
        look="success"
        icon={Check}
        busy={form.busy}
        label={t('confirmSignature')}
        onPress={form.submit}
      />
    </Row>
  );
  return (
    <Column grow style={sideways && styles.sideways}>
      <Column justify="space-between" style={sideways && styles.side}>
        <Column>
          <Row gap={12}>
            <Button round look="white" icon={X} label={t('common:close')} onPress={leave} />
            <Column grow gap={0}>
              <Text variant="heading" role="heading" aria-level={1}>
                {t('customerSignature')}
              </Text>
              <Text variant="secondary" numberOfLines={1}>
                {job.number} · {job.title}
              </Text>
            </Column>
          </Row>
          <TextField form={form} name="signerName" label={t('signerName')} autoComplete="off" />
          {!form.failure?.fields && <FormFailure form={form} />}
        </Column>
        {sideways && buttons}
      </Column>
      <Column grow style={[styles.pad, ink === 'missed' && styles.missed]}>
        <SignaturePad ref={pad} label={t('pad')} onStroke={noteStroke} />
        <Column style={styles.line}>
          {ink === 'missed' ? (
            <Text role="alert" weight="semibold" color="danger" align="center">
              {t('emptyPad')}
            </Text>
          ) : (
            <Text color="muted" align="center">
              {t('signHere')}
            </Text>
          )}
        </Column>
      </Column>
      {!sideways && buttons}
    </Column>
  );
}

const styles = StyleSheet.create({
  sideways: { flexDirection: 'row-reverse' },
  side: { width: '32%', minWidth: 220, maxWidth: 320 },
  pad: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.peach,
    borderRadius: radii.card,
    backgroundColor: colors.white,
  },
  missed: { borderColor: colors.danger },
  line: {
    position: 'absolute',
    left: 24,
    right: 24,
    bottom: '18%',
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.buttonOutline,
    pointerEvents: 'none',
  },
});
