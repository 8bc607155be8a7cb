import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { JobStory } from '@/components/history/record/JobStory';
import { Loaded } from '@/components/shared/States';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';

export function JobRecord(): ReactNode {
  const { t } = useTranslation('record');
  const { desk } = useWindowSize();
  const { id } = useLocalSearchParams<{ id: string }>();
  const story = useRemote(historyEndpoints.story, { id });
  return (
    <Screen title={story.data?.job.number ?? t('title')} back="/history" maxWidth={1280}>
      <Loaded remote={story}>
        {(loaded) => <JobStory key={id} story={loaded} twoColumns={desk} />}
      </Loaded>
    </Screen>
  );
}
