import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { SIDES, maxSets } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { newSet } from '@pelota/rules/match/scoring';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CountBox } from '../../../components/Count';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Fault, Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { type, typeScore } from '../drafts/edits';
import { hasQuinzesInPlay } from '../drafts/quinzes';

export function Sets({ report, errors }) {
  const { match, format } = report.bundle;
  const items = report.draft.content.sets;
  const change = (revise, step) =>
    report.edit(latest => type({ sets: revise(latest.content.sets) }, step)(latest));
  function add() {
    ignoreSecondTap();
    change(sets => [...sets, newSet(format)], { kind: 'sets.added', key: `sets.${items.length}` });
  }
  function remove(index) {
    ignoreSecondTap();
    change(sets => sets.filter((_, each) => each !== index), { kind: 'sets.removed' });
  }
  const typeGames = (index, games) =>
    change(sets => sets.map((set, each) => (each === index ? { ...set, games } : set)), {
      kind: 'games',
      key: `games.${index}`,
    });
  return (
    <Section
      title={t('Sets and games')}
      link={
        items.length < maxSets(format) && {
          title: t('Add set'),
          icon: 'plus',
          onPress: add,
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
              onChange={games => typeGames(index, games)}
            />
          </Card>
        );
      })}
      <Fault>{errors.sets}</Fault>
    </Section>
  );
}
