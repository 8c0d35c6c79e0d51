import { WORKBOOK_TYPE } from '@pelota/rules/importFiles';
import { headed, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useState } from 'react';
import { Download } from '../../components/Download.jsx';
import { FileChoice } from '../../components/fields.jsx';
import { Form } from '../../components/Form.jsx';
import { Section } from '../../components/Section.jsx';
import { Rows } from '../../components/Table.jsx';

const ROWS_AT_ONCE = 200;
const PROBLEM_COLUMNS = headed({ 'Line|of a file': 'line', Column: 'column', Cause: 'cause' });

function Preview({ result, list: { Summary, columns, weightOf }, onImport }) {
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const { items, ignoredColumns, ignoredSheets } = result;
  return (
    <Section
      title={t('Preview')}
      actions={items.length > 0 && <Form button={t('Import|verb')} submit={onImport} />}
    >
      <Summary result={result} />
      {ignoredColumns.length > 0 && (
        <p role="alert">
          {t('These columns are not read: {{list}}.', { list: ignoredColumns.join(', ') })}
        </p>
      )}
      {ignoredSheets.length > 0 && (
        <p role="alert">
          {t('These sheets are not read: {{list}}.', { list: ignoredSheets.join(', ') })}
        </p>
      )}
      <Rows
        rows={[...items].sort((a, b) => weightOf(b) - weightOf(a)).slice(0, shown)}
        columns={columns}
        empty={t('The file has no rows below its header.')}
      />
      {shown < items.length && (
        <button className="outline" onClick={() => setShown(shown + ROWS_AT_ONCE)}>
          {t('Show more')}
        </button>
      )}
    </Section>
  );
}

/**
 * A page that previews a file, lists its faults or imports it. Its `children` are the fields that go
 * with the file, and `params` go with both the file and the template. A `list` has:
 *
 * - the `path` that the file is sent to, and the `templateName()` to save its template under
 * - the preview's `columns`, and `weightOf(row)`, by which rows come first
 * - `Summary` and `Done`, which say what a `result` holds before and after it is stored
 */
export function ImportPage({ title, intro, list, params, initial, children }) {
  const [{ asked, result, problems }, setState] = useState({});

  async function upload(send, chosen, more) {
    const { sheet, ...fields } = chosen;
    try {
      setState({
        asked: chosen,
        result: await send(`POST ${list.path}`, sheet, {
          params: { ...params, ...fields, ...more },
          headers: { 'Content-Type': /\.xlsx$/i.test(sheet.name) ? WORKBOOK_TYPE : 'text/csv' },
        }),
      });
    } catch (refusal) {
      if (more.preview) setState({ problems: refusal.problems });
      throw refusal;
    }
  }
  const template = (
    <Download
      url={`${list.path}/template?${new URLSearchParams(params)}`}
      fileName={list.templateName()}
    >
      {t('Download the template')}
    </Download>
  );
  return (
    <Section page title={title} actions={template}>
      {intro}
      <section onChange={() => setState({})}>
        <Form
          button={t('Preview|verb')}
          initial={initial}
          submit={(chosen, send) => upload(send, chosen, { preview: true })}
        >
          <FileChoice
            name="sheet"
            label={t('Workbook or CSV file')}
            accept=".xlsx,.csv,.txt,text/csv"
            mostBytes={LIMITS.importBytes}
          />
          {children}
        </Form>
      </section>
      {problems && (
        <>
          <p>{t('Mend these in the file, save it, and choose it again.')}</p>
          <Rows rows={problems} columns={PROBLEM_COLUMNS} />
        </>
      )}
      {result?.preview && (
        <Preview
          key={result.digest}
          result={result}
          list={list}
          onImport={(_, send) => upload(send, asked, { digest: result.digest })}
        />
      )}
      {result && !result.preview && (
        <p role="status">
          <list.Done result={result} />
        </p>
      )}
    </Section>
  );
}
