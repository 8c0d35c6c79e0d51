// Between a touch and its click a browser plays out mouse and focus events, which take longer than
// scoring the point does. So does drawing the key again as pressed, which page.css does in its place.
// A mouse, a keyboard and a screen reader still press by the click.
export const pressOnLift = onPress => ({
  dataSet: { pressOnLift: true },
  onTouchStart: event => event.stopPropagation(),
  onTouchEnd(event) {
    event.stopPropagation();
    const [touch] = event.changedTouches;
    const under = document.elementFromPoint(touch.clientX, touch.clientY);
    if (!event.cancelable || event.touches.length || !event.currentTarget.contains(under)) return;
    event.preventDefault();
    onPress({ nativeEvent: touch });
  },
});
