import { rivalStages } from '@pelota/rules/competition/laterStages';
import { entrantTitle } from '@pelota/rules/competition/stages';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { withTitles } from '@pelota/rules/competition/title';
import { t, tn } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useImperativeHandle, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Link, useNavigate, useParams } from 'react-router';
import { Form } from '../../../components/Form.jsx';
import { Guard } from '../../../components/Guard.jsx';
import { Loaded } from '../../../components/Loaded.jsx';
import { Section } from '../../../components/Section.jsx';
import { Warnings } from '../../../components/Warnings.jsx';
import { useClock } from '../../../time.js';
import { RoundWarnings, newCalendar } from '../DateFields.jsx';
import { SINGLE_MATCHES } from '../ties.js';
import { WithCompetition } from '../WithCompetition.jsx';
import { LeftOut } from './LeftOut.jsx';
import { roundCount } from './plan.js';
import { ShapeFields } from './ShapeFields.jsx';
import { SlotFields } from './SlotFields.jsx';
import { FormatFields, Purpose } from './StageFields.jsx';
import { usePlan } from './usePlan.js';

const START = {
  groupCount: 2,
  goOn: 2,
  best: 0,
  legs: 1,
  preliminaries: 0,
  fromBottom: 2,
  oneRound: false,
  thirdPlace: false,
  losersMatch: true,
  betterHosts: true,
  clubsApart: true,
  ties: SINGLE_MATCHES,
  seedCount: 0,
};

const toRequest = ({ id, name, typedName, groups, entrants, legs, ...stage }) => ({
  ...stage,
  key: id,
  name: typedName || name,
  ...(groups ? { groups, legs } : { entrants }),
});

const planBody = (existing, stages) => ({
  follows: existing.at(-1)?.id ?? null,
  stages: stages.map(toRequest),
});

function Duration({ stage }) {
  const date = useClock().show(stage.firstAt);
  const count = roundCount(stage);
  if (stage.ties)
    return date
      ? tn(count, '{{count}} match day, from {{date}}.', '{{count}} match days, from {{date}}.', {
          date,
        })
      : tn(count, '{{count}} match day.', '{{count}} match days.');
  return date
    ? tn(count, '{{count}} round, from {{date}}.', '{{count}} rounds, from {{date}}.', { date })
    : tn(count, '{{count}} round.', '{{count}} rounds.');
}

function OtherName({ stage }) {
  const { field } = useController({ name: `own.${stage.id}.name`, defaultValue: '' });
  return (
    <input
      aria-label={t('Another name for {{stage}}', { stage: stageTitle(stage) })}
      placeholder={t('Another name (optional)')}
      maxLength={LIMITS.label}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const rivalLines = (stage, earlier, teams) =>
  rivalStages(stage, earlier).map(rival =>
    t('{{stage}} may take the same teams: {{list}}.', {
      stage: stageTitle(rival.stage),
      list: rival.entrants.map(entrant => entrantTitle(entrant, earlier, teams)).join(', '),
    }),
  );

function PlannedStage({ competition, teams, existing, stage, earlier, onArrange }) {
  return (
    <Section title={stage.typedName || stageTitle(stage)} actions={<OtherName stage={stage} />}>
      <p className="quiet">
        <Duration stage={stage} />{' '}
        {stage.keepApart &&
          stage.entrants.some(entrant => entrant?.rank) &&
          t('A best-placed team that would meet its own group changes places with another.')}
      </p>
      <SlotFields stage={stage} earlier={earlier} teams={teams} onChange={onArrange} />
      <Warnings lines={rivalLines(stage, earlier, teams)} />
      {existing.length > 0 && (
        <Purpose
          name={`own.${stage.id}.forTitle`}
          byDefault={withTitles([...earlier, stage]).at(-1).forTitle}
        />
      )}
      <FormatFields name={`own.${stage.id}.format`} format={competition.format} />
    </Section>
  );
}

/** Its `ref` holds the stages that are shown, while they can be saved. */
function Preview({ ref, values, ...context }) {
  const { teams, existing } = context;
  const { read, fault, stages, arrange } = usePlan(context, values);
  useImperativeHandle(ref, () => (fault ? [] : stages));
  return (
    <Loaded read={read}>
      {() => (
        <>
          {stages.map((stage, index) => (
            <PlannedStage
              key={stage.id}
              {...context}
              stage={stage}
              earlier={[...existing, ...stages.slice(0, index)]}
              onArrange={changes => arrange(stage, changes)}
            />
          ))}
          {!existing.length && stages.length > 0 && <LeftOut stages={stages} teams={teams} />}
          <RoundWarnings
            path={`/staff/competitions/${context.competition.id}/plan`}
            body={planBody(existing, stages)}
            ready={!fault && values.firstAt}
          />
          {fault && <p role="alert">{fault}</p>}
        </>
      )}
    </Loaded>
  );
}

function GuardedPreview(props) {
  const values = useWatch();
  return (
    <Guard from={JSON.stringify(values)}>
      <Preview values={values} {...props} />
    </Guard>
  );
}

function PlanForm({ competition, teams, stages }) {
  const { id, name } = competition;
  const navigate = useNavigate();
  const shown = useRef(null);
  // As they were when the page opened: the server refuses the plan if they have changed since.
  const [existing] = useState(stages);
  const follows = existing.at(-1);
  const [lot] = useState(() => Math.floor(Math.random() * 1e6));
  const back = () => navigate(`/competitions/${id}`);

  async function save(_, send) {
    if (!shown.current?.length) return;
    await send(`POST /staff/competitions/${id}/plan`, planBody(existing, shown.current));
    back();
  }

  return (
    <Section page title={follows ? t('Add a stage') : t('Plan the stages')}>
      <p className="quiet">
        <Link to={`/competitions/${id}`}>{name}</Link> ·{' '}
        {tn(teams.length, '{{count}} team', '{{count}} teams')}.{' '}
        {t(
          'Nothing is stored until you save. Choosing an entrant that is in another slot swaps the two.',
        )}
      </p>
      <Form
        button={t('Save the plan')}
        submit={save}
        onCancel={back}
        initial={{ ...START, ...newCalendar(), lot, shape: follows ? 'knockout' : 'groups' }}
      >
        <section>
          <ShapeFields teams={teams} existing={existing} />
        </section>
        <GuardedPreview ref={shown} {...{ competition, teams, existing }} />
      </Form>
    </Section>
  );
}

export function Plan() {
  return (
    <WithCompetition id={useParams().id}>
      {({ competition, teams, stages }) => (
        <PlanForm
          competition={competition}
          teams={teams}
          stages={competition.matchCount ? stages : []}
        />
      )}
    </WithCompetition>
  );
}
