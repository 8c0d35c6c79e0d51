import { t } from '@pelota/rules/language';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { fetchWholeList, useList } from '../api.js';
import { csvFile } from '../csv.js';
import { useClock } from '../time.js';
import { Download } from './Download.jsx';
import { Loaded } from './Loaded.jsx';
import { Menu } from './Menu.jsx';

const valueOf = (cell, row, clock) => (typeof cell === 'string' ? row[cell] : cell(row, clock));

function Row({ row, columns, actions, menu }) {
  return (
    <tr>
      {Object.entries(columns).map(([heading, cell]) => (
        <td key={heading} data-heading={t(heading)}>
          {valueOf(cell, row)}
        </td>
      ))}
      {(actions || menu) && (
        <td>
          <div className="actions">
            {actions && actions(row)}
            {menu && <Menu>{menu(row)}</Menu>}
          </div>
        </td>
      )}
    </tr>
  );
}

/**
 * `columns`, made by `headed`, maps a heading to a field's name or a function of the row. `actions(row)`
 * gives its everyday buttons, and `menu(row)` the rare and the destructive ones. Rows with the same
 * `groupOf(row)` stand under one `headOf(rows)`.
 */
export function Rows({ rows, empty, groupOf = () => '', headOf, ...cells }) {
  if (!rows.length) return <p className="quiet">{empty}</p>;
  const headings = Object.keys(cells.columns);
  const hasButtons = Boolean(cells.actions || cells.menu);
  return (
    <div className="rows">
      <table>
        <thead>
          <tr>
            {headings.map(heading => (
              <th key={heading} scope="col">
                {t(heading)}
              </th>
            ))}
            {hasButtons && <td />}
          </tr>
        </thead>
        {[...Map.groupBy(rows, groupOf)].map(([key, group]) => (
          <tbody key={key}>
            {headOf && (
              <tr>
                <th scope="rowgroup" colSpan={headings.length + hasButtons}>
                  {headOf(group)}
                </th>
              </tr>
            )}
            {group.map((row, index) => (
              <Row key={row.id ?? index} row={row} {...cells} />
            ))}
          </tbody>
        ))}
      </table>
    </div>
  );
}

export const ShowMore = ({ read }) =>
  read.more && (
    <button className="outline" onClick={() => read.more()}>
      {t('Show more')}
    </button>
  );

export function CsvDownload({ url, params, name, columns }) {
  const clock = useClock();
  async function make(send) {
    const rows = await fetchWholeList(send, url, params);
    return csvFile([
      Object.keys(columns).map(heading => t(heading)),
      ...rows.map(row => Object.values(columns).map(cell => valueOf(cell, row, clock))),
    ]);
  }
  return (
    <Download make={make} fileName={`${name}.csv`}>
      {t('Download CSV')}
    </Download>
  );
}

/**
 * The rows of a list route. `search` labels a search box, and `filters` maps a parameter to
 * `[label, options]`. `csv` offers all the rows that they leave as a file: see downloads.js. It needs
 * only a `name` where the table's own columns are plain values.
 */
export function Table({ url, params, search, filters = {}, csv, ...table }) {
  const [chosen, setChosen] = useState({});
  const [settled] = useDebounce(chosen, 200);
  const read = useList(url, { ...params, ...settled });
  const control = name => ({
    value: chosen[name] ?? '',
    onChange: event => setChosen({ ...chosen, [name]: event.target.value }),
  });
  return (
    <>
      <div className="bar">
        {search && (
          <input
            type="search"
            aria-label={search}
            placeholder={search}
            maxLength={100}
            {...control('search')}
          />
        )}
        {Object.entries(filters).map(([name, [label, options]]) => (
          <select key={name} aria-label={label} {...control(name)}>
            <option value="">{t('{{label}}: all|a filter left open', { label })}</option>
            {options.map(([value, title]) => (
              <option key={value} value={value}>
                {title}
              </option>
            ))}
          </select>
        ))}
        {csv && read.data?.length !== 0 && (
          <CsvDownload
            url={url}
            params={{ ...params, ...chosen }}
            columns={table.columns}
            {...csv}
          />
        )}
      </div>
      <Loaded read={read}>{rows => <Rows rows={rows} {...table} />}</Loaded>
      <ShowMore read={read} />
    </>
  );
}
