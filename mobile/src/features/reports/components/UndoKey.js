import { messages, t } from '@pelota/rules/language';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touch } from '../../../components/Touch';
import { corner, gap, layout, palette } from '../../../theme';
import { undo } from '../drafts/edits';
import { lastStep } from '../drafts/steps';

const TITLES = messages({
  timeout: 'Undo timeout',
  ball: 'Undo broken ball',
  balls: 'Undo ball count',
  typed: 'Undo typed score',
  games: 'Undo typed games',
  ending: 'Undo ending',
  time: 'Undo time',
  version: 'Undo choice of score',
  'sets.added': 'Undo added set',
  'sets.removed': 'Undo removed set',
  'starters.added': 'Undo added starter',
  'starters.removed': 'Undo removed starter',
  'substitutions.added': 'Undo substitution',
  'substitutions.changed': 'Undo changed substitution',
  'substitutions.removed': 'Undo removed substitution',
  'timeouts.added': 'Undo timeout',
  'timeouts.changed': 'Undo changed timeout',
  'timeouts.removed': 'Undo removed timeout',
  'incidents.added': 'Undo incident',
  'incidents.removed': 'Undo removed incident',
});

function titleOf({ kind, score } = {}) {
  if (kind === 'quinze') return t('Undo quinze {{score}}', { score });
  return score ? t('Undo {{score}}', { score }) : (TITLES[kind] ?? t('Undo'));
}

/** Takes back the last thing done, and names it. */
export function UndoKey({ draft, edit }) {
  const step = lastStep(draft);
  return (
    <Touch disabled={!step} style={styles.undo} onPress={() => edit(undo)}>
      <Icon name="undo-variant" size={20} tone="bright" />
      <Text size={14} numberOfLines={2} style={layout.shrink}>
        {titleOf(step)}
      </Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  undo: {
    ...layout.row,
    paddingHorizontal: gap.x2,
    borderRadius: corner.key,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.faint,
  },
});
