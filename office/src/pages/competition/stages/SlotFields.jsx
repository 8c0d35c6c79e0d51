import { entrantKey, entrantTitle, sourcesIn } from '@pelota/rules/competition/stages';
import { groupTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';

/** Every entrant that a stage could have: the teams, and each source in the `earlier` stages. */
const entrantChoices = (earlier, teams) =>
  [
    ...teams.map(({ id }) => ({ teamId: id })),
    ...earlier.flatMap(stage =>
      sourcesIn(stage, teams).filter(({ rank }) => !rank || stage.groups?.length > 1),
    ),
  ].map(entrant => ({
    entrant,
    key: entrantKey(entrant),
    title: entrantTitle(entrant, earlier, teams),
  }));

/** The lists with `chosen` in one slot. If it was in another, the two change places. */
const withEntrant = (lists, list, slot, chosen) =>
  lists.map((entrants, index) =>
    entrants.map((entrant, place) => {
      if (index === list && place === slot) return chosen;
      return chosen && entrantKey(entrant) === entrantKey(chosen) ? lists[list][slot] : entrant;
    }),
  );

function Slot({ label, none, value, choices, onChange }) {
  return (
    <select
      aria-label={label}
      value={value ? entrantKey(value) : ''}
      onChange={({ target }) =>
        onChange(choices.find(({ key }) => key === target.value)?.entrant ?? null)
      }
    >
      <option value="">{none}</option>
      {choices.map(({ key, title }) => (
        <option key={key} value={key}>
          {title}
        </option>
      ))}
    </select>
  );
}

function Groups({ value: groups, choices, onChange }) {
  const open = groups.map(entrants => [...entrants, null]);
  return open.map((entrants, group) => (
    <fieldset key={group}>
      <legend>{groupTitle(group + 1)}</legend>
      {entrants.map((entrant, slot) => (
        <Slot
          key={slot}
          label={t('{{group}}, entrant {{number}}', {
            group: groupTitle(group + 1),
            number: slot + 1,
          })}
          none={entrant ? t('Take out') : t('Add, or move here')}
          value={entrant}
          choices={choices}
          onChange={chosen =>
            onChange(withEntrant(open, group, slot, chosen).map(each => each.filter(Boolean)))
          }
        />
      ))}
    </fieldset>
  ));
}

function Ties({ value: entrants, choices, onChange }) {
  return Array.from({ length: entrants.length / 2 }, (_, tie) => (
    <fieldset key={tie}>
      <legend>{t('Tie {{number}}|of a knockout', { number: tie + 1 })}</legend>
      {[2 * tie, 2 * tie + 1].map(slot => (
        <Slot
          key={slot}
          label={t('Slot {{number}}', { number: slot + 1 })}
          none={t('Bye')}
          value={entrants[slot]}
          choices={choices}
          onChange={chosen => onChange(withEntrant([entrants], 0, slot, chosen)[0])}
        />
      ))}
    </fieldset>
  ));
}

/** A stage's groups or first-round ties, slot by slot. `onChange` is given its new `groups` or `entrants`. */
export function SlotFields({ stage, earlier, teams, onChange }) {
  const [Slots, field] = stage.kind === 'groups' ? [Groups, 'groups'] : [Ties, 'entrants'];
  return (
    <div className="tiles">
      <Slots
        value={stage[field]}
        choices={entrantChoices(earlier, teams)}
        onChange={value => onChange({ [field]: value })}
      />
    </div>
  );
}
