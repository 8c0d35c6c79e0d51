import { roundTitle } from '@pelota/rules/competition/stageText';
import { headed, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { OFFICIAL_TITLES, matchTitle, scoreLine } from '@pelota/rules/match/matches';
import { isSigned } from '@pelota/rules/match/state';
import { reportInWords, settingOf } from '@pelota/rules/report/reportText';
import { labelled } from '@pelota/rules/text/punctuation';
import { Link, useParams } from 'react-router';
import { useRead } from '../api.js';
import { Download } from '../components/Download.jsx';
import { Facts } from '../components/Facts.jsx';
import { Input } from '../components/fields.jsx';
import { Action } from '../components/Form.jsx';
import { Loaded } from '../components/Loaded.jsx';
import { Section } from '../components/Section.jsx';
import { Signature } from '../components/Signature.jsx';
import { Table } from '../components/Table.jsx';
import { When } from '../components/When.jsx';
import { useClock } from '../time.js';
import { MatchRulings, ReplaceTeam } from './competition/rulings/MatchRulings.jsx';
import { RuledResult } from './competition/rulings/RuledResult.jsx';
import { Revoke } from './competition/rulings/Rulings.jsx';
import { Responses } from './matches/Disputes.jsx';
import { IssueReceipt } from './Receipts.jsx';

const Reason = () => (
  <Input name="reason" as="textarea" label={t('Reason')} maxLength={LIMITS.comment} />
);

function versionState({ status, stands }) {
  if (status === 'archived') return t('Archived draft');
  return stands ? t('Stands|is in force') : t('No longer stands');
}

const VERSIONS = headed({
  Revision: 'revision',
  Match: 'title',
  Score: scoreLine,
  'Signed by': 'signerName',
  When: row => <When at={row.signedAt ?? row.archivedAt} />,
  State: versionState,
  'Reopened because': 'reopenReason',
});

/** Whether a signed version stands, though it may have been reopened. */
const hasSignedVersion = report =>
  isSigned(report) || Boolean(report.reopenReason && !report.resultWithdrawn);

const isBegun = report =>
  hasSignedVersion(report) || Boolean(report.authorId) || report.sets.length > 0;

function stateOf({ report }) {
  if (isSigned(report)) return t('Signed by {{signerName}}', { signerName: report.signerName });
  if (hasSignedVersion(report))
    return t('Reopened. The old result stands until this draft is signed.');
  return isBegun(report) ? t('Draft') : t('Not begun|report');
}

const reopenRoute = match => `POST /staff/reports/${match.id}/reopen`;

function Actions({ bundle }) {
  const { match, report, officials } = bundle;
  return (
    <>
      <MatchRulings match={match} hasSignedVersion={hasSignedVersion(report)} />
      <IssueReceipt
        initial={{
          matchId: match.id,
          refereeId: officials.find(official => official.role === 'main')?.userId,
        }}
      />
      {hasSignedVersion(report) && (
        <Download url={`/reports/${match.id}/pdf`}>{t('Download PDF')}</Download>
      )}
      {isSigned(report) && (
        <Action name={t('Reopen')} route={reopenRoute(match)}>
          <p>
            {t('Its officials can correct it and sign again. Until they do, this result stands.')}
          </p>
          <Reason />
        </Action>
      )}
    </>
  );
}

const RareActions = ({ bundle: { match, report } }) => (
  <>
    <ReplaceTeam match={match} />
    {match.ruling && <Revoke ruling={match.ruling} />}
    {hasSignedVersion(report) && (
      <Action
        danger
        name={t('Withdraw result')}
        route={reopenRoute(match)}
        initial={{ withdrawResult: true }}
      >
        <p>
          {t(
            'The result leaves the tables at once, and the report starts afresh. This cannot be undone.',
          )}
        </p>
        <Reason />
      </Action>
    )}
  </>
);

function Details({ bundle }) {
  const { report } = bundle;
  const setting = { ...settingOf(report, bundle), showTime: useClock().show };
  const { match } = setting;
  const { officials } = report.asSigned ?? bundle;
  const words = headed({
    State: [stateOf(bundle)],
    Officials: officials.map(({ fullName, role }) => labelled(OFFICIAL_TITLES[role], fullName)),
    ...reportInWords(report, setting),
  });
  const isWaived = match.ruling && (match.ending || match.annulled) && !isBegun(report);
  return (
    <Section
      page
      title={matchTitle(match)}
      actions={<Actions bundle={bundle} />}
      menu={<RareActions bundle={bundle} />}
    >
      <p className="quiet">
        <Link to={`/competitions/${match.competitionId}?tab=matches`}>{match.competitionName}</Link>{' '}
        · {roundTitle(match)} · <When at={match.scheduledAt} />
      </p>
      {match.ruling && <RuledResult match={bundle.match} format={bundle.format} />}
      {match.ruling && !isWaived && <h2>{t('Match report')}</h2>}
      {!isWaived && <Facts words={words} />}
      <Signature svg={report.signatureImage} height={100} />
    </Section>
  );
}

export function Report() {
  const id = encodeURIComponent(useParams().id);
  const download = ({ status, revision }) =>
    status === 'signed' && (
      <Download url={`/reports/${id}/pdf?revision=${revision}`}>{t('PDF')}</Download>
    );
  return (
    <>
      <Loaded read={useRead(`/reports/${id}/sheet`)}>
        {bundle => <Details bundle={bundle} />}
      </Loaded>
      <Responses matchId={id} />
      <Section title={t('Versions')}>
        <Table
          url={`/staff/reports/${id}/versions`}
          columns={VERSIONS}
          actions={download}
          empty={t('Nothing has been signed yet.')}
        />
      </Section>
    </>
  );
}
