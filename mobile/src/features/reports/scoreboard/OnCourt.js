import { teamIdsOf } from '@pelota/rules/match/matches';
import { onCourt } from '@pelota/rules/report/content';
import { namesFrom } from '@pelota/rules/report/reportText';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { gap, layout } from '../../../theme';

/** Each side's players, under its score. They tell apart matches between the same clubs. */
export const OnCourt = memo(({ bundle: { match, players }, standIns, tall, ...content }) => {
  const nameOf = namesFrom([...players, ...standIns]);
  return (
    <View style={styles.sides}>
      {teamIdsOf(match).map(teamId => (
        <Text
          key={teamId}
          size={tall ? 13 : 11}
          weight="Medium"
          tone="muted"
          centred
          numberOfLines={tall ? 3 : 1}
          style={layout.fill}
        >
          {onCourt(content, teamId)
            .map(nameOf)
            .join(tall ? '\n' : ', ')}
        </Text>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({ sides: { flexDirection: 'row', gap: gap.x4 } });
