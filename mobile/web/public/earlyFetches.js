// Asks for what the first screen needs sooner than the app would.
{
  // The device's language comes beside the app's script. The build puts each one's address on this
  // script's tag, and an empty one for English.
  const { dataset } = document.currentScript;
  const code = navigator.languages.map(tag => tag.split('-')[0]).find(each => each in dataset);
  if (dataset[code] && !navigator.serviceWorker?.controller)
    fetch(dataset[code])
      .then(reply => reply.blob())
      .catch(() => {});

  // The fonts come while the app starts and the line is idle. Those of rare letters have a narrower range.
  document.addEventListener('DOMContentLoaded', () => {
    for (const face of document.fonts)
      if (face.unicodeRange.startsWith('U+0-')) face.load().catch(() => {});
  });
}
