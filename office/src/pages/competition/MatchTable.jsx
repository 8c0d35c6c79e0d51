import { roundTitle } from '@pelota/rules/competition/stageText';
import { headed, t } from '@pelota/rules/language';
import { matchName, matchTitle, teamIdsOf } from '@pelota/rules/match/matches';
import { useFormContext, useWatch } from 'react-hook-form';
import { Link } from 'react-router';
import { useList } from '../../api.js';
import { Input, Select, Time } from '../../components/fields.jsx';
import { Action, Delete, Edit } from '../../components/Form.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { namedOptions } from '../../components/options.js';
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
      request={{ params: { matchId, homeTeamId, awayTeamId, scheduledAt, venue } }}
      ready={scheduledAt}
    />
  );
}

/** A venue that is the home side's follows it, as on the server. One that was chosen stays. */
function Sides({ teams }) {
  const form = useFormContext();
  const venueOf = teamId => teams.find(({ id }) => id === teamId)?.venue ?? '';
  function follow(teamId) {
    const { homeTeamId, venue } = form.getValues();
    if ((venue ?? '') === venueOf(homeTeamId)) form.setValue('venue', venueOf(teamId));
  }
  const options = namedOptions(teams);
  return (
    <>
      <Select name="homeTeamId" label={t('Home|side')} options={options} onChoose={follow} />
      <Select name="awayTeamId" label={t('Away|side')} options={options} />
    </>
  );
}

function Pairing({ competitionId }) {
  const read = useList(`/competitions/${competitionId}/teams`, undefined, { whole: true });
  return (
    <div className="grid">
      <Input name="round" label={t('Round')} />
      <Loaded read={read}>{teams => <Sides teams={teams} />}</Loaded>
    </div>
  );
}

/** A cup's rounds and teams come from its draw, so without a `competitionId` they are not offered. */
export const MatchFields = ({ competitionId }) => (
  <>
    {competitionId && <Pairing competitionId={competitionId} />}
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

const matchLink = match =>
  teamIdsOf(match).every(Boolean) ? (
    <Link to={`/reports/${match.id}`}>{matchTitle(match)}</Link>
  ) : (
    matchTitle(match)
  );

export const matchCell = match =>
  twoLines(matchLink(match), `${match.competitionName}, ${roundTitle(match)}`);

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

/** For the matches of one competition, which need not name it. */
export const OWN_COLUMNS = headed({
  ...COLUMNS,
  Match: match => twoLines(matchLink(match), roundTitle(match)),
});

function ChangeMatch({ match }) {
  const isPaired = match.bracketSlot === null && teamIdsOf(match).every(Boolean);
  return (
    <Edit
      name={t('Change|verb')}
      title={matchName(match)}
      path={`/staff/matches/${match.id}`}
      initial={match}
      sentWith={{ homeTeamId: ['venue', 'scheduledAt'] }}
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

/** Postpones a match that has no result, or reinstates one that is postponed. */
function Postpone({ match }) {
  if (match.ending) return null;
  const postponed = match.status === 'postponed';
  return (
    <Action
      name={postponed ? t('Reinstate') : t('Postpone')}
      route={`PATCH /staff/matches/${match.id}`}
      initial={{ postponed: !postponed }}
    >
      <p>
        {postponed
          ? t('{{match}} will be played on its old date. Its teams and officials will be told.', {
              match: matchName(match),
            })
          : t('{{match}} will wait for a new date. Its teams and officials will be told.', {
              match: matchName(match),
            })}
      </p>
    </Action>
  );
}

export const matchActions = match => (
  <>
    <Officials match={match} />
    <ChangeMatch match={match} />
  </>
);

export const matchMenu = match => (
  <>
    <Postpone match={match} />
    {!teamIdsOf(match).every(Boolean) && <ReplaceTeam match={match} />}
    {!match.ending && match.bracketSlot === null && (
      <Delete what={matchName(match)} path={`/staff/matches/${match.id}`}>
        {t('Its teams and officials will be told. Any draft of its report goes with it.')}
      </Delete>
    )}
  </>
);

export const MatchTable = props => (
  <Table
    url="/staff/matches"
    columns={COLUMNS}
    actions={matchActions}
    menu={matchMenu}
    {...props}
  />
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

export const ReviewTable = props => (
  <MatchTable
    params={{ needs: 'review' }}
    columns={REVIEW_COLUMNS}
    actions={reviewActions}
    menu={null}
    {...props}
  />
);

const CLASH_COLUMNS = headed({
  Match: COLUMNS.Match,
  When: COLUMNS.When,
  Clash: match => <Warnings lines={match.marks.map(markLine)} />,
});

export const ClashTable = props => (
  <MatchTable params={{ needs: 'clash' }} columns={CLASH_COLUMNS} {...props} />
);
