let listening = null;
let unopened = null;

export function passTapOn(data) {
  if (listening) listening(data);
  else unopened = data;
}

export function forgetTap() {
  unopened = null;
}

/** Calls `listener(data)` for each tap on a notification, and for one that came before. Gives the function that stops it. */
export function watchTaps(listener) {
  listening = listener;
  if (unopened) listener(unopened);
  forgetTap();
  return () => {
    listening = null;
  };
}
