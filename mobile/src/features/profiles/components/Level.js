import { t, tn } from '@pelota/rules/language';
import { PROVISIONAL_MATCHES } from '@pelota/rules/ranking/levels';
import { disciplineTitle } from '@pelota/rules/text/terms';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { RowCard } from '../../../components/RowCard';
import { Note, Text } from '../../../components/Text';
import { gap, layout } from '../../../theme';
import { AboutLevels } from '../../rankings/components/AboutLevels';
import { CHART_HEIGHT, LevelChart } from './LevelChart';

/** A player's level in a discipline, over all seasons. `read` gives its steps. */
export function Level({ read, discipline }) {
  const title = t('Level · {{discipline}}', { discipline: disciplineTitle(discipline) });
  const steps = read.data?.items;
  if (read.error)
    return (
      <RowCard icon="alert-circle-outline" tone="caution" title={title} detail={read.error.message}>
        <Button kind="link" title={t('Try again')} onPress={() => read.refetch()} />
      </RowCard>
    );
  if (!steps)
    return <Card role="progressbar" accessible aria-label={t('Loading')} style={styles.waiting} />;
  if (!steps.length)
    return (
      <RowCard
        icon="trending-up"
        title={title}
        detail={t('It starts with the first match played out in a ranked competition.')}
      />
    );

  return (
    <Card style={layout.stack}>
      <View>
        <Text kind="tag" tone="muted" role="heading" aria-level={2}>
          {title}
        </Text>
        <View style={styles.figure}>
          <Text kind="hero" tone="brand">
            {steps[steps.length - 1].after}
          </Text>
          {steps.length < PROVISIONAL_MATCHES && (
            <Badge title={t('Provisional|level')} tone="muted" icon="clock-outline" />
          )}
        </View>
        <Note>
          {tn(steps.length, 'Now, after {{count}} match', 'Now, after {{count}} matches')}
        </Note>
      </View>
      <LevelChart steps={steps} />
      <AboutLevels tone="faint" />
    </Card>
  );
}

const styles = StyleSheet.create({
  waiting: { height: 2.6 * CHART_HEIGHT },
  figure: { ...layout.wrap, columnGap: gap.x3 },
});
