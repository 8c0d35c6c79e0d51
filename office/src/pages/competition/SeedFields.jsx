import { t, tn } from '@pelota/rules/language';
import { scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useParams } from 'react-router';
import { useSend } from '../../api.js';
import { Select, Tick, Whole } from '../../components/fields.jsx';

/** Gives `seed()`, which fills in the form's seeds, and then the server's answer or its `error`. */
function useRankingSeeds() {
  const { id } = useParams();
  const form = useFormContext();
  const send = useSend();
  const [outcome, setOutcome] = useState({});
  function fill(answer) {
    answer.items.forEach(({ teamId }, index) => form.setValue(`seeds.${index}`, teamId));
    if (answer.items.length) form.setValue('seedCount', answer.items.length);
    setOutcome(answer);
  }
  return {
    ...outcome,
    seed: () =>
      send(`GET /staff/competitions/${id}/seeds`, null).then(fill, error => setOutcome({ error })),
  };
}

/** The seeds, in order, and the lot that orders the other teams. */
export function SeedFields({ teams }) {
  const seedCount = useWatch({ name: 'seedCount' });
  const { seed: seedFromRanking, items, ranking, error } = useRankingSeeds();
  const points = new Map(items?.map(team => [team.teamId, team.points]));
  const options = teams.map(({ id, name }) => [
    id,
    points.has(id)
      ? tn(
          points.get(id),
          '{{name}} ({{count}} point)',
          '{{name}} ({{count}} points)|in a ranking',
          { name },
        )
      : name,
  ]);
  return (
    <>
      <div className="grid">
        <Whole name="seedCount" label={t('Number of seeds')} min={0} max={teams.length} />
        <Whole name="lot" label={t('Lot number')} optional />
      </div>
      <p>
        <button type="button" className="outline" onClick={seedFromRanking}>
          {t('Seed from the ranking')}
        </button>
      </p>
      {error && <p role="alert">{error.message}</p>}
      {items && (
        <p role="status" className="quiet">
          {ranking
            ? t('Seeded from {{ranking}}. Lower the number of seeds to leave more to the lot.', {
                ranking: scopeTitle(ranking),
              })
            : t(
                'None of these players has ranking points in this category and discipline, this season or last.',
              )}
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
