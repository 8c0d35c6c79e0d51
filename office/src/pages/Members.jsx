import { headed, t, tn } from '@pelota/rules/language';
import { ERASING_TERMS, MEMBER_ROLES } from '@pelota/rules/people/accounts';
import { MEMBERS_CSV } from '../downloads.js';
import { Checks, Day, Input, SelectFrom } from '../components/fields.jsx';
import { Action, Edit } from '../components/Form.jsx';
import { roleOptions } from '../components/options.js';
import { Section } from '../components/Section.jsx';
import { Table } from '../components/Table.jsx';
import { showDay } from '../time.js';
import { VALIDATION_TITLES, roleList } from '../titles.js';
import { AlreadyRegistered } from './members/AlreadyRegistered.jsx';
import { describeRecord } from './members/describeRecord.js';
import { Merge } from './members/Merge.jsx';
import { Remark } from './members/Remark.jsx';
import { SharedAddress } from './members/SharedAddress.jsx';

const MemberFields = ({ memberId }) => (
  <>
    <Input name="fullName" label={t('Name')} />
    <Input name="email" type="email" label={t('E-mail address')} optional empty={null} />
    <SharedAddress memberId={memberId} />
    <Day name="birthDate" label={t('Birth date')} />
    <SelectFrom name="clubId" label={t('Club')} url="/clubs" optional />
    <Checks name="roles" label={t('Roles')} options={roleOptions(MEMBER_ROLES)} />
  </>
);

export const PERSON_COLUMNS = headed({
  Name: 'fullName',
  'E-mail': 'email',
  'Birth date': row => showDay(row.birthDate),
  Club: 'clubName',
  Roles: roleList,
});

/** For such a sign-up, merging is the next thing to do, so it is not put away in the menu. */
const isLikelyDouble = member => member.validationStatus === 'pending' && member.likelyRecord;

const actions = ({ id, ...member }) => (
  <>
    {member.validationStatus !== 'validated' && (
      <Action name={t('Validate')} route={`POST /staff/users/${id}/validate`}>
        <p>
          {tn(
            member.roles.length,
            '{{fullName}} will get the sections of this role: {{roles}}.',
            '{{fullName}} will get the sections of these roles: {{roles}}.',
            {
              fullName: member.fullName,
              roles: roleList(member),
            },
          )}
        </p>
      </Action>
    )}
    {isLikelyDouble(member) && <Merge member={{ id, ...member }} />}
    <Edit title={member.fullName} path={`/staff/users/${id}`} initial={member}>
      <MemberFields memberId={id} />
    </Edit>
  </>
);

const menu = ({ id, ...member }) => (
  <>
    {!isLikelyDouble(member) && <Merge member={{ id, ...member }} />}
    {member.validationStatus !== 'rejected' && (
      <Action danger name={t('Reject')} route={`POST /staff/users/${id}/reject`}>
        <p>
          {t('{{fullName}} will see only the open sections. You can validate them later.', {
            fullName: member.fullName,
          })}
        </p>
      </Action>
    )}
    <Action
      danger
      name={t('Erase')}
      title={t('Erase {{fullName}}?', { fullName: member.fullName })}
      route={`DELETE /staff/users/${id}`}
    >
      {ERASING_TERMS.map(terms => (
        <p key={terms}>{t(terms)}</p>
      ))}
    </Action>
  </>
);

const nameCell = ({ fullName, likelyRecord }) => (
  <>
    {fullName}
    {likelyRecord && (
      <Remark>
        {t('May be the same person as {{member}}.', {
          member: describeRecord(likelyRecord),
        })}
      </Remark>
    )}
  </>
);

export const MemberTable = props => (
  <Table
    url="/staff/users"
    columns={headed({
      ...PERSON_COLUMNS,
      Name: nameCell,
      Status: row => VALIDATION_TITLES[row.validationStatus],
    })}
    actions={actions}
    menu={menu}
    {...props}
  />
);

export function Members() {
  return (
    <Section
      page
      title={t('Members')}
      actions={
        <Action
          main
          name={t('Add member')}
          route="POST /staff/users"
          initial={{ roles: ['player'] }}
        >
          <MemberFields />
          <AlreadyRegistered />
        </Action>
      }
    >
      <MemberTable
        search={t('Name or e-mail')}
        csv={MEMBERS_CSV}
        filters={{
          role: [t('Role'), roleOptions(MEMBER_ROLES)],
          validationStatus: [t('Status'), Object.entries(VALIDATION_TITLES)],
        }}
        empty={t('No members found. Add one, or import them from a spreadsheet.')}
      />
    </Section>
  );
}
