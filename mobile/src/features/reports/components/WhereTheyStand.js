import { isForTitle, seatsFrom } from '@pelota/rules/competition/qualifying';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { teamIdsOf } from '@pelota/rules/match/matches';
import { playsNext, toneOf } from '@pelota/rules/screens/tableRow';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useList } from '../../../api/hooks';
import { Callout } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Note } from '../../../components/Text';
import { TieSummary } from '../../matches/components/TieSummary';
import { useTie } from '../../matches/useTie';
import { StandingsRow } from '../../standings/components/StandingsRow';
import { listStages } from '../../standings/endpoints';
import { useTable } from '../../standings/useTable';

/** Who has gone on from this match's group, or from its tie, to each later stage. */
function Qualified({ seats, teamIds }) {
  const filled = seats
    .filter(seat => teamIds.includes(seat.teamId))
    .sort((a, b) => teamIds.indexOf(a.teamId) - teamIds.indexOf(b.teamId));
  const navigation = useNavigation();
  return [...new Set(filled.map(seat => seat.stage))].map(stage => (
    <Callout
      key={stage.id}
      tone={toneOf(stage)}
      icon="tournament"
      title={
        isForTitle(stage)
          ? t('Qualified for {{stage}}', { stage: stageTitle(stage) })
          : playsNext(stage)
      }
      detail={[...new Set(filled.filter(seat => seat.stage === stage).map(seat => seat.name))].join(
        ', ',
      )}
      onPress={() => navigation.push('Competition', { id: stage.competitionId, stageId: stage.id })}
    />
  ));
}

function Standing({ match, format, stages, inTie }) {
  const { competitionId: id, stageId } = match;
  const stage = stages.find(each => each.id === stageId && each.kind === 'groups');
  const { read, rulings } = useTable({ id, format }, stage, stages);
  const all = read.copyFrom ? [] : (read.data ?? []);
  const own = all.filter(({ row }) => teamIdsOf(match).includes(row.teamId));
  const group = stage ? all.filter(({ row }) => row.group === own[0]?.row.group) : own;
  return (
    <>
      <Qualified
        seats={seatsFrom(stages, stageId, rulings)}
        teamIds={group.map(({ row }) => row.teamId)}
      />
      {!inTie && (
        <View>
          {own.map((props, index) => (
            <StandingsRow key={props.row.teamId} {...props} index={index} count={own.length} />
          ))}
        </View>
      )}
    </>
  );
}

/** What a signed result has done to the table or the bracket. */
export function WhereTheyStand({ match, format }) {
  const navigation = useNavigation();
  const { competitionId: id, stageId, bracketSlot } = match;
  const { data: stages, copyFrom, error } = useList(listStages, id);
  const tie = useTie(match);
  return (
    <Section
      title={t('Where they stand')}
      link={{
        title: bracketSlot === null ? t('Full table') : t('Bracket'),
        onPress: () => navigation.push('Competition', { id, stageId }),
      }}
    >
      {tie.data && !tie.copyFrom && <TieSummary tie={tie.data} />}
      {stages && <Standing {...{ match, format, stages }} inTie={Boolean(tie.data)} />}
      {Boolean(copyFrom || error) && (
        <Note>{t('The table shows when there is a connection.')}</Note>
      )}
    </Section>
  );
}
