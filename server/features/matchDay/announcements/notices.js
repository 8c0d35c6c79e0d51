import { matchTitle } from '@pelota/rules/matches';
import { roundTitle } from '@pelota/rules/stageText';

/** A notice that names a match and a time. */
export const titled =
  title =>
  ({ match, at }, showTime) => [title, `${matchTitle(match)}: ${showTime(at)}`];

const dutyTitle = match =>
  match.homeName && match.awayName
    ? matchTitle(match)
    : `${match.competitionName}, ${roundTitle(match)}`;

export default {
  'lineup.called': titled('You are called up'),
  'lineup.starter': titled('You are now a starter'),
  'lineup.substitute': titled('You are now a substitute'),
  'lineup.dropped': titled('You are no longer called up'),
  'callUp.starterDeclined': titled('A starter cannot come'),
  'callUp.substituteDeclined': titled('A substitute cannot come'),
  'callUp.back': titled('A called-up player can come after all'),
  'official.appointed': ({ match, at }, showTime) => [
    'New assignment',
    `${dutyTitle(match)}: ${showTime(at)}`,
  ],
  'official.stoodDown': ({ match, at }, showTime) => [
    'Assignment cancelled',
    `You are no longer needed at ${dutyTitle(match)} (${showTime(at)}).`,
  ],
  'draw.made': ({ match }) => [
    'The draw is made',
    `${match.competitionName} has been drawn. Check your matches.`,
  ],
  'fixtures.made': ({ match }) => [
    'Fixtures are out',
    `You have new matches in ${match.competitionName}. Check their dates.`,
  ],
  'draw.remade': ({ match }) => [
    'New draw',
    `${match.competitionName} has been drawn again. Check your matches.`,
  ],
  'fixtures.remade': ({ match }) => [
    'New fixtures',
    `The fixtures of ${match.competitionName} have been made again. Check your matches.`,
  ],
  'match.teams': ({ match, at, venue }, showTime) => [
    'New pairing',
    venue
      ? `The match on ${showTime(at)} is now ${matchTitle(match)}, at ${venue}.`
      : `The match on ${showTime(at)} is now ${matchTitle(match)}.`,
  ],
  'match.notYours': ({ match, at }, showTime) => [
    'No longer your match',
    `${matchTitle(match)} (${showTime(at)}) has changed, and your team is no longer in it.`,
  ],

  'match.off': ({ match, at, more }, showTime) => [
    'Match called off',
    more
      ? `${matchTitle(match)} (${showTime(at)}) and ${more} more of your matches will no longer be played.`
      : `${matchTitle(match)} (${showTime(at)}) will no longer be played.`,
  ],
  'match.backOn': ({ match, at, more }, showTime) => [
    'Match back on',
    more
      ? `${matchTitle(match)} (${showTime(at)}) and ${more} more of your matches are to be played after all.`
      : `${matchTitle(match)} (${showTime(at)}) is to be played after all.`,
  ],
  'match.venue': ({ match, at, venue }, showTime) => [
    'New venue',
    `${matchTitle(match)} (${showTime(at)}) is now at ${venue}.`,
  ],
  'match.moved': titled('New match date'),
  'match.postponed': ({ match, at }, showTime) => [
    'Match postponed',
    `${matchTitle(match)} (${showTime(at)}) is postponed. A new date is to be agreed.`,
  ],
};
