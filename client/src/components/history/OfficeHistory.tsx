import { historyEndpoints } from '@aplomb/domain/history/endpoints';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemote } from '@/api/queries';
import { SearchBox } from '@/components/shared/SearchBox';
import { Column } from '@/components/shared/Stack';
import { Loaded } from '@/components/shared/States';
import { ListAndDetail } from '@/components/shell/ListAndDetail';
import { Screen } from '@/components/shell/Screen';
import { useWindowSize } from '@/context/useWindowSize';
import { type History, type Subject, useHistory } from '@/controllers/history/useHistory';
import { ExportMenu } from './ExportMenu';
import { HistoryFigures } from './HistoryFigures';
import { HistoryFilters } from './HistoryFilters';
import { HistoryList } from './HistoryList';
import { JobStory } from './record/JobStory';

/** Beside a panel, rows have room for a date and a status from this window width. */
const ROOMY_DESK = 1280;

function StoryPanel({ id, history }: { id: string; history: History }): ReactNode {
  const story = useRemote(historyEndpoints.story, { id });
  return (
    <Loaded remote={story}>
      {(loaded) => <JobStory story={loaded} terms={history.search.terms} />}
    </Loaded>
  );
}

interface OfficeHistoryProps {
  title: string;
  subject?: Subject;
  /** What the subject pins: in place of the record on a desk, and above the list on a phone. */
  pinned?: ReactNode;
}

export function OfficeHistory({ title, subject, pinned }: OfficeHistoryProps): ReactNode {
  const { t } = useTranslation('history');
  const router = useRouter();
  const { desk, phone, width } = useWindowSize();
  const history = useHistory(subject);
  const { search, selection, select } = history;
  const opensBeside = desk && !pinned;
  const selectedId = opensBeside ? history.selectedId : undefined;
  const figures = <HistoryFigures history={history} />;
  return (
    <Screen
      fixed
      title={title}
      back={subject && '/history'}
      actions={<ExportMenu selection={selection} />}
      tools={
        <SearchBox
          grow
          label={t(phone ? 'searchShort' : 'search')}
          value={search.typed}
          onChange={search.type}
        />
      }
    >
      <ListAndDetail
        detail={
          pinned ??
          (selectedId && <StoryPanel key={selectedId} id={selectedId} history={history} />)
        }
      >
        <HistoryFilters history={history} />
        {desk && figures}
        <HistoryList
          history={history}
          wide={desk ? width >= ROOMY_DESK : !phone}
          selectedId={selectedId}
          onOpen={(id) => (opensBeside ? select(id) : router.push(`/history/${id}`))}
        >
          {!desk && (
            <Column gap={0}>
              {!search.q && pinned}
              {figures}
            </Column>
          )}
        </HistoryList>
      </ListAndDetail>
    </Screen>
  );
}
