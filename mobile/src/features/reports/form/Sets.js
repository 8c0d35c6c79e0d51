import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { SIDES, maxSets } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { newSet } from '@pelota/rules/match/scoring';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CountBox } from '../../../components/Count';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Fault, Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { typeScore } from '../drafts/edits';
import { hasQuinzesInPlay } from '../drafts/quinzes';
import { listOf } from './lists';

export function Sets({ report, errors }) {
  const { match, format } = report.bundle;
  const { items, put, remove } = listOf(report, 'sets');
  return (
    <Section
      title={t('Sets and games')}
      link={
        items.length < maxSets(format) && {
          title: t('Add set'),
          icon: 'plus',
          onPress: () => put(items.length, newSet(format)),
        }
      }
    >
      {!items.length && (
        <Note>{t('Score on the scoreboard, or add each set and type its score.')}</Note>
      )}
      {hasQuinzesInPlay(report.draft) && (
        <Note>{t('Correcting the games keeps the quinzes of the game in play.')}</Note>
      )}
      {items.map((set, index) => {
        const name = t('Set {{number}}', { number: index + 1 });
        const error = errors[`sets.${index}`];
        return (
          <Card key={index}>
            <View style={layout.row}>
              <Text kind="tag" tone="brand" style={layout.fill}>
                {name}
              </Text>
              <Button
                kind="link"
                title={t('Remove')}
                label={t('Remove set {{number}}', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
            {SIDES.map(side => (
              <View key={side} style={layout.row}>
                <Text kind="name" style={layout.fill}>
                  {sideOf(match, side).name}
                </Text>
                <CountBox
                  label={`${name}, ${sideOf(match, side).name}`}
                  value={set[side]}
                  wrong={error}
                  onChange={score => report.edit(typeScore(index, side, score))}
                />
              </View>
            ))}
            <Fault>{error}</Fault>
            <Field
              slim
              multiline
              label={t('Set {{number}} games (optional)', { number: index + 1 })}
              maxLength={LIMITS.games}
              value={set.games}
              onChange={games => put(index, { games }, { kind: 'games', key: `games.${index}` })}
            />
          </Card>
        );
      })}
      <Fault>{errors.sets}</Fault>
    </Section>
  );
}
