import type { Photo, Signature } from '@aplomb/domain/interventions/captures';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NightLayer } from '@/components/captures/NightLayer';
import { PhotoViewer } from '@/components/captures/PhotoViewer';
import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Stack';
import { StoredImage } from '@/components/shared/StoredImage';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii } from '@/constants/theme';
import { useWindowSize } from '@/context/useWindowSize';
import { useFormats } from '@/i18n/useFormats';
import { PhotoComparison } from './PhotoComparison';

interface TileProps {
  fileKey: string;
  label: string;
  caption: string;
  fit?: 'contain';
  onPress(): void;
}

function Tile({ fileKey, caption, fit, ...tap }: TileProps): ReactNode {
  const { phone } = useWindowSize();
  return (
    <View style={[styles.cell, { width: phone ? '33.33%' : '25%' }]}>
      <Tap {...tap} style={styles.tile}>
        <StoredImage
          fileKey={fileKey}
          alt={tap.label}
          contentFit={fit}
          style={fit ? styles.above : StyleSheet.absoluteFill}
        />
        <Text variant="small" weight="bold" color="white" numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
      </Tap>
    </View>
  );
}

/** A job's photos and signature, each opening full screen. */
export function Gallery({
  photos,
  signature,
}: {
  photos: Photo[];
  signature?: Signature | null;
}): ReactNode {
  const { t } = useTranslation(['record', 'captures']);
  const { time, dateTime } = useFormats();
  const [open, setOpen] = useState<Photo | 'comparison' | 'signature'>();
  if (photos.length === 0 && !signature) return null;

  const close = (): void => setOpen(undefined);
  const signedBy = t('signedBy', { name: signature?.signerName });
  const tools = ({ kind, caption }: Photo): ReactNode =>
    photos.some((other) => other.kind !== kind) && (
      <Column align="center" gap={8}>
        {caption !== '' && (
          <Text color="white" align="center">
            {caption}
          </Text>
        )}
        <Button
          look="night"
          icon={Columns2}
          label={t('compare')}
          onPress={() => setOpen('comparison')}
        />
      </Column>
    );
  return (
    <Row wrap gap={0} style={styles.grid}>
      {photos.map((photo) => (
        <Tile
          key={photo.id}
          fileKey={photo.fileKey}
          caption={t(`captures:${photo.kind}`)}
          label={t(`captures:photo_${photo.kind}`, { time: time(photo.takenAt) })}
          onPress={() => setOpen(photo)}
        />
      ))}
      {signature && (
        <Tile
          fit="contain"
          fileKey={signature.imageKey}
          caption={t('signed')}
          label={signedBy}
          onPress={() => setOpen('signature')}
        />
      )}
      {typeof open === 'object' && (
        <PhotoViewer photos={photos} firstId={open.id} tools={tools} onClose={close} />
      )}
      {open === 'comparison' && <PhotoComparison photos={photos} onClose={close} />}
      {open === 'signature' && signature && (
        <NightLayer title={signedBy} detail={dateTime(signature.signedAt)} onClose={close}>
          <StoredImage
            fileKey={signature.imageKey}
            size="print"
            contentFit="contain"
            alt={signedBy}
            style={styles.paper}
          />
        </NightLayer>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -3 },
  cell: { padding: 3 },
  tile: {
    aspectRatio: 1.25,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  above: { flex: 1 },
  caption: { paddingHorizontal: 9, paddingVertical: 3, backgroundColor: colors.caption },
  paper: {
    flex: 1,
    maxHeight: 420,
    marginVertical: 'auto',
    borderRadius: radii.band,
    backgroundColor: colors.white,
  },
});
