import { roundTitle } from '@pelota/rules/competition/stageText';
import { headed, t } from '@pelota/rules/language';
import { matchName, matchTitle, teamIdsOf } from '@pelota/rules/match/matches';
import { useWatch } from 'react-hook-form';
import { Link } from 'react-router';
import { Input, SelectFrom, Time } from '../../components/fields.jsx';
import { Action, Delete, Edit } from '../../components/Form.jsx';
import { Table } from '../../components/Table.jsx';
import { AskedWarnings, Warnings } from '../../components/Warnings.jsx';
import { When } from '../../components/When.jsx';
import { markLine } from '../matches/marks.js';
import { Officials } from './Officials.jsx';
import { ReplaceTeam } from './rulings/MatchRulings.jsx';
import { ResultCell } from './rulings/ResultCell.jsx';

function DateWarnings() {
  const { id: matchId, competitionId, homeTeamId, awayTeamId, scheduledAt, venue } = useWatch();
  return (
    <AskedWarnings
      url={`/staff/competitions/${competitionId}/date-warnings`}
      params={{ matchId, homeTeamId, awayTeamId, scheduledAt, venue }}
      ready={scheduledAt}
    />
  );
}

/** A cup's rounds and teams come from its draw, so without a `competitionId` they are not offered. */
export const MatchFields = ({ competitionId }) => (
  <>
    {competitionId && (
      <div className="grid">
        <Input name="round" label={t('Round')} />
        <SelectFrom
          name="homeTeamId"
          label={t('Home|side')}
          url={`/competitions/${competitionId}/teams`}
        />
        <SelectFrom
          name="awayTeamId"
          label={t('Away|side')}
          url={`/competitions/${competitionId}/teams`}
        />
      </div>
    )}
    <Time name="scheduledAt" label={t('Date and time')} />
    <Input name="venue" label={t('Venue')} optional />
    <DateWarnings />
  </>
);

const twoLines = (first, second) => (
  <>
    {first}
    <br />
    <small className="quiet">{second}</small>
  </>
);

export const matchCell = match =>
  twoLines(
    teamIdsOf(match).every(Boolean) ? (
      <Link to={`/reports/${match.id}`}>{matchTitle(match)}</Link>
    ) : (
      matchTitle(match)
    ),
    `${match.competitionName}, ${roundTitle(match)}`,
  );

export const stateCell = match => <ResultCell match={match} />;

const COLUMNS = headed({
  Match: matchCell,
  When: match => twoLines(<When at={match.scheduledAt} />, match.venue),
  State: stateCell,
  Officials: match =>
    match.officials
      .map(({ fullName, unavailable }) =>
        unavailable ? t('{{fullName}} (unavailable)', { fullName }) : fullName,
      )
      .join(', '),
});

export function ChangeMatch({ match }) {
  const isPaired = match.bracketSlot === null && teamIdsOf(match).every(Boolean);
  return (
    <Edit
      name={t('Change|verb')}
      title={matchName(match)}
      path={`/staff/matches/${match.id}`}
      initial={match}
    >
      <MatchFields competitionId={isPaired && match.competitionId} />
      {!match.ending && (
        <p className="quiet">
          {t('With a new date, both teams are told and are asked the survey again.')}
        </p>
      )}
    </Edit>
  );
}

function actions(match) {
  const route = `PATCH /staff/matches/${match.id}`;
  const inCup = match.bracketSlot !== null;
  const postponed = match.status === 'postponed';
  return (
    <>
      <Officials match={match} />
      {!teamIdsOf(match).every(Boolean) && <ReplaceTeam match={match} />}
      <ChangeMatch match={match} />
      {!match.ending && (
        <Action
          name={postponed ? t('Reinstate') : t('Postpone')}
          route={route}
          initial={{ postponed: !postponed }}
        >
          <p>
            {postponed
              ? t(
                  '{{match}} will be played on its old date. Its teams and officials will be told.',
                  { match: matchName(match) },
                )
              : t('{{match}} will wait for a new date. Its teams and officials will be told.', {
                  match: matchName(match),
                })}
          </p>
        </Action>
      )}
      {!match.ending && !inCup && (
        <Delete what={matchName(match)} path={`/staff/matches/${match.id}`}>
          {t('Its teams and officials will be told. Any draft of its report goes with it.')}
        </Delete>
      )}
    </>
  );
}

export const MatchTable = props => (
  <Table url="/staff/matches" columns={COLUMNS} actions={actions} {...props} />
);

const dealtWith = ({ id: matchId, review }) => (
  <Action
    name={t('Dealt with')}
    route={`POST /staff/reports/${matchId}/dealt-with`}
    initial={{ revision: review?.revision }}
  >
    <p>
      {t('The report leaves this list and stays as it was signed. To rule on it, open the match.')}
    </p>
  </Action>
);

const reviewActions = match => (
  <>
    <ChangeMatch match={match} />
    {dealtWith(match)}
  </>
);

const REVIEW_COLUMNS = headed({
  Match: COLUMNS.Match,
  State: COLUMNS.State,
  'To look at': match => <span className="lines">{match.review?.concerns.join('\n')}</span>,
});

export const ReviewTable = () => (
  <MatchTable
    params={{ needs: 'review' }}
    columns={REVIEW_COLUMNS}
    actions={reviewActions}
    empty={t('No signed report is waiting to be looked at.')}
  />
);

const CLASH_COLUMNS = headed({
  Match: COLUMNS.Match,
  When: COLUMNS.When,
  Clash: match => <Warnings lines={match.marks.map(markLine)} />,
});

export const ClashTable = () => (
  <MatchTable
    params={{ needs: 'clash' }}
    columns={CLASH_COLUMNS}
    empty={t('No court, team or official is booked twice in the next three months.')}
  />
);
