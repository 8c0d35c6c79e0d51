import { t } from '@pelota/rules/language';
import { rolesAfterMerge } from '@pelota/rules/people/accounts';
import { ROLE_TITLES } from '@pelota/rules/text/terms';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useList } from '../../api.js';
import { Action } from '../../components/Form.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { describeRecord } from './describeRecord.js';

const MOST_OFFERED = 8;

function addressLine(member, into) {
  if (!member.email || member.email === into.email) return null;
  if (member.validationStatus === 'rejected')
    return t('This record was rejected, so {{email}} gets no access to the one that stays.', {
      email: member.email,
    });
  return into.email
    ? t('They will sign in as {{email}}, and {{oldEmail}} will no longer work.', {
        email: into.email,
        oldEmail: member.email,
      })
    : t('They will go on signing in as {{email}}.', { email: member.email });
}

/** A role that only a sign-up asks for is given if staff leave it ticked. If not, the person is told. */
function AskedRoles({ member, into }) {
  const { field } = useController({ name: 'grantRoles' });
  const { asked, grantable } = rolesAfterMerge(member, into);
  if (!grantable) return null;
  return (
    <label>
      <input
        type="checkbox"
        checked={field.value}
        onChange={event => field.onChange(event.target.checked)}
      />
      {t('Also give the role that the sign-up asks for: {{roles}}', {
        roles: asked.map(role => ROLE_TITLES[role]).join(', '),
      })}
    </label>
  );
}

function SurvivorChoice({ member }) {
  const { field } = useController({ name: 'into' });
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), 200);
  const read = useList('/staff/users', { search }, { skip: !search });
  const into = field.value;

  function offer(found) {
    const others = found.filter(({ id }) => id !== member.id).slice(0, MOST_OFFERED);
    if (!others.length) return t('No other member has that name.');
    return others.map(other => (
      <button
        key={other.id}
        type="button"
        className="outline"
        onClick={() => {
          field.onChange(other);
          setTyped('');
        }}
      >
        {describeRecord(other)}
      </button>
    ));
  }
  return (
    <>
      <p>
        <strong>{t('Goes:|a record, in a merge')}</strong> {describeRecord(member)}
      </p>
      {into && (
        <p>
          <strong>{t('Stays:|a record, in a merge')}</strong> {describeRecord(into)}
        </p>
      )}
      <label>
        {into ? t('Keep another record instead') : t('The record that stays')}
        <input
          ref={input =>
            input?.setCustomValidity(into ? '' : t('Type a name, then choose the record.'))
          }
          placeholder={t('Type a name')}
          maxLength={100}
          value={typed}
          onChange={event => setTyped(event.target.value)}
          // not-a-message
          onKeyDown={event => event.key === 'Enter' && event.preventDefault()}
        />
      </label>
      {typed && search && (
        <div className="actions chosen">
          <Loaded read={read}>{offer}</Loaded>
        </div>
      )}
      {into && <AskedRoles member={member} into={into} />}
      <p className="quiet">
        {t(
          'Licenses, invoices, teams and results move to the record that stays, which keeps its name and birth date.',
        )}{' '}
        {into && addressLine(member, into)} {t('This cannot be undone.')}
      </p>
    </>
  );
}

/** A validated record is not offered up to a sign-up. */
const suggestedFor = ({ validationStatus, likelyRecord }) =>
  validationStatus === 'validated' && likelyRecord?.validationStatus !== 'validated'
    ? null
    : likelyRecord;

export const Merge = ({ member }) => (
  <Action
    name={t('Merge|verb')}
    title={t('Merge two records of one person')}
    route={`POST /staff/users/${member.id}/merge`}
    initial={{ into: suggestedFor(member), grantRoles: true }}
    toBody={({ into, grantRoles }) => ({ intoId: into.id, grantRoles })}
  >
    <SurvivorChoice member={member} />
  </Action>
);
