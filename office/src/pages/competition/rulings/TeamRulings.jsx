import { messages, ordinal, t } from '@pelota/rules/language';
import { useController, useWatch } from 'react-hook-form';
import { Select, Whole } from '../../../components/fields.jsx';
import { stageOptions } from '../../../components/options.js';
import { RulingAction } from './RulingAction.jsx';
import { useRulings } from './useRulings.js';

const RESULTS = messages({
  keep: 'Keep those played; the rest are walkovers',
  annul: 'Annul them all',
});

function WithdrawalFields({ stages }) {
  const stageId = useWatch({ name: 'stageId' });
  return (
    <>
      {stages.length > 1 && (
        <Select name="stageId" label={t('Stage')} options={stageOptions(stages)} />
      )}
      {stages.find(({ id }) => id === stageId)?.kind === 'groups' && (
        <Select
          name="results"
          label={t('Its matches in the group')}
          options={Object.entries(RESULTS)}
        />
      )}
    </>
  );
}

export function Withdraw({ team, stages }) {
  const rulings = useRulings(team.competitionId);
  const seated = stages.filter(
    ({ id, seats }) =>
      seats.flat().some(seat => seat.teamId === team.id) ||
      rulings.some(({ stageId, byTeamId }) => stageId === id && byTeamId === team.id),
  );
  const stage = seated.find(each => !each.finished) ?? seated.at(-1) ?? stages.at(-1);
  return (
    <RulingAction
      danger
      name={t('Withdraw|verb')}
      title={t('Withdraw {{name}}', { name: team.name })}
      competitionId={team.competitionId}
      initial={{ stageId: stage.id, results: 'keep' }}
      termsOf={({ stageId, results }) =>
        stageId && results && { kind: 'withdrawal', teamId: team.id, stageId, results }
      }
    >
      <WithdrawalFields stages={stages} />
    </RulingAction>
  );
}

export const Deduct = ({ stage, row: { teamId, name } }) => (
  <RulingAction
    name={t('Deduct')}
    title={t('Deduct points from {{name}}|in a table', { name })}
    competitionId={stage.competitionId}
    termsOf={({ points }) => points && { kind: 'deduction', stageId: stage.id, teamId, points }}
  >
    <Whole name="points" label={t('Points to deduct|in a table')} min={1} />
  </RulingAction>
);

function OrderFields({ teams }) {
  const { field } = useController({ name: 'teamIds' });
  const choose = (index, id) =>
    field.onChange(field.value.filter(each => each !== id).toSpliced(index, 0, id));
  return field.value.map((teamId, index) => (
    <div key={index}>
      <label htmlFor={`order-${index}`}>{ordinal(index + 1)}</label>
      <select
        id={`order-${index}`}
        value={teamId}
        onChange={({ target }) => choose(index, target.value)}
      >
        {teams.map(({ id, name }) => (
          <option key={id} value={id}>
            {name}
          </option>
        ))}
      </select>
    </div>
  ));
}

/** `teams` are all those that are level on points, as `{id, name}`, in their present order. */
export const Order = ({ competitionId, stageId, teams }) => (
  <RulingAction
    name={t('Set order')}
    title={t('Order the teams that are level on points')}
    competitionId={competitionId}
    initial={{ teamIds: teams.map(team => team.id) }}
    termsOf={({ teamIds }) => ({ kind: 'order', stageId, teamIds })}
  >
    <OrderFields teams={teams} />
  </RulingAction>
);
