import { useDebounce } from 'use-debounce';
import { useRead } from '../api.js';

/** Sentences about what looks wrong but stops nothing. */
export const Warnings = ({ lines }) =>
  lines.length > 0 && <small className="warning lines">{lines.join('\n')}</small>;

/** What the server at `url` has against a form's values, which are in the `request`, once they are `ready`. `summary(answer)` stands above. */
export function AskedWarnings({ url, request, ready, summary }) {
  const [asked] = useDebounce(ready ? JSON.stringify(request) : null, 200);
  const { data } = useRead(url, { request: JSON.parse(asked), skip: !asked });
  return (
    <div role="status">
      {data && summary?.(data)}
      <Warnings lines={data?.items ?? []} />
    </div>
  );
}
