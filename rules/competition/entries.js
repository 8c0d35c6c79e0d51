// What stops a team from being entered in a competition, and what is only noted.
import { messages, t } from '../language.js';
import { LIMITS } from '../limits.js';
import { isSingles } from '../match/formats.js';
import { isValidOn } from '../people/licenses.js';
import { isTooOld } from '../report/eligibility.js';
import { fold } from '../text/names.js';

const MOST_TEAMS_NAMED = 3;

const NOT_VALIDATED = messages({
  player: 'This person is not a validated player.',
  delegate: 'This person is not a validated delegate.',
});

const MARK_NOTES = {
  too_old: player => t('{{player}} is too old for the category.', { player }),
  no_license: player => t('{{player}} has no valid license.', { player }),
};

export const playersOf = ({ members }) => members.filter(member => member.role === 'player');

export const samePlace = one => other => other.userId === one.userId && other.role === one.role;

/** The member that an entrant stands for, in an individual competition or a singles cup. */
export function soloPlayer(competition, members) {
  const players = playersOf({ members });
  return isSingles(competition) && players.length === 1 ? players[0] : null;
}

/** A roster's first fault. `mayJoin(member)` says whether someone may be listed in their role. */
export function rosterErrors(competition, members, mayJoin) {
  for (const [index, member] of members.entries()) {
    if (!mayJoin(member)) return { [`members.${index}`]: NOT_VALIDATED[member.role] };
    if (members.findIndex(samePlace(member)) < index)
      return { [`members.${index}`]: t('This person is listed twice.') };
  }
  return competition.kind === 'individual' && !soloPlayer(competition, members)
    ? { members: t('An entrant of an individual competition is exactly one player.') }
    : {};
}

/** Whether a competition with `count` teams can take one more. Once a cup is drawn, further teams are reserves. */
export function roomErrors({ kind }, count, isDrawn) {
  if (count >= LIMITS.teamsPerCompetition)
    return {
      competitionId: t('A competition has at most {{limit}} entrants.', {
        limit: LIMITS.teamsPerCompetition,
      }),
    };
  return kind === 'cup' && !isDrawn && count >= LIMITS.cupTeams
    ? {
        competitionId: t('A cup is drawn for at most {{limit}} teams.', { limit: LIMITS.cupTeams }),
      }
    : {};
}

/**
 * What a report would mark against a player, given with their `birthDate` and their license's `decision`
 * and `expiresAt`. For a season that is still to come, the license must reach into it.
 */
export function entryMarks(player, competition, today) {
  const firstDay = `${competition.season}-01-01`;
  return [
    isTooOld(player.birthDate, competition) && 'too_old',
    !competition.finished &&
      !isValidOn(player, today > firstDay ? today : firstDay) &&
      'no_license',
  ].filter(Boolean);
}

/**
 * Gives `warningsOf(team)`: what looks like a slip in an entry, beside a competition's `teams`.
 * `marksOf(player)` gives `entryMarks`, where birth dates and licenses are known.
 */
export function entryChecker(teams, marksOf = () => []) {
  const holders = new Map();
  const nameKey = team => `name:${fold(team.name ?? '')}`;
  for (const team of teams)
    for (const key of [nameKey(team), ...playersOf(team).map(player => player.userId)])
      (holders.get(key) ?? holders.set(key, []).get(key)).push(team);

  return team => {
    const others = key =>
      (holders.get(key) ?? []).filter(other => other.id !== team.id).slice(0, MOST_TEAMS_NAMED);
    const [namesake] = others(nameKey(team));
    return [
      ...(namesake ? [t('Another entry is also named {{name}}.', { name: namesake.name })] : []),
      ...playersOf(team).flatMap(member => {
        const player = member.fullName;
        return [
          ...marksOf(member).map(mark => MARK_NOTES[mark](player)),
          ...others(member.userId).map(other =>
            t('{{player}} also plays for {{team}}.', { player, team: other.name }),
          ),
        ];
      }),
    ];
  };
}
