import { t } from '@pelota/rules/language';
import { compareNames } from '@pelota/rules/text/names';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Picker } from '../../../components/Picker';
import { FittedName } from '../../../components/player/FittedName';
import { Touch } from '../../../components/Touch';
import { corner, gap, layout, palette } from '../../../theme';

export function TeamFollower({ teams, ownId, followedId, onFollow }) {
  const [choosing, setChoosing] = useState(false);
  const [width, setWidth] = useState(Infinity);
  const followed = teams.find(team => team.teamId === followedId);
  const options = () =>
    teams
      .map(({ teamId, name }) => ({ value: teamId, title: name }))
      .sort((a, b) => compareNames(a.title, b.title));
  return (
    <>
      <Touch
        label={followed ? t('Following {{name}}', { name: followed.name }) : t('Follow a team')}
        style={styles.follower}
        onPress={() => setChoosing(true)}
      >
        <Icon name="magnify" size={20} tone={followed ? 'brand' : 'muted'} />
        <View
          style={layout.fill}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <FittedName
            name={followed?.name ?? t('Follow a team')}
            width={width}
            size={14}
            tone={followed ? 'brand' : 'bright'}
          />
        </View>
      </Touch>
      {ownId && (
        <IconButton
          icon="shield-account"
          tone="brand"
          label={t('My team')}
          onPress={() => onFollow(ownId)}
        />
      )}
      {choosing && (
        <Picker
          title={t('Follow a team')}
          options={[{ value: null, title: t('Nobody') }, ...options()]}
          value={followedId}
          onChange={onFollow}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  follower: {
    ...layout.row,
    ...layout.fill,
    paddingHorizontal: gap.x3,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.raised,
  },
});
