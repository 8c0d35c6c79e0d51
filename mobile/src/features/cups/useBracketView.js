import { useMemo, useRef, useState } from 'react';
import { textScale } from '../../services/textSize';
import { layOut, playsIn } from './geometry';
import { fitScale, heldInFrame, viewOfCard, zoomed } from './viewport';

/** Past this many rows, a late round's cards lie screens apart, so the rounds before it are folded away. */
const FOLD_FROM_ROWS = 8;

function targetOf(aim, content, frame) {
  if (aim.from)
    return zoomed(
      aim.from,
      aim.factor,
      { x: frame.width / 2, y: frame.height / 2 },
      content,
      frame,
    );
  if (!aim.card)
    return heldInFrame({ x: 0, y: 0, scale: fitScale(content, frame) }, content, frame);
  return viewOfCard(aim.card, { textScale, centred: aim.centred }, content, frame);
}

/** Which part of a cup (see `matchesOf`) is drawn and looked at, and the ways to change that. */
export function useBracketView(cup, frame, followedId) {
  const canvas = useRef(null);
  const whole = useMemo(() => layOut(cup), [cup]);

  function aimAtRound(round) {
    const { matches } = cup.rounds[round];
    const next = matches.find(match => !match.ending) ?? matches[0];
    const first = whole.rows > FOLD_FROM_ROWS ? round : 0;
    return { round, first, card: layOut(cup, first).cards.find(card => card.match === next) };
  }
  function aimAtTeam(teamId) {
    const card = whole.cards.filter(({ match }) => playsIn(teamId, match)).pop();
    return (
      card && {
        first: 0,
        centred: true,
        card,
        round: cup.rounds.findIndex(round => round.name === card.match.round),
      }
    );
  }

  const inPlay = cup.rounds.findIndex(({ matches }) => matches.some(match => !match.ending));
  const [aim, setAim] = useState(
    () => aimAtTeam(followedId) ?? aimAtRound(inPlay < 0 ? cup.rounds.length - 1 : inPlay),
  );
  const go = next => setAim({ ...next, glide: next.first === aim.first });

  const first = Math.min(aim.first, cup.rounds.length - 1);
  const drawing = useMemo(() => (first ? layOut(cup, first) : whole), [cup, first, whole]);
  // A new result must not move the view, unless it changes the drawing's size.
  const { width, height } = drawing;
  const target = useMemo(
    () => frame && { ...targetOf(aim, { width, height }, frame), glide: aim.glide },
    [aim, frame, width, height],
  );

  return {
    canvas,
    drawing,
    target,
    round: aim.round,
    decided: inPlay < 0,
    showRound: round => go(aimAtRound(round)),
    showWhole: () => go({ first: 0 }),
    zoom: factor => go({ ...aim, from: canvas.current.current(), factor }),
    showTeam: teamId => go(aimAtTeam(teamId) ?? { first: 0 }),
  };
}
