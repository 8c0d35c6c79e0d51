import { LIMITS } from '@pelota/rules/limits';
import { plural } from '@pelota/rules/text';
import { useState } from 'react';
import { Download } from '../parts/Download.jsx';
import { FileChoice } from '../parts/fields.jsx';
import { Form } from '../parts/Form.jsx';
import { Part } from '../parts/Part.jsx';
import { Rows } from '../parts/Table.jsx';
import { showDay } from '../time.js';
import { PERSON_COLUMNS } from './Members.jsx';

const ROWS_AT_ONCE = 200;
const OUTCOMES = { new: 'New', known: 'Already registered', address_added: 'Gets this address' };

const COLUMNS = {
  Line: 'line',
  ...PERSON_COLUMNS,
  'New license': ({ license }) =>
    license &&
    [license.number ?? 'New number', license.category, `to ${showDay(license.expiresAt)}`]
      .filter(Boolean)
      .join(', '),
  Outcome: row => OUTCOMES[row.outcome],
};

function Preview({ result, onImport }) {
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const counts = `${plural(result.added, 'new member')} and ${plural(result.licenses, 'license')}; ${result.known} already registered.`;
  if (!result.preview) return <p role="status">Imported {counts}</p>;
  return (
    <Part title="Preview" actions={<Form button="Import" submit={onImport} />}>
      <p>Nothing is stored yet. The file has {counts}</p>
      {result.ignoredColumns.length > 0 && (
        <p role="alert">These columns are not read: {result.ignoredColumns.join(', ')}.</p>
      )}
      <Rows
        rows={result.items.slice(0, shown)}
        columns={COLUMNS}
        empty="The file has no rows below its header."
      />
      {shown < result.items.length && (
        <button className="outline" onClick={() => setShown(shown + ROWS_AT_ONCE)}>
          Show more
        </button>
      )}
    </Part>
  );
}

export function Import() {
  const [{ file, result, problems }, setState] = useState({});

  async function upload(send, chosen, preview) {
    try {
      setState({
        file: chosen,
        result: await send('POST /staff/users/import', chosen, {
          params: { preview },
          headers: { 'Content-Type': 'text/csv' },
        }),
      });
    } catch (refusal) {
      if (preview) setState({ problems: refusal.problems });
      throw refusal;
    }
  }
  return (
    <Part
      page
      title="Import members"
      actions={
        <Download url="/staff/users/import/template" fileName="members.csv">
          Download the template
        </Download>
      }
    >
      <p className="quiet">
        Save the sheet as CSV. It needs the columns Name, Email, Birth date, Club and Role, in any
        order, and may have License number, Category and Expiry. Dates are read day first. The clubs
        must exist already.
      </p>
      <section>
        <Form button="Preview" submit={({ sheet }, send) => upload(send, sheet, true)}>
          <FileChoice
            name="sheet"
            label="CSV file"
            accept=".csv,.txt,text/csv"
            mostBytes={LIMITS.importBytes}
            onChoose={() => setState({})}
          />
        </Form>
      </section>
      {problems && (
        <Rows rows={problems} columns={{ Line: 'line', Column: 'column', Cause: 'cause' }} />
      )}
      {result && <Preview result={result} onImport={(_, send) => upload(send, file, false)} />}
    </Part>
  );
}
