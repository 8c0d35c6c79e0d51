import { within } from '@pelota/rules/competition/drawing/layout';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const GLIDE = { duration: 320, easing: Easing.out(Easing.cubic) };
/** A press this soon after a drag is the end of that drag. */
const DRAG_ECHO_MS = 200;
/** A fling goes as far as its speed would take it in this many seconds. */
const FLING = 0.25;
/** The share of a column that a drag must cover to turn to the next. */
const SWIPE_SHARE = 0.25;
/** A wheel that has been still for this long has stopped. */
const WHEEL_REST_MS = 400;

/**
 * Lets a finger move a bracket's view (see `useBracketView`), along a round or from one to another,
 * and a wheel along a round.
 * Gives the styles that move `across` and `acrossAndDown`, and the `band` of the drawing worth rendering.
 */
export function usePan({ target, room, drawing, first, lastFirst, move }) {
  const { scale, stride, height } = room;
  const lowest = Math.max(0, drawing.height - height);
  const left = useSharedValue(target.left);
  const top = useSharedValue(target.top);
  const drag = useSharedValue({ sideways: false, column: 0 });
  const draggedAt = useSharedValue(0);
  const [half, setHalf] = useState(Math.floor((2 * target.top) / height));

  const reached = useRef(target);
  useLayoutEffect(() => {
    const { aim } = target;
    // Another round is another drawing, in which the old top means nothing.
    if (target.left !== reached.current.left) top.set(aim.start ?? target.top);
    reached.current = target;
    if (aim.hold) return;
    left.set(withTiming(target.left, GLIDE));
    top.set(withTiming(target.top, GLIDE));
  }, [target, left, top]);

  useAnimatedReaction(
    () => Math.floor((2 * top.get()) / height),
    (next, before) => {
      if (next !== before) scheduleOnRN(setHalf, next);
    },
  );

  // A drag outlasts the render that it began in, so it names a column, and the latest view goes there.
  const latest = useRef(null);
  useLayoutEffect(() => {
    latest.current = (column, more) => move({ columns: column - first, from: top.get(), ...more });
  });
  const [goTo] = useState(() => (column, more) => latest.current(column, more));

  const gesture = usePanGesture({
    averageTouches: true,
    minDistance: 8,
    onBegin: ({ absoluteX, absoluteY }) => {
      'worklet';
      drag.set({ sideways: false, column: first, x: absoluteX, y: absoluteY });
    },
    onActivate: ({ absoluteX, absoluteY }) => {
      'worklet';
      const { x, y, column } = drag.get();
      const sideways = Math.abs(absoluteX - x) > Math.abs(absoluteY - y);
      drag.set({ sideways, column });
      // The round before is folded away, and must be drawn before it is pulled in.
      if (sideways && absoluteX > x && column > 0) scheduleOnRN(goTo, column - 1, { hold: true });
    },
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { sideways, column } = drag.get();
      if (sideways)
        left.set(
          Math.max(
            Math.max(0, column - 1) * stride,
            Math.min(
              left.get() - changeX / scale,
              Math.min(column + 1, lastFirst + 1.2 * SWIPE_SHARE) * stride,
            ),
          ),
        );
      else top.set(Math.max(0, Math.min(top.get() - changeY / scale, lowest)));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      draggedAt.set(Date.now());
      const { sideways, column } = drag.get();
      const share = (left.get() - (FLING * velocityX) / scale) / stride - column;
      const columns = sideways && Math.abs(share) > SWIPE_SHARE ? Math.sign(share) : 0;
      scheduleOnRN(goTo, column + columns, { by: sideways ? 0 : (-FLING * velocityY) / scale });
    },
  });

  const resting = useRef(null);
  useEffect(() => () => clearTimeout(resting.current), [target.aim]);
  function onWheel({ deltaY }) {
    top.set(within(top.get() + deltaY / scale, 0, lowest));
    clearTimeout(resting.current);
    resting.current = setTimeout(goTo, WHEEL_REST_MS, first);
  }

  return {
    gesture,
    onWheel,
    band: [((half - 1) * height) / 2, ((half + 4) * height) / 2],
    across: useAnimatedStyle(() => ({ transform: [{ translateX: -left.get() }] })),
    acrossAndDown: useAnimatedStyle(() => ({
      transform: [{ translateX: -left.get() }, { translateY: -top.get() }],
    })),
    isDragging: useState(() => () => Date.now() - draggedAt.get() < DRAG_ECHO_MS)[0],
  };
}
