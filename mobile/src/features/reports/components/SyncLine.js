import { t } from '@pelota/rules/language';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { Note } from '../../../components/Text';
import { selectOnline } from '../../../state/deviceSlice';
import { gap, layout } from '../../../theme';
import { selectUnstored } from '../drafts/draftsSlice';
import { isOnlyHere, summaryOf } from '../drafts/useDeviceDrafts';

const unstored = () => ({
  tone: 'bad',
  icon: 'alert-circle',
  title: t('Needs attention: this phone could not save. Keep the app open.'),
});

/** Says where the report is: on this phone, sent, or in need of attention. */
export const SyncLine = memo(({ entry }) => {
  const online = useSelector(selectOnline);
  const summary = summaryOf(entry);
  const { title, tone, icon } =
    useSelector(selectUnstored) && isOnlyHere(summary) ? unstored() : summary;
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} tone={tone} />
      <Note tone={tone} style={layout.shrink}>
        {title}
      </Note>
      {!online && <Note>· {t('No signal')}</Note>}
    </View>
  );
});

const styles = StyleSheet.create({
  line: {
    ...layout.row,
    gap: gap.x1,
    justifyContent: 'center',
    paddingHorizontal: gap.x4,
    paddingVertical: 6,
  },
});
