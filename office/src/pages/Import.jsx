import { headed, messages, t, tn } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { MEMBER_ROLES } from '@pelota/rules/people/accounts';
import { WORKBOOK_TYPE } from '@pelota/rules/people/memberFiles';
import { categoryTitle } from '@pelota/rules/text/terms';
import { useState } from 'react';
import { Download } from '../components/Download.jsx';
import { FileChoice, Select, SelectFrom } from '../components/fields.jsx';
import { Form } from '../components/Form.jsx';
import { roleOptions } from '../components/options.js';
import { Section } from '../components/Section.jsx';
import { Rows } from '../components/Table.jsx';
import { showDay } from '../time.js';
import { PERSON_COLUMNS } from './Members.jsx';
import { Remark } from './members/Remark.jsx';

const ROWS_AT_ONCE = 200;
const OUTCOMES = messages({
  new: 'New|member',
  known: 'Already registered',
  address_added: 'Gets this address',
  address_changed: 'Changes address',
});

const describeLicense = ({ number, category, expiresAt }) =>
  [
    number ?? t('New number'),
    categoryTitle(category),
    t('to {{day}}|valid until', { day: showDay(expiresAt) }),
  ]
    .filter(Boolean)
    .join(', ');

const COLUMNS = headed({
  'Line|of a file': 'line',
  ...PERSON_COLUMNS,
  License: ({ license, licenseUpdate }) =>
    licenseUpdate
      ? t('Updated: {{license}}', { license: describeLicense(licenseUpdate) })
      : license && describeLicense(license),
  Outcome: ({ outcome, notes }) => (
    <>
      {OUTCOMES[outcome]}
      {notes.map(note => (
        <Remark key={note}>{note}</Remark>
      ))}
    </>
  ),
});

const weightOf = row => Number(row.hasLookalike) + Number(row.notes.length > 0);

const doubtfulFirst = rows => [...rows].sort((a, b) => weightOf(b) - weightOf(a));

function Preview({ result, onImport }) {
  const [shown, setShown] = useState(ROWS_AT_ONCE);
  const { added, licenses, licensesUpdated, known } = result;
  const counts = t(
    'New licenses: {{licenses}}. Updated licenses: {{licensesUpdated}}. Already registered: {{known}}.',
    { licenses, licensesUpdated, known },
  );
  const lookalikes = result.items.filter(row => row.hasLookalike).length;
  if (!result.preview)
    return (
      <p role="status">
        {tn(added, 'Imported {{count}} new member.', 'Imported {{count}} new members.')} {counts}
      </p>
    );
  return (
    <Section title={t('Preview')} actions={<Form button={t('Import|verb')} submit={onImport} />}>
      <p>
        {t('Nothing is stored yet.')}{' '}
        {tn(added, 'The file has {{count}} new member.', 'The file has {{count}} new members.')}{' '}
        {counts}
      </p>
      {lookalikes > 0 && (
        <p role="alert">
          {tn(
            lookalikes,
            '{{count}} new member looks like someone else, and is listed first.',
            '{{count}} new members look like someone else, and are listed first.',
          )}
        </p>
      )}
      {result.ignoredColumns.length > 0 && (
        <p role="alert">
          {t('These columns are not read: {{list}}.', { list: result.ignoredColumns.join(', ') })}
        </p>
      )}
      {result.ignoredSheets.length > 0 && (
        <p role="alert">
          {t('These sheets are not read: {{list}}.', { list: result.ignoredSheets.join(', ') })}
        </p>
      )}
      {result.newCategories.length > 0 && (
        <p role="alert">
          {t('These categories are new: {{list}}.', { list: result.newCategories.join(', ') })}
        </p>
      )}
      <Rows
        rows={doubtfulFirst(result.items).slice(0, shown)}
        columns={COLUMNS}
        empty={t('The file has no rows below its header.')}
      />
      {shown < result.items.length && (
        <button className="outline" onClick={() => setShown(shown + ROWS_AT_ONCE)}>
          {t('Show more')}
        </button>
      )}
    </Section>
  );
}

export function Import() {
  const [{ asked, result, problems }, setState] = useState({});

  async function upload(send, chosen, preview) {
    const { sheet, clubId, role } = chosen;
    try {
      setState({
        asked: chosen,
        result: await send('POST /staff/users/import', sheet, {
          params: { preview, clubId, role },
          headers: { 'Content-Type': /\.xlsx$/i.test(sheet.name) ? WORKBOOK_TYPE : 'text/csv' },
        }),
      });
    } catch (refusal) {
      if (preview) setState({ problems: refusal.problems });
      throw refusal;
    }
  }
  return (
    <Section
      page
      title={t('Import members')}
      actions={
        <Download url="/staff/users/import/template" fileName="members.csv">
          {t('Download the template')}
        </Download>
      }
    >
      <p className="quiet">
        {t(
          'Choose an Excel workbook or a CSV file. It needs a name and a birth date, and may have Email, Club, Role, License number, Category and Expiry. Headings may be in English, Spanish, French, Basque or Valencian. Dates are read day first. The clubs must exist already.',
        )}
      </p>
      <section onChange={() => setState({})}>
        <Form
          button={t('Preview|verb')}
          initial={{ role: 'player' }}
          submit={(chosen, send) => upload(send, chosen, true)}
        >
          <FileChoice
            name="sheet"
            label={t('Workbook or CSV file')}
            accept=".xlsx,.csv,.txt,text/csv"
            mostBytes={LIMITS.importBytes}
          />
          <div className="grid">
            <SelectFrom
              name="clubId"
              label={t('Club, if the file has no such column')}
              url="/clubs"
              none={t('No club')}
            />
            <Select
              name="role"
              label={t('Role, if the file has no such column')}
              options={roleOptions(MEMBER_ROLES)}
            />
          </div>
        </Form>
      </section>
      {problems && (
        <>
          <p>{t('Mend these in the file, save it, and choose it again.')}</p>
          <Rows
            rows={problems}
            columns={headed({ 'Line|of a file': 'line', Column: 'column', Cause: 'cause' })}
          />
        </>
      )}
      {result && <Preview result={result} onImport={(_, send) => upload(send, asked, false)} />}
    </Section>
  );
}
