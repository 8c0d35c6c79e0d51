import { sourceTitle, stageTitle } from '@pelota/rules/competition/stageText';
import { headed, t } from '@pelota/rules/language';
import { Link } from 'react-router';
import { useList } from '../../../api.js';
import { Section } from '../../../components/Section.jsx';
import { Rows, Table } from '../../../components/Table.jsx';
import { Order } from '../rulings/TeamRulings.jsx';

export const CAUSES = {
  unmatched: names =>
    t(
      'No matches yet for: {{names}}. No place is final until you add the missing matches, withdraw the team, or mark the stage finished.',
      { names },
    ),
  level: names => t('These are level, and no tiebreak parts them: {{names}}.', { names }),
  tied: names =>
    t('Their tie has ended level on matches, sets and points: {{names}}. Put the winner first.', {
      names,
    }),
  twice: names => t('{{names}} would be in the stage twice. Edit its entrants.', { names }),
  open: () =>
    t(
      'The matches that were entered have all been played. Mark their stage finished, or add the rest.',
    ),
};

const COLUMNS = headed({
  Stage: ({ stageName, stageKey }) => stageTitle({ stageKey }) ?? stageName,
  'Waiting for': row => row.source && sourceTitle(row.source),
  Because: ({ heldUp }) => CAUSES[heldUp.why](heldUp.teams.map(team => team.name).join(', ')),
});

const WITH_COMPETITION = headed({
  Competition: row => (
    <Link to={`/competitions/${row.competitionId}?tab=stages`}>{row.competitionName}</Link>
  ),
  ...COLUMNS,
});

const actions = ({ competitionId, fromStageId, heldUp }) =>
  ['level', 'tied'].includes(heldUp.why) && (
    <Order competitionId={competitionId} stageId={fromStageId} teams={heldUp.levelOnPoints} />
  );

/** The places that wait for staff in one competition. */
export const useHeldUp = competitionId =>
  useList('/staff/held-up').data?.filter(row => row.competitionId === competitionId);

export function HeldUp({ competitionId }) {
  const rows = useHeldUp(competitionId);
  if (!rows?.length) return null;
  return (
    <Section title={t('Stages held up')}>
      <Rows rows={rows} columns={COLUMNS} actions={actions} />
    </Section>
  );
}

export const HeldUpTable = props => (
  <Table url="/staff/held-up" columns={WITH_COMPETITION} actions={actions} {...props} />
);
