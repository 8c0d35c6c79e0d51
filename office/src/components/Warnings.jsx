import { useDebounce } from 'use-debounce';
import { useList } from '../api.js';

/** Sentences about what looks wrong but stops nothing. */
export const Warnings = ({ lines }) =>
  lines.length > 0 && <small className="warning lines">{lines.join('\n')}</small>;

/** What the server at `url` has against a form's values, once they are `ready`. */
export function AskedWarnings({ url, params, ready }) {
  const [asked] = useDebounce(ready ? JSON.stringify(params) : null, 200);
  const { data } = useList(url, JSON.parse(asked), { skip: !asked });
  return (
    <div role="status">
      <Warnings lines={data ?? []} />
    </div>
  );
}
