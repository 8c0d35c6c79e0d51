import { t, tn } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useParams } from 'react-router';
import { useSend } from '../../api.js';
import { Select, Whole } from '../../components/fields.jsx';
import { namedOptions } from '../../components/options.js';
import { useRulings } from './rulings/useRulings.js';

const upTo = (count, most) => Array.from({ length: Math.min(count, most) }, (_, index) => index);

export function drawBody({
  by,
  seeds = [],
  seedCount,
  lot,
  slots = [],
  slotCount,
  firstAt,
  daysBetweenRounds,
  thirdPlace,
}) {
  const how =
    by === 'slots'
      ? { slots: slots.slice(0, 2 * Math.ceil(slotCount / 2)) }
      : { seeds: seeds.slice(0, seedCount), lot: lot ?? undefined };
  return { firstAt, daysBetweenRounds, thirdPlace, ...how };
}

export function ThirdPlace() {
  const { field } = useController({ name: 'thirdPlace', defaultValue: false });
  return (
    <p>
      <label>
        <input
          type="checkbox"
          checked={field.value}
          onChange={() => field.onChange(!field.value)}
        />
        {t('A match for third place')}
      </label>
    </p>
  );
}

/** Gives `seed()`, which fills in the form's seeds, and then the server's answer or its `error`. */
function useRankingSeeds() {
  const { id } = useParams();
  const form = useFormContext();
  const send = useSend();
  const [outcome, setOutcome] = useState({});
  function fill(answer) {
    answer.items.forEach(({ teamId }, index) => form.setValue(`seeds.${index}`, teamId));
    if (answer.items.length) form.setValue('seedCount', answer.items.length);
    setOutcome(answer);
  }
  return {
    ...outcome,
    seed: () =>
      send(`GET /staff/competitions/${id}/seeds`, null).then(fill, error => setOutcome({ error })),
  };
}

/** The seeds, in order, and the lot that orders the other teams. */
export function SeedFields({ teams }) {
  const seedCount = useWatch({ name: 'seedCount' });
  const { seed: seedFromRanking, items, ranking, error } = useRankingSeeds();
  const points = new Map(items?.map(team => [team.teamId, team.points]));
  const options = teams.map(({ id, name }) => [
    id,
    points.has(id)
      ? tn(
          points.get(id),
          '{{name}} ({{count}} point)',
          '{{name}} ({{count}} points)|in a ranking',
          { name },
        )
      : name,
  ]);
  return (
    <>
      <div className="grid">
        <Whole name="seedCount" label={t('Number of seeds')} min={0} max={teams.length} />
        <Whole name="lot" label={t('Lot number')} optional />
      </div>
      <p>
        <button type="button" className="outline" onClick={seedFromRanking}>
          {t('Seed from the ranking')}
        </button>
      </p>
      {error && <p role="alert">{error.message}</p>}
      {items && (
        <p role="status" className="quiet">
          {ranking
            ? t('Seeded from {{ranking}}. Lower the number of seeds to leave more to the lot.', {
                ranking: scopeTitle(ranking),
              })
            : t(
                'None of these players has ranking points in this category and discipline, this season or last.',
              )}
        </p>
      )}
      <div className="tiles">
        {upTo(seedCount, teams.length).map(seed => (
          <Select
            key={seed}
            name={`seeds.${seed}`}
            label={t('Seed {{number}}', { number: seed + 1 })}
            options={options}
          />
        ))}
      </div>
    </>
  );
}

export function DrawFields({ teams }) {
  const [by, slotCount] = useWatch({ name: ['by', 'slotCount'] });
  const options = namedOptions(teams);
  return (
    <>
      <Select
        name="by"
        label={t('How')}
        options={[
          ['seeds', t('By seeds and lot')],
          ['slots', t('Slot by slot, as drawn in public')],
        ]}
      />
      {by === 'slots' ? (
        <div key={by}>
          <Whole
            name="slotCount"
            label={t('Slots, byes included')}
            min={teams.length}
            max={LIMITS.cupSlots}
          />
          {upTo(Math.ceil(slotCount / 2), LIMITS.cupSlots / 2).map(tie => (
            <div key={tie} className="grid">
              {[2 * tie, 2 * tie + 1].map(slot => (
                <Select
                  key={slot}
                  name={`slots.${slot}`}
                  label={t('Slot {{number}}', { number: slot + 1 })}
                  none={t('Bye')}
                  options={options}
                />
              ))}
            </div>
          ))}
        </div>
      ) : (
        <SeedFields teams={teams} />
      )}
      {teams.length > 3 && <ThirdPlace />}
    </>
  );
}

export function DrawNote({ lot, stage, teams }) {
  const rulings = useRulings(stage.competitionId);
  const placed = new Set([
    ...stage.seats.flat().map(seat => seat.teamId),
    ...rulings.map(ruling => ruling.byTeamId),
  ]);
  const late = teams.filter(team => !placed.has(team.id)).map(team => team.name);
  const list = late.join(', ');
  const canDrawAgain = !stage.begun && !rulings.length;
  return (
    <>
      <p className="quiet">
        {lot === null ? t('Drawn slot by slot.') : t('Drawn with lot number {{lot}}.', { lot })}{' '}
        {list && !canDrawAgain && t('Not in the draw: {{list}}.', { list })}
      </p>
      {list && canDrawAgain && (
        <p role="alert">
          {t(
            'Entered after the draw, and not in it: {{list}}. Draw again before the first result, unless they are reserves.',
            { list },
          )}
        </p>
      )}
    </>
  );
}
