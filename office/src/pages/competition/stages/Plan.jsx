import { MINUTES_BETWEEN_MATCHES } from '@pelota/rules/competition/calendar';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t, tn } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Link, useNavigate, useParams } from 'react-router';
import { useList } from '../../../api.js';
import { Form } from '../../../components/Form.jsx';
import { Loaded } from '../../../components/Loaded.jsx';
import { Section } from '../../../components/Section.jsx';
import { useClock } from '../../../time.js';
import { WithCompetition } from '../WithCompetition.jsx';
import { planFrom, roundCount, withSwaps } from './plan.js';
import { ShapeFields } from './ShapeFields.jsx';
import { SlotFields } from './SlotFields.jsx';

const START = {
  groupCount: 2,
  goOn: 2,
  best: 0,
  legs: 1,
  preliminaries: 0,
  thirdPlace: false,
  seedCount: 0,
  daysBetweenRounds: 7,
  minutesBetweenMatches: MINUTES_BETWEEN_MATCHES,
};
const SHAPING = ['shape', 'groupCount', 'goOn', 'best', 'preliminaries', 'seeds', 'seedCount'];

/** The planned stages with their dates, and with what was changed by hand since the plan was last reshaped. */
function usePlan(competitionId, teams, follows) {
  const values = useWatch();
  const clock = useClock();
  const lot = useList(`/staff/competitions/${competitionId}/lot`, { number: values.lot ?? 0 });
  const basis = JSON.stringify([SHAPING.map(name => values[name]), lot.data]);
  const [edits, setEdits] = useState({});
  const own = edits.basis === basis ? edits : { basis };
  const { stages = [], fault } = lot.data
    ? planFrom(values, { teams, drawn: lot.data, follows })
    : {};

  let rounds = 0;
  const dated = stages.map(planned => {
    const { firstAt, daysBetweenRounds, minutesBetweenMatches } = values;
    const stage = { ...planned, ...own[planned.id], daysBetweenRounds, minutesBetweenMatches };
    stage.firstAt = firstAt && clock.daysLater(firstAt, rounds * daysBetweenRounds);
    rounds += roundCount(stage);
    return stage;
  });
  function edit(stage, changes) {
    const edited = Object.entries(withSwaps(dated, stage, changes));
    setEdits({
      ...own,
      ...Object.fromEntries(edited.map(([id, fields]) => [id, { ...own[id], ...fields }])),
    });
  }
  return { lot, fault, edit, stages: dated };
}

const toRequest = ({ id, name, typedName, groups, entrants, legs, ...stage }) => ({
  ...stage,
  key: id,
  name: typedName?.trim() || name,
  ...(groups ? { groups, legs } : { entrants }),
});

function Duration({ stage }) {
  const date = useClock().show(stage.firstAt);
  return date
    ? tn(roundCount(stage), '{{count}} round, from {{date}}.', '{{count}} rounds, from {{date}}.', {
        date,
      })
    : tn(roundCount(stage), '{{count}} round.', '{{count}} rounds.');
}

function Preview({ competitionId, teams, existing, follows, latest }) {
  const { lot, fault, stages, edit } = usePlan(competitionId, teams, follows);
  useEffect(() => {
    latest.current = { fault, stages };
  });
  if (fault) return <p role="alert">{fault}</p>;
  return (
    <Loaded read={lot}>
      {() =>
        stages.map((stage, index) => (
          <Section
            key={stage.id}
            title={stage.typedName?.trim() || stageTitle(stage)}
            actions={
              <input
                aria-label={t('Another name for {{stage}}', { stage: stageTitle(stage) })}
                placeholder={t('Another name (optional)')}
                maxLength={LIMITS.label}
                value={stage.typedName ?? ''}
                onChange={({ target }) => edit(stage, { typedName: target.value })}
              />
            }
          >
            <p className="quiet">
              <Duration stage={stage} />{' '}
              {stage.keepApart &&
                stage.entrants.some(entrant => entrant?.rank) &&
                t('A best-placed team that would meet its own group changes places with another.')}
            </p>
            <SlotFields
              stage={stage}
              earlier={[...existing, ...stages.slice(0, index)]}
              teams={teams}
              onChange={changes => edit(stage, changes)}
            />
          </Section>
        ))
      }
    </Loaded>
  );
}

function PlanForm({ competition: { id, name }, teams, stages }) {
  const navigate = useNavigate();
  const latest = useRef({});
  // As they were when the page opened: the server refuses the plan if they have changed since.
  const [existing] = useState(stages);
  const follows = existing.at(-1);
  const [lot] = useState(() => Math.floor(Math.random() * 1e6));
  const back = () => navigate(`/competitions/${id}`);

  async function save(_, send) {
    const { fault, stages: planned } = latest.current;
    if (fault || !planned.length) return;
    await send(`POST /staff/competitions/${id}/plan`, {
      follows: follows?.id ?? null,
      stages: planned.map(toRequest),
    });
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
        initial={{ ...START, lot, shape: follows ? 'knockout' : 'groups' }}
      >
        <section>
          <ShapeFields teams={teams} follows={follows} />
        </section>
        <Preview {...{ competitionId: id, teams, existing, follows, latest }} />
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
