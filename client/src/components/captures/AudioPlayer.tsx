import type { ReportEntry } from '@aplomb/domain/interventions/captures';
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { clockFace } from '@/components/field/Stopwatch';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { Column, Row } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { useCaptureSource } from '@/controllers/captures/useCaptureSource';
import { useFormats } from '@/i18n/useFormats';

/** Plays a report entry that has an `audioKey`. Its children, usually a button, end the row. */
export function AudioPlayer({
  entry,
  children,
}: PropsWithChildren<{ entry: ReportEntry }>): ReactNode {
  const { t } = useTranslation('captures');
  const { time } = useFormats();
  const player = useAudioPlayer(useCaptureSource(entry.id, entry.audioKey ?? ''), {
    updateInterval: 200,
  });
  const { playing, currentTime, duration, didJustFinish } = useAudioPlayerStatus(player);
  // A browser's recording does not state its own length.
  const length = entry.durationSec ?? (Number.isFinite(duration) ? duration : 0);
  const title = t('dictatedAt', { time: time(entry.createdAt) });

  const play = async (): Promise<void> => {
    await setAudioModeAsync({ playsInSilentMode: true });
    if (didJustFinish || currentTime >= duration) await player.seekTo(0);
    player.play();
  };
  return (
    <Band tint="page">
      <Button
        round
        look="navy"
        icon={playing ? Pause : Play}
        label={t(playing ? 'pause' : 'play')}
        onPress={playing ? () => player.pause() : play}
      />
      <Column grow gap={2}>
        <Row>
          <Text grow variant="secondary" weight="semibold" color="body">
            {title}
          </Text>
          <Text variant="small">{clockFace(playing ? currentTime : length)}</Text>
        </Row>
        <ProgressBar label={title} share={length > 0 ? currentTime / length : 0} />
      </Column>
      {children}
    </Band>
  );
}
