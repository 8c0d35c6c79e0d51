import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../services/screenReader';
import { THUMB, corner, gap, layout, tint } from '../theme';
import { useNarrow } from '../utils/useNarrow';
import { Card } from './Card';
import { Icon } from './Icon';
import { Note, Text } from './Text';

/** A card of one line: an icon (or any `lead`), a title with its detail, and what `trail`s it. */
export function RowCard({ icon, tone = 'brand', lead, title, detail, trail, children, ...props }) {
  const narrow = useNarrow();
  return (
    <Card {...props}>
      <View style={styles.line}>
        {!narrow && lead}
        {!narrow && icon && (
          <View style={[styles.tile, { backgroundColor: tint(tone, 0.1) }]}>
            <Icon name={icon} tone={tone} />
          </View>
        )}
        <View style={styles.words}>
          <Text kind="name">{title}</Text>
          {Boolean(detail) && <Note>{detail}</Note>}
        </View>
        {!narrow && trail}
        {props.onPress && !trail && <Icon name="chevron-right" tone="faint" />}
      </View>
      {narrow && trail && <View style={layout.wrap}>{trail}</View>}
      {children}
    </Card>
  );
}

/** Something that the user should notice. */
export function Callout({ tone = 'brand', ...props }) {
  useAnnouncement(tone === 'bad' && [props.title, props.detail].join('\n'));
  return <RowCard edge={tone} tone={tone} {...props} />;
}

const styles = StyleSheet.create({
  line: { ...layout.row, gap: gap.x3 },
  tile: { width: THUMB, height: THUMB, borderRadius: corner.match, ...layout.centre },
  words: { ...layout.fill, gap: 2 },
});
