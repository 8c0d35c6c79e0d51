// How a table marks a way to a later stage or another division. Only a stage that leads to the title is good news.
import { isForTitle } from '@pelota/rules/competition/qualifying';
import { stageTitle } from '@pelota/rules/competition/stageText';
import { t } from '@pelota/rules/language';
import { StyleSheet, View } from 'react-native';
import { layout, palette } from '../../../theme';

export const toneOf = stage => (isForTitle(stage) ? 'good' : 'muted');

export const playsNext = stage => t('Plays next in {{stage}}', { stage: stageTitle(stage) });

const Edge = ({ tone, faded }) => (
  <View style={[styles.edge, { backgroundColor: palette[tone] }, faded && styles.faded]} />
);

export const ProspectEdge = ({ stage, sure }) => (
  <Edge tone={toneOf(stage)} faded={sure === 'maybe'} />
);

export const MOVE_TONES = { promoted: 'good', relegated: 'bad' };

export const MoveEdge = ({ move, shared }) => <Edge tone={MOVE_TONES[move]} faded={shared} />;

const styles = StyleSheet.create({
  edge: { ...layout.cover, right: undefined, width: 3 },
  faded: { opacity: 0.4 },
});
