// When this folder's notices are still true: see overviews/noticeMail/stillTrue.js.
import { teamIdsOf } from '@pelota/rules/match/matches';
import { holdersOf } from '../../competitions/facts/heldSides.js';
import { officialsOf } from '../../competitions/officials/officials.js';
import { membersOfTeams } from '../../competitions/teams/rosters.js';
import { standingOf } from './news.js';

export const isToCome = match => Boolean(match) && !match.ending && !match.calledOff;
const isDated = match => isToCome(match) && !match.postponed;

const entryOf = ({ db }, { matchId, teamId }, userId) =>
  db
    .selectFrom('lineupEntries')
    .selectAll()
    .where(eb => eb.and({ matchId, teamId, userId }))
    .executeTakeFirst();

const isAppointed = async ({ call, subject }) =>
  (await officialsOf(call.db, subject.matchId)).some(({ userId }) => userId === call.user.id);

/** Whether the reader still belongs to the team that was told or, with none, to the match's officials. */
async function isConcerned(notice) {
  const { call, subject } = notice;
  if (!subject.teamId) return isAppointed(notice);
  const members = await membersOfTeams(call.db, [subject.teamId]);
  return (
    members.some(({ userId }) => userId === call.user.id) || entryOf(call, subject, call.user.id)
  );
}

const standing = ({ match, subject }) => (match ? standingOf(match, subject.teamId) : 'off');

/** For those who are to come to a match of which `test` is true. */
const whileIn = (test, undoes) => ({
  asItStands: true,
  undoes,
  holds: notice =>
    standing(notice) === 'in' && test(notice.match, notice.subject) && isConcerned(notice),
});

const isPaired = match => String(teamIdsOf(match)) === String(holdersOf(match));

const withEntry = test => ({
  asItStands: true,
  async holds({ call, subject, match, values }) {
    const entry =
      isToCome(match) && (await entryOf(call, subject, subject.playerId ?? call.user.id));
    return entry && test(entry, values);
  },
});

const isComing = entry => entry.callUp !== 'declined';
const newMatches = { holds: notice => standing(notice) === 'in' && isConcerned(notice) };

export default {
  'draw.made': newMatches,
  'draw.remade': newMatches,
  'fixtures.made': newMatches,
  'fixtures.remade': newMatches,
  'match.in': whileIn(isToCome),
  'match.confirmed': whileIn(
    match => isToCome(match) && isPaired(match),
    ['match.inDoubt', 'match.pairingInDoubt'],
  ),
  'match.teams': whileIn(isToCome),
  'match.pairingInDoubt': whileIn(match => isToCome(match) && !isPaired(match)),
  'match.venue': whileIn((match, { wasVenue }) => isToCome(match) && match.venue !== wasVenue),
  'match.moved': whileIn(
    (match, { wasAt, wasPostponed }) =>
      isDated(match) && (wasPostponed || match.scheduledAt !== wasAt),
  ),
  'match.postponed': { ...whileIn(match => match.state === 'postponed'), atKnownTime: true },
  'match.backOn': whileIn(isDated, ['match.postponed', 'match.off']),
  'match.inDoubt': { holds: notice => standing(notice) === 'doubt' },
  'match.off': {
    atKnownTime: true,
    holds: notice => standing(notice) === 'off',
    undoes: ['match.in', 'official.appointed'],
  },
  'match.notYours': {
    atKnownTime: true,
    holds: notice => ['out', 'off'].includes(standing(notice)),
    undoes: ['match.in'],
  },
  'official.appointed': whileIn(isToCome),
  'official.stoodDown': {
    atKnownTime: true,
    holds: async notice => !notice.match?.ending && !(await isAppointed(notice)),
    undoes: ['official.appointed'],
  },
  'lineup.called': withEntry(isComing),
  'lineup.starter': withEntry(entry => isComing(entry) && entry.slot === 'starter'),
  'lineup.substitute': withEntry(entry => isComing(entry) && entry.slot === 'substitute'),
  'lineup.position': withEntry(
    (entry, { position }) => isComing(entry) && entry.position === position,
  ),
  'lineup.dropped': {
    holds: async ({ call, subject, match }) =>
      isToCome(match) && !(await entryOf(call, subject, call.user.id)),
    undoes: ['lineup.called'],
  },
  'callUp.starterDeclined': withEntry(entry => !isComing(entry)),
  'callUp.substituteDeclined': withEntry(entry => !isComing(entry)),
  'callUp.back': {
    ...withEntry(isComing),
    undoes: ['callUp.starterDeclined', 'callUp.substituteDeclined'],
  },
};
