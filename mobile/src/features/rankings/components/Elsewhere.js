import { t } from '@pelota/rules/language';
import { scopeKey, scopeOf, scopeTitle } from '@pelota/rules/ranking/seasonRanking';
import { Avatar } from '../../../components/Avatar';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Place } from './Place';

/** The other rankings that a search finds players in. Each opens that ranking. Its place is by points, so is left out `byLevel`. */
export const Elsewhere = ({ places, byLevel, onScope }) => (
  <Section title={t('In other rankings')}>
    {places.map(each => (
      <RowCard
        key={each.userId + scopeKey(each)}
        lead={<Avatar name={each.name} />}
        title={each.name}
        detail={scopeTitle(each)}
        trail={byLevel ? undefined : <Place place={each.place} />}
        onPress={() => onScope(scopeOf(each))}
      />
    ))}
  </Section>
);
