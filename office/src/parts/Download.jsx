import { useState } from 'react';
import { useSend } from '../api.js';

export function Download({ url, fileName, children }) {
  const send = useSend();
  const [error, setError] = useState(null);
  function save(blob) {
    const href = URL.createObjectURL(blob);
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
    setError(null);
  }
  return (
    <>
      <button
        className="outline"
        onClick={() => send(`GET ${url}`, null, { responseType: 'blob' }).then(save, setError)}
      >
        {children}
      </button>
      {error && <span role="alert">{error.message}</span>}
    </>
  );
}
