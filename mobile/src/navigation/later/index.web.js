// Only the browser build has these. scripts/laterParts.js puts them in place of what web/parts.mjs lists.
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';
import { selectAwake } from '../../state/deviceSlice';
import { exportsOf, loadPart, watchArrivals } from './loadPart';
import { MEANWHILE } from './Meanwhile';

const RETRY_MS = 15000;

/** Asks for a part at once, when the signal or the app comes back, and now and then. */
function Fetching({ part, Meanwhile }) {
  const [state, setState] = useState('loading');
  const awake = useSelector(selectAwake);
  // Asking again could reload the page under whatever its user has gone on to.
  const gone = state === 'gone';
  useEffect(() => {
    if (gone) return undefined;
    const load = () => loadPart(part).then(setState);
    load();
    const timer = awake ? setInterval(load, RETRY_MS) : undefined;
    return () => clearInterval(timer);
  }, [part, awake, gone]);

  function retry() {
    setState('loading');
    loadPart(part).then(setState);
  }
  return <Meanwhile state={state} retry={retry} />;
}

/** A stand-in for the component `name` of a `part`, which fetches the part when it is first drawn. */
export const later = (part, name, meanwhile) =>
  function Later(props) {
    const Component = useSyncExternalStore(watchArrivals, () => exportsOf(part))?.[name];
    if (!Component) return <Fetching part={part} Meanwhile={MEANWHILE[meanwhile]} />;
    return <Component {...props} />;
  };
