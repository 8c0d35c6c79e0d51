import { t, tn } from '@pelota/rules/language';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useParams } from 'react-router';
import { useSend } from '../../api.js';
import { Select, Tick, Whole } from '../../components/fields.jsx';

/** Gives `seed(by)`, which fills in the form's seeds, and then the server's answer or its `error`. */
function useRankingSeeds() {
  const { id } = useParams();
  const form = useFormContext();
  const send = useSend();
  const [outcome, setOutcome] = useState({});
  async function seed(by) {
    const answer = await send(`GET /staff/competitions/${id}/seeds?by=${by}`, null);
    answer.items.forEach(({ teamId }, index) => form.setValue(`seeds.${index}`, teamId));
    if (answer.items.length) form.setValue('seedCount', answer.items.length);
    setOutcome({ ...answer, by });
  }
  return { ...outcome, seed: by => seed(by).catch(error => setOutcome({ error })) };
}

function seededName(name, { points, level } = {}) {
  if (level !== undefined) return t('{{name}} (level {{level}})', { name, level });
  return points === undefined
    ? name
    : tn(points, '{{name}} ({{count}} point)', '{{name}} ({{count}} points)|in a ranking', {
        name,
      });
}

function seededNote({ by, items, ranking }) {
  if (by === 'level')
    return items.length
      ? t('Seeded by level. Lower the number of seeds to leave more to the lot.')
      : t('None of these players has a level in this discipline yet.');
  return ranking
    ? t('Seeded from {{ranking}}. Lower the number of seeds to leave more to the lot.', {
        ranking: scopeTitle(ranking),
      })
    : t(
        'None of these players has ranking points in this category and discipline, this season or last.',
      );
}

/** The seeds, in order, and the lot that orders the other teams. */
export function SeedFields({ teams }) {
  const seedCount = useWatch({ name: 'seedCount' });
  const { seed: seedBy, error, ...outcome } = useRankingSeeds();
  const seeded = new Map(outcome.items?.map(team => [team.teamId, team]));
  const options = teams.map(({ id, name }) => [id, seededName(name, seeded.get(id))]);
  return (
    <>
      <div className="grid">
        <Whole name="seedCount" label={t('Number of seeds')} min={0} max={teams.length} />
        <Whole name="lot" label={t('Lot number')} optional />
      </div>
      <p className="actions chosen">
        <button type="button" className="outline" onClick={() => seedBy('points')}>
          {t('Seed from the ranking')}
        </button>
        <button type="button" className="outline" onClick={() => seedBy('level')}>
          {t('Seed by level')}
        </button>
      </p>
      {error && <p role="alert">{error.message}</p>}
      {outcome.items && (
        <p role="status" className="quiet">
          {seededNote(outcome)}
        </p>
      )}
      <div className="tiles">
        {teams.slice(0, Math.max(seedCount, 0)).map((_, seed) => (
          <Select
            key={seed}
            name={`seeds.${seed}`}
            label={t('Seed {{number}}', { number: seed + 1 })}
            options={options}
          />
        ))}
      </div>
      <Tick name="clubsApart" label={t("Keep one club's teams apart, as far as the seeds allow")} />
    </>
  );
}
