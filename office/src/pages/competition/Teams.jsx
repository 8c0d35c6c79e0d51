import { TEAM_ROLES } from '@pelota/rules/accounts';
import { isSingles } from '@pelota/rules/formats';
import { Input, SelectFrom } from '../../parts/fields.jsx';
import { Action, Delete } from '../../parts/Form.jsx';
import { Part } from '../../parts/Part.jsx';
import { People } from '../../parts/People.jsx';
import { Rows } from '../../parts/Table.jsx';
import { Withdraw } from './rulings/TeamRulings.jsx';

const inRole = (team, role) => team.members.filter(member => member.role === role);
const names = role => team =>
  inRole(team, role)
    .map(member => member.fullName)
    .join(', ');

const toBody = team => ({
  ...team,
  members: TEAM_ROLES.flatMap(role => team[role].map(({ userId }) => ({ userId, role }))),
});

const COLUMNS = {
  Name: 'name',
  Club: 'clubName',
  Venue: 'venue',
  Players: names('player'),
  Delegates: names('delegate'),
};

export function Teams({ competition: { id, kind, format, matchCount }, teams, stages }) {
  const singles = isSingles({ kind, format });
  const fields = (
    <>
      {kind !== 'individual' && <Input name="name" label="Name" optional={singles} />}
      <SelectFrom name="clubId" label="Club" url="/clubs" />
      <People
        name="player"
        label={kind === 'individual' ? 'Player' : 'Players'}
        memberRole="player"
        one={kind === 'individual'}
      />
      <People name="delegate" label="Delegates" memberRole="delegate" />
      <Input name="venue" label="Home venue" optional />
    </>
  );
  const actions = team => (
    <>
      <Action
        name="Edit"
        title={team.name}
        button="Save"
        route={`PATCH /staff/teams/${team.id}`}
        toBody={toBody}
        initial={{ ...team, player: inRole(team, 'player'), delegate: inRole(team, 'delegate') }}
      >
        {fields}
      </Action>
      {matchCount > 0 && <Withdraw team={team} stages={stages} />}
      <Delete what={team.name} path={`/staff/teams/${team.id}`}>
        {kind === 'cup'
          ? 'If it was drawn, the cup must be drawn again.'
          : 'Its matches go with it.'}
      </Delete>
    </>
  );
  return (
    <Part
      title={singles ? 'Entrants' : 'Teams'}
      actions={
        <Action
          main
          name={singles ? 'Add entrant' : 'Add team'}
          route="POST /staff/teams"
          toBody={toBody}
          initial={{ competitionId: id }}
        >
          {fields}
        </Action>
      }
    >
      <Rows rows={teams} columns={COLUMNS} actions={actions} empty="Nobody is entered yet." />
    </Part>
  );
}
