import { samePlace } from '@pelota/rules/competition/entries';
import { headed, messages, t, tn } from '@pelota/rules/language';
import { fileStem } from '@pelota/rules/text/fileNames';
import { Link, useSearchParams } from 'react-router';
import { useList, useRead } from '../../api.js';
import { Select } from '../../components/fields.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { Section } from '../../components/Section.jsx';
import { Warnings } from '../../components/Warnings.jsx';
import { namesIn } from '../competition/roster.js';
import { ImportPage } from './ImportPage.jsx';

const OUTCOMES = messages({
  new: 'New|team',
  changed: 'Changed|team',
  known: 'Already entered',
  repeated: 'Repeated|row',
});

const Was = ({ text }) => <small className="quiet line">{t('Was: {{text}}', { text })}</small>;

/** A cell that also shows what the file would replace. */
const withFormer =
  (textOf, isSame = (row, was) => textOf(row) === textOf(was)) =>
  row => (
    <>
      {textOf(row)}
      {row.was && !isSame(row, row.was) && <Was text={textOf(row.was) || '—'} />}
    </>
  );

const hasAll = (role, one, other) =>
  other.members.every(member => member.role !== role || one.members.some(samePlace(member)));

const people = role =>
  withFormer(namesIn(role), (row, was) => hasAll(role, row, was) && hasAll(role, was, row));

const columnsOf = isOne =>
  headed({
    'Line|of a file': 'line',
    ...(!isOne && headed({ Competition: 'competitionName' })),
    Team: withFormer(row => row.name),
    Club: withFormer(row => row.clubName),
    Players: people('player'),
    Delegates: people('delegate'),
    Venue: withFormer(row => row.venue),
    Outcome: ({ outcome, notes }) => (
      <>
        {OUTCOMES[outcome]}
        <Warnings lines={notes} />
      </>
    ),
  });

const countsOf = ({ added, updated, known }) =>
  t('New: {{added}}. Changed: {{updated}}. Already entered: {{known}}.', { added, updated, known });

function Summary({ result }) {
  const noted = result.items.filter(row => row.notes.length).length;
  return (
    <>
      <p>
        {t('Nothing is stored yet.')} {countsOf(result)}
      </p>
      {noted > 0 && (
        <p className="warning">
          {tn(
            noted,
            '{{count}} row has a note, which does not stop the import.',
            '{{count}} rows have notes, which do not stop the import.',
          )}
        </p>
      )}
    </>
  );
}

function Done({ result }) {
  const [{ competitionId, competitionName }] = result.items;
  return (
    <>
      {t('The file is imported.')} {countsOf(result)}{' '}
      {result.items.every(row => row.competitionId === competitionId) ? (
        <Link to={`/competitions/${competitionId}`}>{competitionName}</Link>
      ) : (
        <Link to="/competitions">{t('Competitions')}</Link>
      )}
    </>
  );
}

const teamList = isOne => ({
  path: '/staff/teams/import',
  templateName: () => `${fileStem(t('Teams'))}.csv`,
  columns: columnsOf(isOne),
  weightOf: row => 2 * Number(row.outcome === 'changed') + Number(row.notes.length > 0),
  Summary,
  Done,
});

const Intro = ({ children }) => (
  <p className="quiet">
    {children}{' '}
    {t(
      'It may also have Team, Player 2 and so on, Delegate and Venue. Write each person as a license number or a whole name. A team with no name takes its club’s. Headings may be in English, Spanish, French, Basque or Valencian.',
    )}
  </p>
);

function IntoCompetition({ id }) {
  return (
    <Loaded read={useRead(`/competitions/${encodeURIComponent(id)}`)}>
      {({ name, season }) => (
        <ImportPage
          title={t('Import teams')}
          list={teamList(true)}
          params={{ competitionId: id }}
          intro={
            <>
              <p>
                <Link to={`/competitions/${id}`}>{name}</Link> · {season}
              </p>
              <Intro>
                {t(
                  'Choose an Excel workbook or a CSV file with a row for each team, and the columns Club and Player 1.',
                )}
              </Intro>
            </>
          }
        />
      )}
    </Loaded>
  );
}

function IntoSeason({ seasons }) {
  if (!seasons.length)
    return (
      <Section page title={t('Import teams')}>
        <p className="quiet">
          {t('No competitions yet.')} <Link to="/competitions">{t('Create competition')}</Link>
        </p>
      </Section>
    );
  return (
    <ImportPage
      title={t('Import teams')}
      list={teamList(false)}
      initial={{ season: seasons[0] }}
      intro={
        <Intro>
          {t(
            'Choose an Excel workbook or a CSV file with a row for each team, and the columns Competition, Club and Player 1.',
          )}
        </Intro>
      }
    >
      <div className="tiles">
        <Select
          name="season"
          label={t('Season')}
          options={seasons.map(season => [season, season])}
        />
      </div>
    </ImportPage>
  );
}

export function ImportTeams() {
  const id = useSearchParams()[0].get('competitionId');
  const competitions = useList('/competitions', {}, { whole: true, skip: Boolean(id) });
  if (id) return <IntoCompetition key={id} id={id} />;
  return (
    <Loaded read={competitions}>
      {all => <IntoSeason seasons={[...new Set(all.map(({ season }) => season))]} />}
    </Loaded>
  );
}
