import { MARK_LABELS } from './eligibility.js';
import { scoreLine, sideOf, teamIdsOf, teamName } from './matches.js';

export const ENDING_TITLES = { played: 'Played out', retired: 'Retirement', walkover: 'Walkover' };

/** For each of a report's lists, how one entry reads. `nameOf` gives a player's name from their id. */
export const entryWriters = (match, nameOf) => ({
  substitutions: ({ teamId, outId, inId, set }) =>
    `Set ${set}, ${teamName(match, teamId)}: ${nameOf(inId)} for ${nameOf(outId)}`,
  timeouts: ({ teamId, set }) => `Set ${set}, ${teamName(match, teamId)}`,
  incidents: ({ minute, text }) => `Minute ${minute}: ${text}`,
  marks: ({ userId, reasons }) =>
    `${nameOf(userId)}: ${reasons.map(reason => MARK_LABELS[reason].toLowerCase()).join(', ')}`,
});

function endingLine({ ending, winner }, match) {
  if (ending === 'played') return ENDING_TITLES.played;
  const nobody = ending === 'walkover' ? 'neither side came' : 'no winner named';
  return `${ENDING_TITLES[ending]}: ${winner ? `won by ${sideOf(match, winner).name}` : nobody}`;
}

/** A whole report in words, as `{heading: lines}`, for the app, the office and the PDF alike. */
export function reportInWords(report, match, nameOf) {
  const write = entryWriters(match, nameOf);
  const startersOf = teamId =>
    report.starters.filter(each => each.teamId === teamId).map(each => nameOf(each.userId));
  const orNone = lines => (lines.length ? lines : ['None']);
  return {
    Score: [scoreLine(report) || 'None'],
    Ending: [endingLine(report, match)],
    Starters: teamIdsOf(match).map(
      teamId => `${teamName(match, teamId)}: ${startersOf(teamId).join(', ') || 'nobody'}`,
    ),
    Games: orNone(
      report.sets.flatMap((set, index) => (set.games ? `Set ${index + 1}: ${set.games}` : [])),
    ),
    Substitutions: orNone(report.substitutions.map(write.substitutions)),
    Timeouts: orNone(report.timeouts.map(write.timeouts)),
    Balls: [`${report.ballsUsed} used, ${report.ballsBroken} broken`],
    Incidents: orNone(report.incidents.map(write.incidents)),
    ...(report.marks?.length > 0 && { Eligibility: report.marks.map(write.marks) }),
  };
}

/** Gives `nameOf` for people listed as `{userId, fullName}`. */
export const namesFrom = people => userId =>
  people.find(person => person.userId === userId)?.fullName ?? 'Unknown player';
