import { t } from '../language.js';
import { teamName } from './matches.js';

/** How many timeouts a team has had in a set. */
export const timeoutsTaken = (timeouts, { teamId, set }) =>
  timeouts.filter(each => each.teamId === teamId && each.set === set).length;

/** A `{teamId, set, message}` for each side and set past the format's allowance. They block nothing. */
export function timeoutWarnings(timeouts, { timeoutsPerSet }, match) {
  return timeouts
    .filter((each, index) => timeoutsTaken(timeouts.slice(0, index), each) === timeoutsPerSet)
    .map(({ teamId, set }) => ({
      teamId,
      set,
      message: t(
        'Too many timeouts for {{team}} in set {{set}}: the format allows {{timeoutsPerSet}}.',
        { team: teamName(match, teamId), set, timeoutsPerSet },
      ),
    }));
}
