import { t } from '@pelota/rules/language';
import { SIDES, maxSets, setTarget, winnerOnSets } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { CountBox } from '../../../components/Count';
import { Fault, Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { typeFinalScore } from '../drafts/edits';

/** The score of a match that is over, typed straight through: each figure leads on to the next box. */
export function FinalScore({ report: { bundle, draft, edit }, errors }) {
  const { match, format } = bundle;
  const { sets } = draft.content;
  const boxes = useRef([]);
  const winner = winnerOnSets(format, sets);
  const toCome = Math.min(maxSets(format), Math.max(format.setsToWin, sets.length + 1));
  const rows = winner ? sets.length : Math.max(toCome, sets.length);

  function type(index, column, score, { cleared }) {
    edit(typeFinalScore(index, SIDES[column], score, cleared));
    const highest = setTarget(format, index) * format.winBy;
    const isWhole = !cleared && (!score || score * 10 > highest);
    if (isWhole) boxes.current[2 * index + column + 1]?.focus();
  }
  return (
    <Card>
      <View style={styles.pair}>
        {SIDES.map(side => (
          <Text
            key={side}
            kind="name"
            tone={side === winner ? 'brand' : 'bright'}
            centred
            style={layout.fill}
          >
            {sideOf(match, side).name}
          </Text>
        ))}
      </View>
      {Array.from({ length: rows }, (_, index) => {
        const name = t('Set {{number}}', { number: index + 1 });
        const [home, away] = SIDES.map((side, column) => (
          <View key={side} style={styles.cell}>
            <CountBox
              ref={box => {
                boxes.current[2 * index + column] = box;
              }}
              label={`${name}, ${sideOf(match, side).name}`}
              value={sets[index]?.[side]}
              wrong={errors[`sets.${index}`]}
              onChange={(...typed) => type(index, column, ...typed)}
            />
          </View>
        ));
        return (
          <View key={index}>
            <View style={layout.row}>
              {home}
              <Note centred style={styles.between}>
                {maxSets(format) > 1 ? name : '–'}
              </Note>
              {away}
            </View>
            <Fault>{errors[`sets.${index}`]}</Fault>
          </View>
        );
      })}
      <Fault>{errors.sets}</Fault>
      {winner && (
        <Note centred role="status">
          {t('Won by {{name}}', { name: sideOf(match, winner).name })}
        </Note>
      )}
    </Card>
  );
}

const BETWEEN = 56;

const styles = StyleSheet.create({
  pair: { ...layout.row, alignItems: 'flex-end', gap: 8 },
  cell: { ...layout.fill, alignItems: 'center' },
  between: { width: BETWEEN, marginHorizontal: -BETWEEN / 2 - 4 },
});
