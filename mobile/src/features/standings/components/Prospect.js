// How a table marks a way to a later stage. Only one that leads to the title is good news.
import { isForTitle } from '@pelota/rules/competition/qualifying';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { layout, palette } from '../../../theme';

export const toneOf = stage => (isForTitle(stage) ? 'good' : 'muted');

export const playsNext = stage => t('Plays next in {{stage}}', { stage: stageTitle(stage) });

export const ProspectEdge = ({ stage, sure }) => (
  <View
    style={[
      styles.edge,
      { backgroundColor: palette[toneOf(stage)] },
      sure === 'maybe' && styles.faded,
    ]}
  />
);

const styles = StyleSheet.create({
  edge: { ...layout.cover, right: undefined, width: 3 },
  faded: { opacity: 0.4 },
});
