import { nextPowerOfTwo, seedNumbers } from '@pelota/rules/competition/draw';
import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useWatch } from 'react-hook-form';
import { Select } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';
import { namedOptions } from '../../components/options.js';
import { DateFields, newCalendar } from './DateFields.jsx';
import { BetterHosts, ThirdPlace, TieFields } from './KnockoutFields.jsx';
import { SeedFields } from './SeedFields.jsx';
import { SINGLE_MATCHES, tiesBody, tiesValues } from './ties.js';

const firstValues = teams => ({
  ...newCalendar(),
  // For when no number is typed, so that the draw that is previewed is the one that is made.
  spareLot: Math.floor(Math.random() * 1e6),
  by: 'seeds',
  seedCount: 0,
  slotCount: nextPowerOfTwo(teams.length),
  thirdPlace: false,
  clubsApart: true,
  betterHosts: true,
  ties: SINGLE_MATCHES,
});

/** All that a cup's `stage` was drawn with but its lot number, which would give the same draw. */
function valuesOf(stage, teams) {
  const { calendar, entrants, lot = null, seedCount = 0, thirdPlace, ties } = stage;
  const slots = entrants.map(entrant => entrant?.teamId ?? null);
  const numbers = seedNumbers(slots.length);
  const first = firstValues(teams);
  const how =
    lot === null
      ? { by: 'slots', slots, slotCount: Math.max(slots.length, first.slotCount) }
      : {
          seedCount,
          seeds: Array.from({ length: seedCount }, (_, seed) => slots[numbers.indexOf(seed + 1)]),
          clubsApart: stage.clubsApart ?? true,
          betterHosts: stage.betterHosts,
        };
  return { ...first, ...calendar, ...how, thirdPlace, ties: tiesValues(ties) };
}

function toBody({ by, seeds = [], seedCount, lot, slots = [], slotCount, ...values }, teams) {
  const { spareLot, clubsApart, betterHosts, thirdPlace, ties, ...others } = values;
  const how =
    by === 'slots'
      ? { slots: slots.slice(0, slotCount) }
      : { seeds: seeds.slice(0, seedCount), lot: lot ?? spareLot, clubsApart, betterHosts };
  return { ...others, ...how, thirdPlace: thirdPlace && teams.length > 3, ties: tiesBody(ties) };
}

/** Every slot of the bracket, so that each bye is seen. */
function SlotBySlot({ teams }) {
  const slotCount = useWatch({ name: 'slotCount' });
  const sizes = [];
  for (let size = nextPowerOfTwo(teams.length); size <= LIMITS.cupSlots; size *= 2)
    sizes.push([size, size]);
  const options = namedOptions(teams);
  return (
    <>
      <Select name="slotCount" label={t('Slots, byes included')} options={sizes} />
      {Array.from({ length: slotCount / 2 }, (_, tie) => (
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
    </>
  );
}

function DrawFields({ teams }) {
  const bySlots = useWatch({ name: 'by' }) === 'slots';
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
      {bySlots ? <SlotBySlot teams={teams} /> : <SeedFields teams={teams} />}
      {teams.length > 3 && <ThirdPlace />}
      {!bySlots && <BetterHosts />}
      <TieFields />
    </>
  );
}

/** Draws a cup, or draws its `stage` again. `was` is its matches as the page shows them. */
export const Draw = ({ competition, teams, stage, was, onDone }) => (
  <Action
    main
    onDone={onDone}
    name={stage ? t('Draw again|a cup, by lot') : t('Make the draw')}
    route={`POST /staff/competitions/${competition.id}/draw`}
    initial={{ ...(stage ? valuesOf(stage, teams) : firstValues(teams)), was }}
    toBody={values => toBody(values, teams)}
  >
    {stage && (
      <p>
        {t(
          'The present draw, with its dates and officials, will be replaced. This cannot be undone.',
        )}
      </p>
    )}
    <DateFields
      path={`/staff/competitions/${competition.id}/draw`}
      toBody={values => toBody(values, teams)}
    />
    <DrawFields teams={teams} />
  </Action>
);
