import { headed, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { matchName, scoreLine } from '@pelota/rules/match/matches';
import { OUTCOME_LINES, isOpenDispute, responseLine } from '@pelota/rules/report/responses';
import { Link } from 'react-router';
import { useRead } from '../../api.js';
import { Input } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';
import { Section } from '../../components/Section.jsx';
import { useClock } from '../../time.js';
import { MatchTable, matchCell } from '../competition/MatchTable.jsx';

function Said({ match, responses }) {
  const { show } = useClock();
  return responses.map(each => (
    <p key={`${each.revision} ${each.teamId}`} className="lines">
      <span className="quiet">{responseLine(each, match, show)}</span>
      {[each.reason, OUTCOME_LINES[each.outcome], each.outcomeReason]
        .filter(Boolean)
        .map(line => `\n${line}`)}
    </p>
  ));
}

const Dismiss = ({ match, disputes }) => (
  <Action
    name={t('Dismiss|a dispute')}
    title={matchName(match)}
    route={`POST /staff/reports/${match.id}/dismiss`}
    initial={{ was: disputes.map(({ revision, teamId }) => ({ revision, teamId })) }}
  >
    <Said match={match} responses={disputes} />
    <p>
      {t("The result stands as it was signed. Both teams' delegates are told, with your reason.")}
    </p>
    <Input name="reason" as="textarea" label={t('Reason')} maxLength={LIMITS.comment} />
  </Action>
);

const COLUMNS = headed({
  Match: matchCell,
  Score: scoreLine,
  Reason: match => <Said match={match} responses={match.disputes} />,
});

const actions = match => (
  <>
    <Link to={`/reports/${match.id}`}>{t('Reopen, withdraw or award')}</Link>
    <Dismiss match={match} disputes={match.disputes} />
  </>
);

export const Disputes = props => (
  <MatchTable
    params={{ needs: 'dispute' }}
    columns={COLUMNS}
    actions={actions}
    menu={null}
    {...props}
  />
);

/** What the sides have said of one match's report. */
export function Responses({ matchId }) {
  const { match, responses = [] } = useRead(`/reports/${matchId}/result`).data ?? {};
  if (!responses.length) return null;
  return (
    <Section
      title={match.disputed ? t('Under review') : t('What the sides say')}
      actions={
        match.disputed && <Dismiss match={match} disputes={responses.filter(isOpenDispute)} />
      }
    >
      <Said match={match} responses={responses} />
    </Section>
  );
}
