import { stakesLine } from '@pelota/rules/competition/tieText';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { gap } from '../../../theme';
import { useRoom } from './useRoom';

/** What a match that decides its tie is played for. No tap changes it. */
export const Stakes = memo(({ bundle }) => {
  const { tall } = useRoom();
  return bundle.stakes ? (
    <Text size={tall ? 14 : 11} weight="Medium" centred style={tall && styles.inset}>
      {stakesLine(bundle)}
    </Text>
  ) : null;
});

const styles = StyleSheet.create({ inset: { paddingHorizontal: gap.x8 } });
