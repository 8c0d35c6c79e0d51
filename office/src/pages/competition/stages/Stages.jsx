import { isEnteredByHand, isOpenLeague } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useController } from 'react-hook-form';
import { STANDINGS_CSV } from '../../../downloads.js';
import { Input } from '../../../components/fields.jsx';
import { Action, Delete, Edit } from '../../../components/Form.jsx';
import { Section } from '../../../components/Section.jsx';
import { CsvDownload } from '../../../components/Table.jsx';
import { GroupTables } from './GroupTables.jsx';
import { CAUSES } from './HeldUp.jsx';
import { Pairings } from './Pairings.jsx';
import { SlotFields } from './SlotFields.jsx';

function EntrantFields({ earlier, teams }) {
  const { field } = useController({ name: 'stage' });
  return (
    <>
      {field.value.groups && field.value.legs > 0 && (
        <p className="quiet">
          {t(
            'A swap keeps the calendar. A group that grows or shrinks gets new matches, without the dates, venues and officials that you set.',
          )}
        </p>
      )}
      <SlotFields
        stage={field.value}
        earlier={earlier}
        teams={teams}
        onChange={changes => field.onChange({ ...field.value, ...changes })}
      />
    </>
  );
}

const namesOf = teams => teams.map(team => team.name).join(', ');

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
  const index = stages.indexOf(stage);
  const field = stage.kind === 'groups' ? 'groups' : 'entrants';
  const isPlain = stages.length === 1 && isOpenLeague(stage);
  return (
    <>
      {stage.begun && (
        <CsvDownload
          url={`/competitions/${competition.id}/standings`}
          params={{ stageId: stage.id }}
          {...STANDINGS_CSV}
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
      {!isPlain && (
        <Edit
          name={t('Edit stage')}
          title={stageTitle(stage)}
          path={`/staff/stages/${stage.id}`}
          initial={{ name: stageTitle(stage), stage }}
          toBody={values => ({ name: values.name, [field]: values.stage[field] })}
          toRecord={values => values.stage}
        >
          <Input name="name" label={t('Name')} maxLength={LIMITS.label} />
          {!stage.begun && <EntrantFields earlier={stages.slice(0, index)} teams={teams} />}
        </Edit>
      )}
      {!isPlain && !stage.begun && index === stages.length - 1 && (
        <Delete
          name={t('Delete stage')}
          what={stageTitle(stage)}
          path={`/staff/stages/${stage.id}`}
        >
          {t('Its matches go with it.')}
        </Delete>
      )}
    </>
  );
}

/** Each stage, with its tables or its pairings. */
export function Stages({ competition, teams, stages }) {
  return stages.map(stage => {
    const Body = stage.kind === 'groups' ? GroupTables : Pairings;
    const context = { competition, teams, stages, stage };
    return (
      <Section
        key={stage.id}
        title={stages.length === 1 && isOpenLeague(stage) ? t('Standings') : stageTitle(stage)}
        actions={<StageActions {...context} />}
      >
        {stage.withoutMatches.length > 0 && !stage.closed && (
          <p>{CAUSES.unmatched(namesOf(stage.withoutMatches))}</p>
        )}
        <Body {...context} />
      </Section>
    );
  });
}
