import { t } from '@pelota/rules/language';
import { SIDES, maxSets } from '@pelota/rules/match/formats';
import { matchName, sideOf, teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { ENDING_TITLES, namesFrom } from '@pelota/rules/report/reportText';
import { ofTeam } from '@pelota/rules/report/starters';
import { useWatch } from 'react-hook-form';
import { Select, SelectFrom, Whole } from '../../../components/fields.jsx';
import { People } from '../../../components/People.jsx';
import { RulingAction } from './RulingAction.jsx';
import { Revoke } from './Rulings.jsx';

const NEITHER = 'neither';
const sideOptions = match => SIDES.map(side => [side, sideOf(match, side).name]);
const winnerIn = ({ winner }) => (SIDES.includes(winner) ? winner : null);

const asSeen = ({ id, homeTeamId, awayTeamId }) => ({ matchId: id, homeTeamId, awayTeamId });

const Award = ({ match }) => (
  <RulingAction
    name={t('Award|verb')}
    title={t('Award {{match}}', { match: matchName(match) })}
    competitionId={match.competitionId}
    termsOf={values =>
      values.winner && { kind: 'award', ...asSeen(match), winner: winnerIn(values) }
    }
  >
    <p>{t('It will count as a walkover. Any signed report stays as it is.')}</p>
    <Select
      name="winner"
      label={t('Award it to')}
      options={[...sideOptions(match), [NEITHER, t('Neither side')]]}
    />
  </RulingAction>
);

const isBegun = set => SIDES.some(side => Number.isFinite(set?.[side]));

function PaperFields({ match, format }) {
  const [ending, typed] = useWatch({ name: ['ending', 'sets'] });
  const sets = Array.from(
    { length: ending === 'walkover' ? 0 : maxSets(format) },
    (_, index) => index,
  );
  return (
    <>
      <div className="grid">
        <Select name="ending" label={t('Ending')} options={Object.entries(ENDING_TITLES)} />
        {ending !== 'played' && (
          <Select
            name="winner"
            label={t('Winner')}
            options={[
              ...sideOptions(match),
              ...(ending === 'walkover' ? [[NEITHER, t('Neither side came')]] : []),
            ]}
          />
        )}
      </div>
      <div className="grid">
        {SIDES.map(side => (
          <div key={side}>
            <People
              name={side}
              label={t('Starters of {{name}}', { name: sideOf(match, side).name })}
              memberRole="player"
            />
          </div>
        ))}
      </div>
      {sets.map(index => (
        <div key={index} className="grid">
          {SIDES.map(side => (
            <Whole
              key={side}
              name={`sets.${index}.${side}`}
              label={t('Set {{number}}, {{name}}', {
                number: index + 1,
                name: sideOf(match, side).name,
              })}
              min={0}
              required={isBegun(typed?.[index])}
            />
          ))}
        </div>
      ))}
    </>
  );
}

function PaperResult({ bundle: { match, format, players, report } }) {
  const startersOf = side =>
    ofTeam(report.starters, sideOf(match, side).teamId).map(({ userId }) => ({
      userId,
      fullName: namesFrom(players)(userId),
    }));
  function termsOf(values) {
    const typed = (values.sets ?? []).filter(isBegun);
    const sets =
      values.ending === 'walkover'
        ? []
        : typed.map(({ home, away }) => ({ home: home ?? 0, away: away ?? 0 }));
    const starters = SIDES.flatMap(side =>
      values[side].map(({ userId }) => ({ teamId: sideOf(match, side).teamId, userId })),
    );
    return {
      kind: 'result',
      ...asSeen(match),
      ending: values.ending ?? undefined,
      winner: winnerIn(values),
      sets,
      starters,
    };
  }
  return (
    <RulingAction
      name={t('Enter paper result')}
      title={t('Result of {{match}}', { match: matchName(match) })}
      button={t('Enter result')}
      competitionId={match.competitionId}
      initial={{ ending: 'played', home: startersOf('home'), away: startersOf('away') }}
      termsOf={termsOf}
      isBegun={values => values.winner || termsOf(values).sets.length > 0}
    >
      <PaperFields match={match} format={format} />
    </RulingAction>
  );
}

function Replace({ match }) {
  const known = teamIdsOf(match).filter(Boolean);
  const reserves = rows =>
    rows
      .filter(row => !row.stillIn && !row.withdrawn && !known.includes(row.teamId))
      .map(row => [row.teamId, row.name]);
  return (
    <RulingAction
      name={t('Replace a team')}
      title={t('Replace a team in {{match}}', { match: matchName(match) })}
      competitionId={match.competitionId}
      termsOf={({ teamId, byTeamId }) =>
        teamId && byTeamId && { kind: 'replacement', matchId: match.id, teamId, byTeamId }
      }
    >
      <Select
        name="teamId"
        label={t('Team that leaves')}
        options={known.map(id => [id, teamName(match, id)])}
      />
      <SelectFrom
        name="byTeamId"
        label={t('Team that takes its place')}
        url={`/competitions/${match.competitionId}/standings`}
        toOptions={reserves}
      />
      <p className="quiet">{t("A reserve must first be added to the competition's teams.")}</p>
    </RulingAction>
  );
}

/** Offered for a tie of a knockout that has a known side and has not been played. */
export const ReplaceTeam = ({ match }) =>
  match.bracketSlot !== null &&
  teamIdsOf(match).some(Boolean) &&
  (!match.ending || match.ruling?.kind === 'withdrawal') && <Replace match={match} />;

/** The rulings that can be made on a match, from its bundle. */
export function MatchRulings({ bundle, isSigned }) {
  const { match } = bundle;
  const isDecided = match.annulled || ['award', 'result'].includes(match.ruling?.kind);
  return (
    <>
      {!isDecided && !isSigned && <PaperResult bundle={bundle} />}
      {!isDecided && <Award match={match} />}
      <ReplaceTeam match={match} />
      {match.ruling && <Revoke ruling={match.ruling} />}
    </>
  );
}
