import { t } from '@pelota/rules/language';
import { EmptyState } from '../../../components/EmptyState';
import { RowCard } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';

/** Stands for the season ranking of `competitions` that give no points, and offers each one's own. */
export const NotRanked = ({ competitions, onChoose }) => (
  <Page>
    <EmptyState
      icon="podium"
      title={t('Not ranked')}
      line={t(
        'These competitions give no season points or levels. Each has its own table of players.',
      )}
    />
    {competitions.map(({ id, name }) => (
      <RowCard key={id} title={name} onPress={() => onChoose(id)} />
    ))}
  </Page>
);
