import { headed, messages, t, tn } from '../language.js';
import { maxSets } from '../match/formats.js';
import { outcomeLine, scoreLine, teamIdsOf, teamName } from '../match/matches.js';
import { countedSets } from '../match/results.js';
import { labelled } from '../text/punctuation.js';
import { teamCame } from './content.js';
import { ofTeam } from './starters.js';

export const ENDING_TITLES = messages({
  played: 'Played out',
  retired: 'Retirement',
  walkover: 'Walkover',
});

const MARKS_IN_A_LIST = messages({
  not_a_player: 'no longer a validated player',
  not_on_roster: 'not on the roster',
  other_roster: "on another team's roster",
  no_license: 'no valid license',
  too_old: 'too old for the category',
  higher_division: 'on a roster of a higher division',
});

/** For each of a report's lists, how one entry reads. `nameOf` gives a player's name from their id. */
export const entryWriters = (match, nameOf) => ({
  substitutions: ({ teamId, outId, inId, set }) =>
    t('Set {{set}}, {{team}}: {{playerIn}} for {{playerOut}}', {
      set,
      team: teamName(match, teamId),
      playerIn: nameOf(inId),
      playerOut: nameOf(outId),
    }),
  timeouts: ({ teamId, set }) => t('Set {{set}}, {{team}}', { set, team: teamName(match, teamId) }),
  incidents: ({ minute, text }) => t('Minute {{minute}}: {{text}}', { minute, text }),
  marks: ({ userId, reasons }) =>
    labelled(nameOf(userId), reasons.map(reason => MARKS_IN_A_LIST[reason]).join(', ')),
});

export function endingLine({ ending, winner }, match) {
  if (ending === 'played') return ENDING_TITLES.played;
  const nobody = ending === 'walkover' ? t('neither side came') : t('no winner named');
  return labelled(ENDING_TITLES[ending], winner ? outcomeLine({ ...match, winner }) : nobody);
}

/** Sets with each side's name by its own figures: "Aldapa 15-9, 7-3 Ribalta". */
const scoreBetween = ({ homeName, awayName }, sets) =>
  `${homeName} ${scoreLine({ sets })} ${awayName}`;

/** What a retirement or a walkover counts for in the tables, or null for any other report. */
export function countsAs(report, match, format) {
  if (report.ending === 'played') return null;
  if (report.winner) return scoreBetween(match, countedSets(report, format));
  return report.ending === 'walkover' ? t('A loss for both, with no sets or points') : null;
}

function timeoutsOf({ timeouts }, teamId, format) {
  const sets = ofTeam(timeouts, teamId).map(({ set }) => t('set {{set}}', { set }));
  return sets.length && maxSets(format) > 1 ? `${sets.length} (${sets.join(', ')})` : sets.length;
}

/**
 * A whole report in words, as `{heading: lines}`, for the app, the office and the PDF alike.
 * `showTime` spells an instant.
 */
export function reportInWords(report, { match, format, nameOf, showTime }) {
  const write = entryWriters(match, nameOf);
  const bySide = describe =>
    teamIdsOf(match).map(teamId => labelled(teamName(match, teamId), describe(teamId)));
  function startersOf(teamId) {
    if (!teamCame(report, match, teamId)) return t('did not come|a side');
    const names = ofTeam(report.starters, teamId).map(each => nameOf(each.userId));
    return names.join(', ') || t('nobody');
  }
  const orNone = lines => (lines.length ? lines : [t('None')]);
  const counted = countsAs(report, match, format);
  return headed({
    Score: [report.sets.length ? scoreBetween(match, report.sets) : t('None')],
    Ending: [endingLine(report, match)],
    ...(counted && headed({ 'Counts as': [counted] })),
    Times: [
      report.startedAt
        ? t('Started: {{time}}', { time: showTime(report.startedAt) })
        : t('Started: not recorded'),
      report.endedAt
        ? t('Ended: {{time}}', { time: showTime(report.endedAt) })
        : t('Ended: not recorded'),
    ],
    Starters: bySide(startersOf),
    Games: orNone(
      report.sets.flatMap((set, index) =>
        set.games ? t('Set {{number}}: {{games}}', { number: index + 1, games: set.games }) : [],
      ),
    ),
    Substitutions: orNone(report.substitutions.map(write.substitutions)),
    Timeouts: report.timeouts.length
      ? bySide(teamId => timeoutsOf(report, teamId, format))
      : [t('None')],
    Balls: [
      [
        tn(report.ballsUsed, '{{count}} used', '{{count}} used|balls'),
        tn(report.ballsBroken, '{{count}} broken', '{{count}} broken|balls'),
      ].join(', '),
    ],
    Incidents: orNone(report.incidents.map(write.incidents)),
    ...(report.marks?.length > 0 && headed({ Eligibility: report.marks.map(write.marks) })),
    ...(report.asSigned?.filledInAt &&
      headed({
        Note: [
          t(
            'The names, date, venue, officials and licenses were filled in after signing, as they stood on {{time}}.',
            { time: showTime(report.asSigned.filledInAt) },
          ),
        ],
      })),
  });
}

/** The `match`, `format` and `nameOf` to read a report by: as they were signed, or else as they are. */
export function settingOf({ asSigned }, { match, format, players }) {
  return {
    match: { ...match, ...asSigned?.match },
    format: asSigned?.format ?? format,
    nameOf: namesFrom(asSigned?.players ?? players),
  };
}

/** Gives `nameOf` for people listed as `{userId, fullName}`. */
export const namesFrom = people => userId =>
  people.find(person => person.userId === userId)?.fullName ?? t('Unknown player');
