// How much of a bracket a screen has room for.
import { roomOf, within } from '@pelota/rules/competition/drawing/layout';
import { PHONE_WIDTH } from '../../theme';

const HEADINGS = 26;
const TWO_COLUMNS_FROM = 350;
const LEAST_WIDTH = 260;
const COLUMN_WIDTHS = [158, 300];

/**
 * A room (see `roomOf`) for as many of the columns `needed` as a frame holds, under any `headings`.
 * It is shown at `scale` for larger text, and from `left` in a frame that is wider than it needs.
 */
export function roomIn(frame, { textScale = 1, needed = 2 } = {}) {
  const scale = within(textScale, 1, frame.width / LEAST_WIDTH);
  const across = frame.width / scale;
  const columns =
    across < TWO_COLUMNS_FROM ? 1 : Math.min(needed, Math.floor(across / COLUMN_WIDTHS[0]));
  const width = Math.min(across, Math.max(PHONE_WIDTH, columns * COLUMN_WIDTHS[1]));
  const headings = columns > 1 ? HEADINGS : 0;
  return {
    ...roomOf(width, frame.height / scale - headings, columns),
    scale,
    headings,
    left: ((across - width) * scale) / 2,
  };
}
