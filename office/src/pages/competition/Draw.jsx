import { LIMITS } from '@pelota/rules/limits';
import { useWatch } from 'react-hook-form';
import { useRead } from '../../api.js';
import { Select, Whole } from '../../parts/fields.jsx';
import { namedOptions } from '../../parts/options.js';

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
}) {
  const how =
    by === 'slots'
      ? { slots: slots.slice(0, 2 * Math.ceil(slotCount / 2)) }
      : { seeds: seeds.slice(0, seedCount), lot: lot ?? undefined };
  return { firstAt, daysBetweenRounds, ...how };
}

export function DrawFields({ teams }) {
  const [by, seedCount, slotCount] = useWatch({ name: ['by', 'seedCount', 'slotCount'] });
  const options = namedOptions(teams);
  return (
    <>
      <Select
        name="by"
        label="How"
        options={[
          ['seeds', 'By seeds and lot'],
          ['slots', 'Slot by slot, as drawn in public'],
        ]}
      />
      {by === 'slots' ? (
        <div key={by}>
          <Whole
            name="slotCount"
            label="Slots, byes included"
            min={teams.length}
            max={LIMITS.cupSlots}
          />
          {upTo(Math.ceil(slotCount / 2), LIMITS.cupSlots / 2).map(tie => (
            <div key={tie} className="grid">
              {[2 * tie, 2 * tie + 1].map(slot => (
                <Select
                  key={slot}
                  name={`slots.${slot}`}
                  label={`Slot ${slot + 1}`}
                  none="Bye"
                  options={options}
                />
              ))}
            </div>
          ))}
        </div>
      ) : (
        <div key={by}>
          <div className="grid">
            <Whole name="seedCount" label="Number of seeds" min={0} max={teams.length} />
            <Whole name="lot" label="Lot number" optional />
          </div>
          {upTo(seedCount, teams.length).map(seed => (
            <Select
              key={seed}
              name={`seeds.${seed}`}
              label={`Seed ${seed + 1}`}
              options={options}
            />
          ))}
        </div>
      )}
    </>
  );
}

export function DrawNote({ competitionId, teams }) {
  const bracket = useRead(`/competitions/${competitionId}/bracket`).data;
  if (!bracket?.rounds.length) return null;
  const drawn = new Set(bracket.rounds[0].ties.flatMap(tie => [tie.home.teamId, tie.away.teamId]));
  const late = teams.filter(team => !drawn.has(team.id)).map(team => team.name);
  return (
    <>
      <p className="quiet">
        {bracket.lot === null ? 'Drawn slot by slot.' : `Drawn with lot number ${bracket.lot}.`}
      </p>
      {late.length > 0 && (
        <p role="alert">
          Entered after the draw, and not in it: {late.join(', ')}. Draw again before the first
          result.
        </p>
      )}
    </>
  );
}
