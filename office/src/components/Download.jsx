import { useState } from 'react';
import { useSend } from '../api.js';

/** A button that saves the file at `url`, or the one that `make(send)` gives. `fileName` is for one that the server does not name. */
export function Download({
  url,
  make = send => send(`GET ${url}`, null, { responseType: 'blob' }),
  fileName,
  children,
}) {
  const send = useSend();
  const [error, setError] = useState(null);
  const [busy, setBusy] = useState(false);
  function save(file) {
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement('a'), { href, download: file.name || fileName }).click();
    URL.revokeObjectURL(href);
    setError(null);
  }
  async function download() {
    setBusy(true);
    await make(send).then(save, setError);
    setBusy(false);
  }
  return (
    <>
      <button className="outline" aria-busy={busy} disabled={busy} onClick={download}>
        {children}
      </button>
      {error && <span role="alert">{error.message}</span>}
    </>
  );
}
