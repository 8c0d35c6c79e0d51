import { shortRoundTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { useList } from '../../../api/hooks';
import { useKeptPlace } from '../../../api/live';
import { PillStrip } from '../../../components/Choices';
import { MatchCard } from '../../../components/match/MatchCard';
import { ReadList } from '../../../components/ReadPage';
import { listMatches } from '../../matches/endpoints';
import { listRounds } from '../endpoints';

const noMatches = () => ({
  icon: 'calendar-blank-outline',
  title: t('No matches yet'),
  line: t('They appear here once the calendar is made.'),
});

export function ResultsTab({ competition, stage, followedId }) {
  const rounds = useList(listRounds, { id: competition.id, stageId: stage?.id });
  const [chosen, setChosen] = useState();
  const current = useKeptPlace(rounds.data?.find(each => each.current)?.round);
  const round = chosen ?? current;
  const matches = useList(listMatches, { stageId: stage?.id, round }, { skip: !round });

  if (!round) return <ReadList read={rounds} empty={noMatches()} />;
  return (
    <>
      <PillStrip
        label={t('Round')}
        options={(rounds.data ?? []).map(each => ({
          value: each.round,
          title: shortRoundTitle(each),
        }))}
        value={round}
        onChange={setChosen}
      />
      <ReadList
        key={round}
        read={{
          ...matches,
          data: matches.data && [...matches.data].sort((a, b) => a.group - b.group),
        }}
        empty={noMatches()}
      >
        {match => <MatchCard match={match} inCompetition followedId={followedId} />}
      </ReadList>
    </>
  );
}
