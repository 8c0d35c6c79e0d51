import { entryChecker } from '@pelota/rules/competition/entries';
import { headed, t } from '@pelota/rules/language';
import { isSingles } from '@pelota/rules/match/formats';
import { TEAM_ROLES } from '@pelota/rules/people/accounts';
import { useWatch } from 'react-hook-form';
import { useList } from '../../api.js';
import { Input, SelectFrom } from '../../components/fields.jsx';
import { Action, Delete, Edit } from '../../components/Form.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { Section } from '../../components/Section.jsx';
import { People } from '../../components/People.jsx';
import { Rows } from '../../components/Table.jsx';
import { Warnings } from '../../components/Warnings.jsx';
import { ImportTeamsButton } from '../imports/ImportTeamsButton.jsx';
import { MoveTeam } from './MoveTeam.jsx';
import { inRole, namesIn } from './roster.js';
import { Withdraw } from './rulings/TeamRulings.jsx';

const valuesOf = team => ({
  ...team,
  player: inRole(team, 'player'),
  delegate: inRole(team, 'delegate'),
});

const membersIn = values =>
  TEAM_ROLES.flatMap(role => (values[role] ?? []).map(person => ({ ...person, role })));

const toBody = ({ competitionId, name, clubId, venue, ...values }) => ({
  competitionId,
  name,
  clubId,
  venue,
  members: membersIn(values).map(({ userId, role }) => ({ userId, role })),
});

function EntryWarnings({ warningsOf }) {
  const values = useWatch();
  return (
    <div role="status">
      <Warnings lines={warningsOf({ ...values, members: membersIn(values) })} />
    </div>
  );
}

const COLUMNS = headed({
  Club: 'clubName',
  Venue: 'venue',
  Players: namesIn('player'),
  Delegates: namesIn('delegate'),
});

export function Teams({ competition, teams, stages }) {
  const { id, kind, format, matchCount } = competition;
  const singles = isSingles({ kind, format });
  const warningsOf = entryChecker(teams);
  const review = useList(`/staff/competitions/${id}/entries`);
  const entries = new Map(review.data?.map(entry => [entry.teamId, entry]));
  const nameCell = team => (
    <>
      {team.name}
      <Warnings lines={entries.get(team.id)?.notes ?? []} />
    </>
  );
  const fields = (
    <>
      {kind !== 'individual' && <Input name="name" label={t('Name')} optional={singles} />}
      <SelectFrom name="clubId" label={t('Club')} url="/clubs" />
      <People
        name="player"
        label={kind === 'individual' ? t('Player') : t('Players')}
        memberRole="player"
        one={kind === 'individual'}
      />
      <People name="delegate" label={t('Delegates')} memberRole="delegate" />
      <Input name="venue" label={t('Home venue')} optional />
      <EntryWarnings warningsOf={warningsOf} />
    </>
  );
  const actions = team => (
    <Edit
      title={team.name}
      path={`/staff/teams/${team.id}`}
      toBody={toBody}
      initial={valuesOf(team)}
    >
      {fields}
    </Edit>
  );
  const menu = team => (
    <>
      {entries.get(team.id)?.hasMatches === false && (
        <MoveTeam team={team} competition={competition} />
      )}
      {matchCount > 0 && stages.length > 0 && <Withdraw team={team} stages={stages} />}
      <Delete what={team.name} path={`/staff/teams/${team.id}`}>
        {kind === 'cup'
          ? t('If it was drawn, the cup must be drawn again.')
          : t('Its matches go with it.')}
      </Delete>
    </>
  );
  return (
    <Section
      title={singles ? t('Entrants') : t('Teams')}
      actions={
        <>
          <ImportTeamsButton competitionId={id} />
          <Action
            main
            name={singles ? t('Add entrant') : t('Add team')}
            route="POST /staff/teams"
            toBody={toBody}
            initial={{ competitionId: id }}
          >
            {fields}
          </Action>
        </>
      }
    >
      {review.error && <Loaded read={review}>{() => null}</Loaded>}
      <Rows
        rows={teams}
        columns={headed({ Name: nameCell, ...COLUMNS })}
        actions={actions}
        menu={menu}
        empty={t('Nobody is entered yet.')}
      />
    </Section>
  );
}
