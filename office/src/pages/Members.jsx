import { ERASING_TERMS, MEMBER_ROLES } from '@pelota/rules/accounts';
import { MEMBERS_CSV } from '../downloads.js';
import { Checks, Day, Input, SelectFrom } from '../parts/fields.jsx';
import { Action, Edit } from '../parts/Form.jsx';
import { inWords, wordOptions } from '../parts/options.js';
import { Part } from '../parts/Part.jsx';
import { Table } from '../parts/Table.jsx';
import { showDay } from '../time.js';
import { AlreadyRegistered } from './members/AlreadyRegistered.jsx';
import { describeRecord } from './members/describeRecord.js';
import { Merge } from './members/Merge.jsx';
import { Remark } from './members/Remark.jsx';

const FIELDS = (
  <>
    <Input name="fullName" label="Name" />
    <Input name="email" type="email" label="E-mail address" optional empty={null} />
    <Day name="birthDate" label="Birth date" />
    <SelectFrom name="clubId" label="Club" url="/clubs" optional />
    <Checks name="roles" label="Roles" options={wordOptions(MEMBER_ROLES)} />
  </>
);

export const PERSON_COLUMNS = {
  Name: 'fullName',
  'E-mail': 'email',
  'Birth date': row => showDay(row.birthDate),
  Club: 'clubName',
  Roles: row => row.roles.join(', '),
};

const actions = ({ id, ...member }) => (
  <>
    {member.validationStatus !== 'validated' && (
      <Action name="Validate" route={`POST /staff/users/${id}/validate`}>
        <p>
          {member.fullName} will get the sections of a {member.roles.join(' and ')}.
        </p>
      </Action>
    )}
    {member.validationStatus !== 'rejected' && (
      <Action name="Reject" route={`POST /staff/users/${id}/reject`}>
        <p>{member.fullName} will see only the open sections. You can validate them later.</p>
      </Action>
    )}
    <Edit
      title={member.fullName}
      path={`/staff/users/${id}`}
      initial={member}
      reread={send => send(`GET /staff/users/${id}`)}
    >
      {FIELDS}
    </Edit>
    <Merge member={{ id, ...member }} />
    <Action name="Erase" title={`Erase ${member.fullName}?`} route={`DELETE /staff/users/${id}`}>
      {ERASING_TERMS.map(terms => (
        <p key={terms}>{terms}</p>
      ))}
    </Action>
  </>
);

const nameCell = ({ fullName, likelyRecord }) => (
  <>
    {fullName}
    {likelyRecord && <Remark>May be the same person as {describeRecord(likelyRecord)}.</Remark>}
  </>
);

export const MemberTable = props => (
  <Table
    url="/staff/users"
    columns={{ ...PERSON_COLUMNS, Name: nameCell, Status: row => inWords(row.validationStatus) }}
    actions={actions}
    {...props}
  />
);

export function Members() {
  return (
    <Part
      page
      title="Members"
      actions={
        <Action main name="Add member" route="POST /staff/users" initial={{ roles: ['player'] }}>
          {FIELDS}
          <AlreadyRegistered />
        </Action>
      }
    >
      <MemberTable
        search="Name or e-mail"
        csv={MEMBERS_CSV}
        filters={{
          role: ['Role', wordOptions(MEMBER_ROLES)],
          validationStatus: ['Status', wordOptions(['pending', 'validated', 'rejected'])],
        }}
        empty="No members found. Add one, or import them from a spreadsheet."
      />
    </Part>
  );
}
