// Where the teams of a stage go next. `stages` are as the API lists them.
import { ordinal, t, tn } from '../language.js';
import { sanctionsOf } from './derive/sanctions.js';
import { entrantLists } from './stages.js';
import { stageTitle } from './stageText.js';

/** A seat as its stage's rulings leave it: with any replacement, and empty once its team has withdrawn. */
function afterRulings(seat, rulings) {
  let held = seat;
  for (const { kind, teamId, byTeamId, byTeamName } of rulings)
    if (kind === 'replacement' && teamId === held.teamId)
      held = { ...held, teamId: byTeamId, name: byTeamName };
  const { withdrawn } = sanctionsOf(held.teamId, rulings);
  return withdrawn ? { ...held, teamId: null, name: null, bye: true } : held;
}

/**
 * The seats of later stages that a stage fills, each with its `entrant` and the `stage` that it is in.
 * With the competition's standing `rulings`, they have the teams that hold them now.
 */
export const seatsFrom = (stages, stageId, rulings = []) =>
  stages.flatMap(stage => {
    const own = rulings.filter(ruling => ruling.stageId === stage.id);
    const seats = stage.seats.flat().map(seat => afterRulings(seat, own));
    return entrantLists(stage, [])
      .flat()
      .flatMap((entrant, index) =>
        entrant?.stageId === stageId ? { ...seats[index], entrant, stage } : [],
      );
  });

/** A stage that an earlier release saved on a phone does not say. */
export const isForTitle = stage => stage.forTitle !== false;

/** The stage that a competition opens on: one in play, or else the last. Those for the title come first. */
export function openingStage(stages) {
  const forTitle = stages.filter(isForTitle);
  return [...forTitle, ...stages].find(stage => !stage.finished) ?? forTitle.pop() ?? stages[0];
}

const isOpen = seat => !seat.teamId && !seat.bye;

/**
 * What one of a group's `rows` is heading for: null, or the `stage` and how `sure` that
 * is: 'qualified', 'place' if its place goes on, or 'maybe' if only some of those in that place do.
 */
export function prospectOf(seats, { teamId, group, withdrawn, place }, rows) {
  if (!seats.length) return null;
  const sharing = rows.filter(row => row.place === place).length;
  const isHeld = ({ entrant }) => entrant.place >= place && entrant.place < place + sharing;
  const open = withdrawn ? [] : seats.filter(seat => isOpen(seat) && isHeld(seat));
  const own = open.filter(seat => seat.entrant.group === group);
  const found = Object.entries({
    qualified: seats.find(seat => seat.teamId === teamId),
    place: own.length === sharing && own[0],
    maybe: own[0] ?? open.find(seat => seat.entrant.rank),
  }).find(([, seat]) => seat);
  return found ? { sure: found[0], stage: found[1].stage } : null;
}

/** A sentence for each way that leads out of a group. */
export function onwardLines(seats, group) {
  return [...new Set(seats.map(seat => seat.stage))].flatMap(stage => {
    const entrants = seats.filter(seat => seat.stage === stage).map(seat => seat.entrant);
    const places = entrants
      .filter(each => each.group === group)
      .map(each => each.place)
      .sort((a, b) => a - b);
    const ranked = entrants.filter(each => each.rank).map(each => each.place);
    return [
      ...(places.length
        ? [
            t('To {{stage}}: {{places}}.', {
              stage: stageTitle(stage),
              places: places.map(ordinal).join(', '),
            }),
          ]
        : []),
      ...[...new Set(ranked)].map(place =>
        tn(
          ranked.filter(each => each === place).length,
          'To {{stage}}: the best {{count}} of those placed {{place}}.',
          'To {{stage}}: the best {{count}} of those placed {{place}}.',
          { stage: stageTitle(stage), place: ordinal(place) },
        ),
      ),
    ];
  });
}
