import { useLayoutEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { heldInFrame, offsetRange, windowOf, zoomed } from './viewport';

const GLIDE = { duration: 220 };
/** A press this soon after a drag is the end of that drag. */
const DRAG_ECHO_MS = 200;

/** Lets fingers move a drawing in its frame. The view goes to `target` whenever that changes. */
export function usePanZoom(target, content, frame) {
  const x = useSharedValue(target.x);
  const y = useSharedValue(target.y);
  const scale = useSharedValue(target.scale);
  const draggedAt = useSharedValue(0);
  const [shown, setShown] = useState(() => windowOf(target, content, frame));

  const current = () => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  };
  const show = view => {
    'worklet';
    x.set(view.x);
    y.set(view.y);
    // Setting it would stop a zoom that is still gliding.
    if (view.scale !== scale.get()) scale.set(view.scale);
  };

  useLayoutEffect(() => {
    for (const [value, to] of [
      [x, target.x],
      [y, target.y],
      [scale, target.scale],
    ])
      value.set(target.glide ? withTiming(to, GLIDE) : to);
  }, [target, x, y, scale]);

  useAnimatedReaction(
    () => windowOf({ x: x.get(), y: y.get(), scale: scale.get() }, content, frame),
    (next, before) => {
      if (String(next) !== String(before)) scheduleOnRN(setShown, next);
    },
  );

  const pan = usePanGesture({
    averageTouches: true,
    minDistance: 8,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      show(
        heldInFrame(
          { x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() },
          content,
          frame,
        ),
      );
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      'worklet';
      draggedAt.set(Date.now());
      x.set(
        withDecay({
          velocity: velocityX,
          clamp: offsetRange(content.width * scale.get(), frame.width),
        }),
      );
      y.set(
        withDecay({
          velocity: velocityY,
          clamp: offsetRange(content.height * scale.get(), frame.height),
        }),
      );
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      show(zoomed(current(), scaleChange, { x: focalX, y: focalY }, content, frame));
    },
  });

  return {
    shown,
    current,
    gesture: useSimultaneousGestures(pan, pinch),
    style: useAnimatedStyle(() => ({
      transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
    })),
    isDragging: useState(() => () => Date.now() - draggedAt.get() < DRAG_ECHO_MS)[0],
  };
}
