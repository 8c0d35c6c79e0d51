import { headed, messages, t, tn } from '@pelota/rules/language';
import { MEMBER_ROLES } from '@pelota/rules/people/accounts';
import { categoryTitle } from '@pelota/rules/text/terms';
import { fileStem } from '@pelota/rules/text/fileNames';
import { Select, SelectFrom } from '../../components/fields.jsx';
import { roleOptions } from '../../components/options.js';
import { showDay } from '../../time.js';
import { PERSON_COLUMNS } from '../Members.jsx';
import { Remark } from '../members/Remark.jsx';
import { ImportPage } from './ImportPage.jsx';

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

const countsOf = ({ licenses, licensesUpdated, known }) =>
  t(
    'New licenses: {{licenses}}. Updated licenses: {{licensesUpdated}}. Already registered: {{known}}.',
    { licenses, licensesUpdated, known },
  );

function Summary({ result }) {
  const lookalikes = result.items.filter(row => row.hasLookalike).length;
  return (
    <>
      <p>
        {t('Nothing is stored yet.')}{' '}
        {tn(
          result.added,
          'The file has {{count}} new member.',
          'The file has {{count}} new members.',
        )}{' '}
        {countsOf(result)}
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
      {result.newCategories.length > 0 && (
        <p role="alert">
          {t('These categories are new: {{list}}.', { list: result.newCategories.join(', ') })}
        </p>
      )}
    </>
  );
}

const Done = ({ result }) => (
  <>
    {tn(result.added, 'Imported {{count}} new member.', 'Imported {{count}} new members.')}{' '}
    {countsOf(result)}
  </>
);

const MEMBER_LIST = {
  path: '/staff/users/import',
  templateName: () => `${fileStem(t('Members'))}.csv`,
  columns: COLUMNS,
  weightOf: row => Number(row.hasLookalike) + Number(row.notes.length > 0),
  Summary,
  Done,
};

export function ImportMembers() {
  const intro = (
    <p className="quiet">
      {t(
        'Choose an Excel workbook or a CSV file. It needs a name and a birth date, and may have Email, Club, Role, License number, Category and Expiry. Headings may be in English, Spanish, French, Basque or Valencian. Dates are read day first. The clubs must exist already.',
      )}
    </p>
  );
  return (
    <ImportPage
      title={t('Import members')}
      intro={intro}
      list={MEMBER_LIST}
      initial={{ role: 'player' }}
    >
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
    </ImportPage>
  );
}
