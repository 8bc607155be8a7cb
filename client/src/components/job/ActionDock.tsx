import type { FieldJob } from '@aplomb/domain/field/days';
import { jobProblems } from '@aplomb/domain/interventions/problems';
import { useRouter } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Hand from 'lucide-react-native/icons/hand';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { NextStep } from '@/components/field/NextStep';
import { Button } from '@/components/shared/Button';
import { Column, Row } from '@/components/shared/Stack';
import { Tap } from '@/components/shared/Tap';
import { Text } from '@/components/shared/Text';
import { colors, radii, sizes } from '@/constants/theme';
import { toastFailure } from '@/context/feedback';
import { useCompletion } from '@/controllers/field/useCompletion';
import type { JobPart } from '@/controllers/field/useJobParts';
import { useFormats } from '@/i18n/useFormats';
import { OutcomeSheet } from './OutcomeSheet';
import { ReasonSheet } from './ReasonSheet';

export function ActionDock({
  job,
  onShowPart,
}: {
  job: FieldJob;
  onShowPart(part: JobPart): void;
}): ReactNode {
  const { t } = useTranslation('field');
  const { say } = useFormats();
  const { missing, obstacles, complete } = useCompletion(job);
  const router = useRouter();
  const [asking, setAsking] = useState<'outcome' | 'reason' | null>(null);

  const onSite = job.status === 'in_progress';
  const askOutcome = (): void => {
    Keyboard.dismiss();
    const left = obstacles();
    if (!left[0]) return setAsking('outcome');
    toastFailure(jobProblems.incomplete(left));
    onShowPart(left[0].part);
  };
  const close = (): void => setAsking(null);
  const leave = (): void => router.dismissTo('/today');
  const WayOut = onSite ? Hand : CalendarClock;
  return (
    <Column gap={8} style={styles.dock}>
      {onSite && missing.length > 0 && (
        <Text
          variant="secondary"
          weight="semibold"
          color="peach"
          align="center"
          style={styles.missing}
        >
          {say(jobProblems.incomplete(missing).text)}
        </Text>
      )}
      <Row>
        <Tap onPress={() => setAsking('reason')} style={styles.wayOut}>
          <WayOut size={20} color={colors.white} />
          <Text variant="small" color="nightText">
            {t(onSite ? 'haltShort' : 'postpone')}
          </Text>
        </Tap>
        <Column grow>
          {onSite ? (
            <Button
              large
              look="success"
              icon={CheckCheck}
              label={t('complete')}
              onPress={askOutcome}
            />
          ) : (
            <NextStep job={job} />
          )}
        </Column>
      </Row>
      {asking === 'outcome' && (
        <OutcomeSheet onClose={close} onComplete={(outcome) => complete(outcome).then(leave)} />
      )}
      {asking === 'reason' && (
        <ReasonSheet
          job={job}
          purpose={onSite ? 'halt' : 'postpone'}
          onClose={close}
          onDone={leave}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  dock: { padding: 10, borderRadius: radii.card + 6, backgroundColor: colors.night },
  missing: { paddingHorizontal: 10, paddingTop: 2 },
  wayOut: {
    minHeight: sizes.mainButton,
    paddingHorizontal: 10,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.band,
  },
});
