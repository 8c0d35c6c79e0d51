// A Valencian game is played in quinzes: 15, 30, val, game. Only whole games reach the report.
import { otherSide } from './formats.js';

// not-a-message: "Val" is the call in every language.
const CALLS = ['0', '15', '30', 'Val'];
const [THIRTY, VAL] = [2, 3];

export const NO_QUINZES = { home: 0, away: 0 };

export const hasQuinzes = format => format.step === 5;

export const quinzeCall = count => CALLS[count];

export const hasVal = (quinzes, side) => quinzes[side] === VAL;

/** How many each side has after one more, or null if it wins the game. A lost val is 30-all again. */
export function addQuinze(quinzes, side) {
  if (hasVal(quinzes, side)) return null;
  if (hasVal(quinzes, otherSide(side)) && quinzes[side] === THIRTY)
    return { home: THIRTY, away: THIRTY };
  return { ...quinzes, [side]: quinzes[side] + 1 };
}
