import { capitalise } from '@pelota/rules/text';
import { StyleSheet, View } from 'react-native';
import { corner, gap, layout, tint } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ title, icon, tone = 'yellow' }) {
  return (
    <View style={[styles.badge, { backgroundColor: tint(tone, 0.15) }]}>
      {icon && <Icon name={icon} size={13} tone={tone} />}
      <Text kind="tag" tone={tone} style={layout.shrink}>
        {title}
      </Text>
    </View>
  );
}

const STATUS_TONES = {
  active: 'green',
  paid: 'green',
  accepted: 'green',
  requested: 'blue',
  signed: 'blue',
  pending_renewal: 'amber',
  issued: 'amber',
  open: 'yellow',
  expired: 'red',
  rejected: 'red',
  withdrawn: 'muted',
};

/** The status of a license, a receipt or a date change. */
export const StatusBadge = ({ status }) => (
  <Badge title={capitalise(status.replace('_', ' '))} tone={STATUS_TONES[status]} />
);

const styles = StyleSheet.create({
  badge: {
    ...layout.row,
    gap: gap.hair,
    borderRadius: corner.badge,
    paddingHorizontal: gap.tight,
    paddingVertical: gap.hair,
    maxWidth: '100%',
  },
});
