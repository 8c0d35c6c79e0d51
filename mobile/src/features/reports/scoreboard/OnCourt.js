import { teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { onCourt } from '@pelota/rules/report/content';
import { namesFrom } from '@pelota/rules/report/reportText';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { gap, layout } from '../../../theme';

/** A short screen has room for one name. */
const inWords = ([first, ...rest], tall) =>
  tall
    ? [first, ...rest].join('\n')
    : [first, rest.length && `+${rest.length}`].filter(Boolean).join(' ');

/**
 * Each side's players, under its score. They tell apart matches between the same clubs. The sides are
 * `named` where there are no point keys to name them.
 */
export const OnCourt = memo(({ bundle: { match, players }, standIns, tall, named, ...content }) => {
  const nameOf = namesFrom([...players, ...standIns]);
  return (
    <View style={styles.sides}>
      {teamIdsOf(match).map(teamId => (
        <View key={teamId} style={layout.fill}>
          {named && (
            <Text size={14} centred numberOfLines={tall ? 2 : 1} ellipsizeMode="middle">
              {teamName(match, teamId)}
            </Text>
          )}
          <Text
            size={tall ? 13 : 11}
            weight="Medium"
            tone="muted"
            centred
            numberOfLines={tall ? 3 : 1}
          >
            {inWords(onCourt(content, teamId).map(nameOf), tall)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ sides: { flexDirection: 'row', gap: gap.x4 } });
