import { isEnteredByHand, isOpenLeague, stageFormat } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { standingsCsv } from '../../../downloads.js';
import { Action, Delete } from '../../../components/Form.jsx';
import { Section } from '../../../components/Section.jsx';
import { CsvDownload } from '../../../components/Table.jsx';
import { Scheduling } from '../Calendar.jsx';
import { useRulings } from '../rulings/useRulings.js';
import { EditStage } from './EditStage.jsx';
import { GroupTables } from './GroupTables.jsx';
import { CAUSES } from './HeldUp.jsx';
import { LeftOut } from './LeftOut.jsx';
import { Pairings } from './Pairings.jsx';

const namesOf = teams => teams.map(team => team.name).join(', ');

const isPlainLeague = stages => stages.length === 1 && isOpenLeague(stages[0]);
const isPlainCup = stages => stages.every((stage, index) => !index && stage.kind === 'knockout');

/** What the stages are called as a whole. */
export function stagesTitle(stages) {
  if (isPlainLeague(stages)) return t('Standings');
  return isPlainCup(stages) ? t('Bracket') : t('Stages');
}

function closingWords(stage) {
  if (stage.closed) return t('Its places will be undecided again, until you mark it finished.');
  return isEnteredByHand(stage)
    ? t(
        'Its matches were entered one by one. This says that there will be no more, so its places are final once all are played.',
      )
    : t(
        'Its places will be final without any matches for: {{names}}. A team keeps its place in the table with none played, unless you withdraw it.',
        { names: namesOf(stage.withoutMatches) },
      );
}

function StageActions({ competition, stage, stages, teams }) {
  return (
    <>
      {stage.begun && (
        <CsvDownload
          url={`/competitions/${competition.id}/standings`}
          params={{ stageId: stage.id }}
          {...standingsCsv(competition, stage)}
        />
      )}
      {(isEnteredByHand(stage) || stage.closed || stage.withoutMatches.length > 0) &&
        stage.begun && (
          <Action
            name={stage.closed ? t('Open again') : t('Mark finished')}
            route={`PATCH /staff/stages/${stage.id}`}
            initial={{ closed: !stage.closed }}
          >
            <p>{closingWords(stage)}</p>
          </Action>
        )}
      {!isPlainLeague(stages) && <EditStage {...{ competition, stage, stages, teams }} />}
    </>
  );
}

const DeleteStage = ({ stage }) => (
  <Delete name={t('Delete stage')} what={stageTitle(stage)} path={`/staff/stages/${stage.id}`}>
    {t('Its matches go with it.')}
  </Delete>
);

function formatLine({ setsToWin, pointsPerSet, decidingSetPoints }) {
  return setsToWin === 1
    ? t('One set to {{points}}.', { points: decidingSetPoints })
    : t('Best of {{sets}} sets to {{points}}, the last to {{last}}.', {
        sets: 2 * setsToWin - 1,
        points: pointsPerSet,
        last: decidingSetPoints,
      });
}

/** What sets a stage apart from the rest of its competition. */
function StageNote({ competition, stage }) {
  const lines = [
    !stage.forTitle && t('Not for the title.'),
    stage.format && formatLine(stageFormat(competition.format, stage)),
  ].filter(Boolean);
  return lines.length > 0 && <p className="quiet">{lines.join(' ')}</p>;
}

/** Each stage, with its tables or its pairings. */
export function Stages({ competition, teams, stages }) {
  const replacing = useRulings(competition.id).map(ruling => ruling.byTeamId);
  const sections = stages.map(stage => {
    const Body = stage.kind === 'groups' ? GroupTables : Pairings;
    const context = { competition, teams, stages, stage };
    return (
      <Section
        key={stage.id}
        title={isPlainLeague(stages) ? t('Standings') : stageTitle(stage)}
        actions={<StageActions {...context} />}
        menu={
          !isPlainLeague(stages) &&
          !stage.begun &&
          stage === stages.at(-1) && <DeleteStage stage={stage} />
        }
      >
        <StageNote {...context} />
        {stage.withoutMatches.length > 0 && !stage.closed && (
          <div className="bar callout">
            <p>{CAUSES.unmatched(namesOf(stage.withoutMatches))}</p>
            {stage === stages[0] && <Scheduling {...context} />}
          </div>
        )}
        <Body {...context} />
      </Section>
    );
  });
  return (
    <>
      {!isPlainCup(stages) && (
        <LeftOut stages={stages} teams={teams.filter(({ id }) => !replacing.includes(id))} />
      )}
      {sections}
      {!stages.length && <p className="quiet">{t('The bracket appears once the draw is made.')}</p>}
    </>
  );
}
