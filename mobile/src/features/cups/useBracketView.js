import { columnCount, layOut, within } from '@pelota/rules/competition/drawing/layout';
import { mayReach, playsIn } from '@pelota/rules/competition/drawing/tree';
import { useMemo, useState } from 'react';
import { textScale } from '../../services/textSize';
import { roomIn } from './geometry';
import { carriedTop, restingTop } from './viewport';

// An aim is a `round`, and the `matchId` to show or the `row` at the top. It names no pixel, so the
// view holds when new results arrive or a notice changes the frame.

function aimAtRound({ rounds }, round, teamId) {
  const { matches } = rounds[round];
  const match =
    matches.find(each => mayReach(teamId, each)) ??
    matches.find(each => !each.ending) ??
    matches[0];
  return { round, matchId: match.matchId };
}

const latestRoundOf = ({ rounds }, teamId) =>
  rounds.map(({ matches }) => matches.some(match => playsIn(teamId, match))).lastIndexOf(true);

/** Which part of a cup (see `matchesOf`) is drawn and looked at, and the ways to change that. */
export function useBracketView(cup, frame, followedId) {
  const lastRound = cup.rounds.length - 1;
  const inPlay = cup.rounds.findIndex(({ matches }) => matches.some(match => !match.ending));
  const [aim, setAim] = useState(() =>
    aimAtRound(
      cup,
      [latestRoundOf(cup, followedId), inPlay, lastRound].find(round => round >= 0),
      followedId,
    ),
  );

  const needed = columnCount(cup);
  const room = useMemo(() => frame && roomIn(frame, { textScale, needed }), [frame, needed]);
  const lastFirst = needed - (room?.columns ?? 1);
  const first = Math.min(aim.round, lastFirst);
  const drawing = useMemo(() => room && layOut(cup, first, room), [cup, first, room]);
  const top = useMemo(() => {
    if (!drawing) return 0;
    const focus = drawing.cards.find(card => card.match.matchId === aim.matchId);
    const wanted = focus
      ? focus.y - (room.height - focus.height) / 3
      : (aim.row ?? 0) * drawing.pitch;
    return restingTop(drawing, room, wanted, focus);
  }, [aim, drawing, room]);
  const left = first * (room?.stride ?? 0);

  /** Fingers have turned so many rounds from `from`, a top, and flung it on `by` so much. They may still `hold` it. */
  function move({ columns, from, by = 0, hold = false }) {
    const next = within(first + columns, 0, lastFirst);
    const to = next === first ? drawing : layOut(cup, next, room);
    const start =
      to === drawing
        ? from
        : carriedTop(drawing, to, room, from, match => playsIn(followedId, match));
    const atTop = columns > 0 && from < 1 && !followedId;
    const column = columns ? within(first + columns, 0, needed - 1) : aim.round;
    setAim({
      round: cup.isLadder ? Math.round(restingTop(to, room, start + by) / to.pitch) : column,
      row: atTop ? 0 : (start + by) / to.pitch,
      start: to === drawing ? undefined : start,
      hold,
    });
  }

  return {
    room,
    drawing,
    first,
    lastFirst,
    target: useMemo(() => ({ left, top, aim }), [left, top, aim]),
    round: Math.min(aim.round, lastRound),
    decided: inPlay < 0,
    showsAll: lastFirst === 0 && drawing?.height <= room?.height + 1,
    move,
    showMatch: match =>
      setAim({
        round: cup.rounds.findIndex(({ matches }) => matches.includes(match)),
        matchId: match.matchId,
      }),
    showRound: round => setAim(aimAtRound(cup, round, followedId)),
    showTeam: teamId => setAim(aimAtRound(cup, Math.max(0, latestRoundOf(cup, teamId)), teamId)),
  };
}
