// A view `{x, y, scale}` shows the drawing's point p at p * scale + (x, y) in its frame. `content`
// and `frame` are sizes. These also run on the animation thread.
import { CARD, HEADINGS, MARGIN } from './geometry';

const LARGEST_SCALE = 2;

export function fitScale(content, frame) {
  'worklet';
  return Math.min(1, frame.width / content.width, frame.height / content.height);
}

/** The least and greatest offset along one axis. A drawing smaller than the frame is centred. */
export function offsetRange(length, room) {
  'worklet';
  return length > room ? [room - length, 0] : [(room - length) / 2, (room - length) / 2];
}

function within(value, [least, most]) {
  'worklet';
  return Math.min(Math.max(value, least), most);
}

/** The nearest view that leaves no empty margin, so that the drawing cannot be lost off screen. */
export function heldInFrame({ x, y, scale }, content, frame) {
  'worklet';
  return {
    scale,
    x: within(x, offsetRange(content.width * scale, frame.width)),
    y: within(y, offsetRange(content.height * scale, frame.height)),
  };
}

/** Zooms by `factor`, keeping what is under `focus` in its place. */
export function zoomed(view, factor, focus, content, frame) {
  'worklet';
  const scale = within(view.scale * factor, [fitScale(content, frame), LARGEST_SCALE]);
  const ratio = scale / view.scale;
  return heldInFrame(
    { scale, x: focus.x - (focus.x - view.x) * ratio, y: focus.y - (focus.y - view.y) * ratio },
    content,
    frame,
  );
}

/** Shows a card at the left, at reading size: at the top, or else `centred` from top to bottom. */
export function viewOfCard(card, { textScale, centred }, content, frame) {
  const scale = Math.min(Math.max(1, textScale), frame.width / (CARD.width + 2 * MARGIN));
  const y = centred
    ? frame.height / 2 - (card.y + CARD.height / 2) * scale
    : (HEADINGS - card.y) * scale;
  return heldInFrame({ scale, x: (MARGIN - card.x) * scale, y }, content, frame);
}

/**
 * The part of the drawing worth rendering: what is in view and some more, as `[left, top, right,
 * bottom, scale]`. It changes in steps, so that most frames of a pan render nothing.
 */
export function windowOf({ x, y, scale }, content, frame) {
  'worklet';
  const roughScale = Math.min(1, 2 ** Math.round(Math.log2(scale)));
  const step = 120 / roughScale;
  const span = (offset, room, length) => [
    Math.max(0, (Math.floor(-offset / scale / step) - 1) * step),
    Math.min(
      length,
      (Math.floor(-offset / scale / step) + Math.ceil(room / scale / step) + 2) * step,
    ),
  ];
  const [left, right] = span(x, frame.width, content.width);
  const [top, bottom] = span(y, frame.height, content.height);
  return [left, top, right, bottom, roughScale];
}
