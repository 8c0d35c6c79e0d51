import { ordinal, tn } from '@pelota/rules/language';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Note, Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { corner, gap, layout, palette } from '../../../theme';

function sourceLine({ won, winPoints, finish, placePoints }) {
  return finish
    ? tn(
        won,
        '{{winPoints}} for {{count}} win · {{placePoints}} for finishing {{place}}',
        '{{winPoints}} for {{count}} wins · {{placePoints}} for finishing {{place}}',
        { winPoints, placePoints, place: ordinal(finish) },
      )
    : tn(
        won,
        '{{winPoints}} for {{count}} win · still being played',
        '{{winPoints}} for {{count}} wins · still being played',
        { winPoints },
      );
}

/** Where a player's season points came from. Each line opens its competition. */
export function PointSources({ sources }) {
  const navigation = useNavigation();
  return (
    <View style={styles.sources}>
      {sources.map((source, index) => (
        <Touch
          key={source.competitionId}
          role="link"
          style={[styles.source, index > 0 && styles.divided]}
          onPress={() => navigation.push('Competition', { id: source.competitionId })}
        >
          <View style={layout.fill}>
            <Text kind="cell">{source.competitionName}</Text>
            <Note>{sourceLine(source)}</Note>
          </View>
          <Text kind="strong" tone="brand">
            {source.winPoints + source.placePoints}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sources: { paddingHorizontal: gap.x3, borderRadius: corner.key, backgroundColor: palette.page },
  source: { ...layout.row, paddingVertical: gap.x2 },
  divided: { borderTopWidth: 1, borderColor: palette.line },
});
