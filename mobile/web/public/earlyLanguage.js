// On a first visit, fetches the device's language beside the app's script, which would ask only once it
// runs. The build puts each language's address on this script's tag, and an empty one for English.
{
  const { dataset } = document.currentScript;
  const code = navigator.languages.map(tag => tag.split('-')[0]).find(each => each in dataset);
  if (dataset[code] && !navigator.serviceWorker?.controller)
    fetch(dataset[code])
      .then(reply => reply.blob())
      .catch(() => {});
}
