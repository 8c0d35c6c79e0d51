import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useList } from '../api.js';
import { showDay } from '../time.js';
import { Loaded } from './Loaded.jsx';

const MOST_OFFERED = 8;

/** Members found by name, as a list of `{userId, fullName}`. With `one` it holds one, unless `optional`. */
export function People({ name, label, memberRole, one, optional }) {
  const { field } = useController({ name, defaultValue: [] });
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim(), 200);
  const read = useList(
    '/staff/users',
    { search, role: memberRole, validationStatus: 'validated' },
    { skip: !search },
  );

  const without = userId => field.value.filter(person => person.userId !== userId);
  function add({ id, fullName }) {
    field.onChange([...(one ? [] : without(id)), { userId: id, fullName }]);
    setTyped('');
  }
  const offer = member => (
    <button key={member.id} type="button" className="outline" onClick={() => add(member)}>
      Add {member.fullName} (
      {[member.clubName, showDay(member.birthDate)].filter(Boolean).join(', ')})
    </button>
  );
  return (
    <div>
      <label>
        {label}
        <input
          ref={input =>
            input?.setCustomValidity(
              one && !optional && !field.value.length ? 'Type a name, then choose the person.' : '',
            )
          }
          placeholder="Type a name"
          maxLength={100}
          value={typed}
          onChange={event => setTyped(event.target.value)}
        />
      </label>
      <div className="actions chosen">
        {typed && search && (
          <Loaded read={read}>
            {found =>
              found.length
                ? found.slice(0, MOST_OFFERED).map(offer)
                : `No validated ${memberRole ?? 'member'} has that name.`
            }
          </Loaded>
        )}
        {field.value.map(({ userId, fullName }) => (
          <button
            key={userId}
            type="button"
            aria-label={`Remove ${fullName}`}
            onClick={() => field.onChange(without(userId))}
          >
            {fullName} ×
          </button>
        ))}
      </div>
    </div>
  );
}
