import { t } from '@pelota/rules/language';
import { SIDES } from '@pelota/rules/match/formats';
import { sideOf } from '@pelota/rules/match/matches';
import { timeoutsTaken } from '@pelota/rules/match/timeouts';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Ball } from '../../../components/Ball';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { gap, layout } from '../../../theme';
import { addIncident, breakBall, callTimeout } from '../drafts/edits';
import { QuickKey } from './Keys';
import { colourOf } from './sides';

function TimeoutKey({ bundle: { match, format }, side, redSide, set, timeouts, edit }) {
  const { teamId, name } = sideOf(match, side);
  const taken = timeoutsTaken(timeouts, { teamId, set });
  return (
    <QuickKey
      icon="timer-pause-outline"
      tone={colourOf(side, redSide).tone}
      title={t('Timeout')}
      label={t('Timeout for {{name}}', { name })}
      count={format.timeoutsPerSet === undefined ? taken : `${taken}/${format.timeoutsPerSet}`}
      onPress={() => {
        ignoreSecondTap();
        edit(callTimeout(side, Date.now()));
      }}
    />
  );
}

export const QuickKeys = memo(
  ({ ballsBroken, substitutions, incidents, onSubstitute, onField, ...shared }) => {
    const { edit } = shared;
    const [home, away] = SIDES.map(side => <TimeoutKey key={side} side={side} {...shared} />);
    return (
      <View style={styles.keys}>
        {home}
        <QuickKey
          icon={<Ball size={20} />}
          title={t('Broken ball')}
          count={ballsBroken}
          onPress={() => {
            ignoreSecondTap();
            edit(breakBall);
          }}
        />
        <QuickKey
          icon="account-switch"
          title={t('Substitute|verb')}
          count={substitutions.length}
          onPress={() => onSubstitute(true)}
        />
        <QuickKey
          icon="flag-outline"
          title={t('Incident')}
          count={incidents.length}
          onPress={() => {
            ignoreSecondTap();
            edit(addIncident(Date.now()));
            onField('incidents');
          }}
        />
        {away}
      </View>
    );
  },
);

const styles = StyleSheet.create({ keys: { ...layout.row, gap: gap.x1 } });
