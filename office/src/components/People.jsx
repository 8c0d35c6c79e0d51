import { messages, t } from '@pelota/rules/language';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useList, useSend } from '../api.js';
import { showDay } from '../time.js';
import { Loaded } from './Loaded.jsx';

const MOST_OFFERED = 8;
const NOBODY_FOUND = messages({
  member: 'No validated member has that name.',
  player: 'No validated player has that name.',
  delegate: 'No validated delegate has that name.',
});

/** Members found by name, as a list of `{userId, fullName}`. With `one` it holds one, unless `optional`. */
export function People({ name, label, memberRole, one, optional }) {
  const { field } = useController({ name, defaultValue: [] });
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), 200);
  const send = useSend();
  const among = { role: memberRole, validationStatus: 'validated' };
  const read = useList('/staff/users', { ...among, search }, { skip: !search });

  const without = userId => field.value.filter(person => person.userId !== userId);
  function add({ id, fullName }) {
    field.onChange([...(one ? [] : without(id)), { userId: id, fullName }]);
    setTyped('');
  }
  // Enter takes the one person who fits, even before the list has caught up with the typing.
  async function onKeyDown(event) {
    // not-a-message
    if (event.key !== 'Enter' || !typed.trim()) return;
    event.preventDefault();
    const params = { ...among, search: typed.trim() };
    // The list below shows a failure.
    const found = await send('GET /staff/users', null, { params }).catch(() => null);
    if (found?.items.length === 1) add(found.items[0]);
  }
  const fault = typed.trim()
    ? t('Choose the person from the list, or clear this field.')
    : one && !optional && !field.value.length && t('Type a name, then choose the person.');
  const offer = member => (
    <button key={member.id} type="button" className="outline" onClick={() => add(member)}>
      {t('Add {{fullName}} ({{clubAndBirthDate}})', {
        fullName: member.fullName,
        clubAndBirthDate: [member.clubName, showDay(member.birthDate)].filter(Boolean).join(', '),
      })}
    </button>
  );
  return (
    <div>
      <label>
        {label}
        <input
          ref={input => input?.setCustomValidity(fault || '')}
          placeholder={t('Type a name')}
          maxLength={100}
          value={typed}
          onKeyDown={onKeyDown}
          onChange={event => setTyped(event.target.value)}
        />
      </label>
      <div className="actions chosen">
        {typed && search && (
          <Loaded read={read}>
            {found =>
              found.length
                ? found.slice(0, MOST_OFFERED).map(offer)
                : NOBODY_FOUND[memberRole ?? 'member']
            }
          </Loaded>
        )}
        {field.value.map(({ userId, fullName }) => (
          <button
            key={userId}
            type="button"
            aria-label={t('Remove {{fullName}}', { fullName })}
            onClick={() => field.onChange(without(userId))}
          >
            {fullName} ×
          </button>
        ))}
      </div>
    </div>
  );
}
