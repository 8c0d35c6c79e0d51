import { seatsFrom } from '@pelota/rules/competition/qualifying';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useController } from 'react-hook-form';
import { Input } from '../../../components/fields.jsx';
import { Edit } from '../../../components/Form.jsx';
import { LeftOut } from './LeftOut.jsx';
import { ownFormat } from './plan.js';
import { SlotFields } from './SlotFields.jsx';
import { FormatFields, Purpose } from './StageFields.jsx';

function EntrantFields({ stages, index, teams }) {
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
        earlier={stages.slice(0, index)}
        teams={teams}
        onChange={changes => field.onChange({ ...field.value, ...changes })}
      />
      <LeftOut stages={stages.with(index, field.value)} teams={teams} />
    </>
  );
}

function PurposeField({ stage, stages }) {
  const leadsTo = seatsFrom(stages, stage.id).find(seat => seat.stage.forTitle)?.stage;
  return leadsTo ? (
    <p className="quiet">
      {t('This stage is for the title, because it leads to {{stage}}.', {
        stage: stageTitle(leadsTo),
      })}
    </p>
  ) : (
    <Purpose name="forTitle" />
  );
}

export function EditStage({ competition, stage, stages, teams }) {
  const field = stage.kind === 'groups' ? 'groups' : 'entrants';
  return (
    <Edit
      name={t('Edit stage')}
      title={stageTitle(stage)}
      path={`/staff/stages/${stage.id}`}
      initial={{
        name: stageTitle(stage),
        forTitle: stage.forTitle,
        format: { ...stage.format },
        stage,
      }}
      toBody={values => ({
        name: values.name,
        forTitle: values.forTitle,
        format: ownFormat(values.format),
        [field]: values.stage[field],
      })}
      toRecord={values => values.stage}
    >
      <Input name="name" label={t('Name')} maxLength={LIMITS.label} />
      {(stages.length > 1 || !stage.forTitle) && <PurposeField stage={stage} stages={stages} />}
      {!stage.begun && (
        <>
          <EntrantFields stages={stages} index={stages.indexOf(stage)} teams={teams} />
          <FormatFields name="format" format={competition.format} />
        </>
      )}
    </Edit>
  );
}
