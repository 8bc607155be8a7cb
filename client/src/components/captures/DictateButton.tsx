import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stopwatch } from '@/components/field/Stopwatch';
import { IconDisc } from '@/components/shared/Avatar';
import { Button } from '@/components/shared/Button';
import { Band } from '@/components/shared/Card';
import { Sheet } from '@/components/shared/Sheet';
import { Column } from '@/components/shared/Stack';
import { Text } from '@/components/shared/Text';
import { Toggle } from '@/components/shared/Toggle';
import { useBusy } from '@/components/shared/useBusy';
import { colors } from '@/constants/theme';
import { useSession } from '@/context/session';
import type { Dictation } from '@/controllers/captures/useDictation';
import { choose, useChoices } from '@/offline/choices';
import { PermissionNotice } from './PermissionNotice';

export function DictateButton({
  dictation,
  editable,
}: {
  dictation: Dictation;
  editable: boolean;
}): ReactNode {
  const { t } = useTranslation('captures');
  const { live, words, refused, start, finish } = dictation;
  const [saving, stop] = useBusy(finish);
  return (
    <>
      {refused && <PermissionNotice refused="microphone" />}
      {editable && <Button large look="navy" icon={Mic} label={t('dictate')} onPress={start} />}
      {live && (
        <Sheet
          title={t('dictating')}
          onClose={stop}
          footer={
            <Button large icon={Square} busy={saving} label={t('stopDictating')} onPress={stop} />
          }
        >
          <Column align="center" gap={8}>
            <IconDisc icon={Mic} size={72} fill={colors.danger} />
            <Stopwatch variant="headline" color="strong" since={live.since} />
          </Column>
          <Band tint="page">
            <Text grow aria-live="polite" color={words ? 'strong' : 'muted'}>
              {words || t(live.transcribed ? 'listening' : 'recordingAlone')}
            </Text>
          </Band>
        </Sheet>
      )}
    </>
  );
}

/** Lets someone change their mind, once the first dictation has put the question. */
export function TranscriptionSwitch(): ReactNode {
  const { t } = useTranslation('captures');
  const { user } = useSession();
  const { transcribes } = useChoices(user.id);
  return (
    transcribes !== undefined && (
      <Toggle
        label={t('transcribeSwitch')}
        hint={t('transcribeSwitchHint')}
        value={transcribes}
        onChange={(on) => choose(user.id, { transcribes: on })}
      />
    )
  );
}
