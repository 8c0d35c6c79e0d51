import { messages } from '@pelota/rules/language';
import { LICENSE_STATUS_TITLES } from '@pelota/rules/text/terms';
import { StyleSheet, View } from 'react-native';
import { corner, gap, layout, tint } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ title, icon, tone = 'brand' }) {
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
  active: 'good',
  paid: 'good',
  accepted: 'good',
  requested: 'neutral',
  signed: 'neutral',
  pending_renewal: 'caution',
  issued: 'caution',
  open: 'brand',
  expired: 'bad',
  rejected: 'bad',
  revoked: 'bad',
  withdrawn: 'muted',
  lapsed: 'muted',
  replaced: 'muted',
  teams_changed: 'muted',
};

const STATUS_TITLES = messages({
  issued: 'Issued|receipt',
  signed: 'Signed|receipt',
  paid: 'Paid|receipt',
  open: 'Open|request',
  accepted: 'Accepted|request',
  withdrawn: 'Withdrawn|request',
  lapsed: 'Lapsed|request',
  replaced: 'Replaced|request',
  teams_changed: 'Teams changed',
});

/** The status of a license, a receipt or a date change. */
export const StatusBadge = ({ status }) => (
  <Badge
    title={STATUS_TITLES[status] ?? LICENSE_STATUS_TITLES[status]}
    tone={STATUS_TONES[status]}
  />
);

const styles = StyleSheet.create({
  badge: {
    ...layout.row,
    gap: gap.x1,
    borderRadius: corner.badge,
    paddingHorizontal: gap.x2,
    paddingVertical: gap.x1,
    maxWidth: '100%',
  },
});
