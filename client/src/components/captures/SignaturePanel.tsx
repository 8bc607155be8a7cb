import { useRouter } from 'expo-router';
import SignatureIcon from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { PanelProps } from '@/components/job/panel';
import { SigningSummary } from '@/components/reports/SigningSummary';
import { Button } from '@/components/shared/Button';
import { Section } from '@/components/shared/Card';
import { Pill } from '@/components/shared/Pill';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useSession } from '@/context/session';
import { useFormats } from '@/i18n/useFormats';
import { CaptureImage } from './CaptureImage';

export function SignaturePanel({ job, editable }: PanelProps): ReactNode {
  const { t } = useTranslation('captures');
  const router = useRouter();
  const { dateTime } = useFormats();
  const { requireSignature } = useSession().company;
  const { signature } = job;
  const need = requireSignature ? (
    <Pill tone="red" label={t('needed')} />
  ) : (
    <Pill label={t('optional')} />
  );
  const summary = editable && (
    <SigningSummary
      job={job}
      renderPhoto={({ id, fileKey, caption, kind }) => (
        <CaptureImage
          id={id}
          fileKey={fileKey}
          alt={caption || t(kind)}
          style={StyleSheet.absoluteFill}
        />
      )}
    />
  );
  return (
    <>
      {!signature && summary}
      <Section title={t('customerSignature')} aside={editable && !signature && need}>
        {signature ? (
          <Column gap={2} align="center" style={styles.signed}>
            <CaptureImage
              id={signature.id}
              fileKey={signature.imageKey}
              contentFit="contain"
              alt={t('signatureOf', { name: signature.signerName })}
              style={styles.strokes}
            />
            <Text variant="strong">{signature.signerName}</Text>
            <Text variant="small">{dateTime(signature.signedAt)}</Text>
          </Column>
        ) : (
          <Text variant="secondary">{t(editable ? 'readFirst' : 'notSigned')}</Text>
        )}
        {editable && (
          <Button
            large={!signature}
            look={signature ? 'outline' : 'navy'}
            icon={SignatureIcon}
            label={t(signature ? 'signAgain' : 'collectSignature')}
            onPress={() => router.push(`/jobs/${job.id}/sign`)}
          />
        )}
      </Section>
      {signature && summary}
    </>
  );
}

const styles = StyleSheet.create({
  signed: { padding: 12, borderWidth: 1, borderColor: colors.divider, borderRadius: radii.band },
  strokes: { width: '100%', height: 110 },
});
