import { t } from '@pelota/rules/language';
import { teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { namesFrom } from '@pelota/rules/report/reportText';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';
import { Sheet } from '../../../components/Sheet';
import { Fault, Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { marksLine, playersOf } from '../players';
import { listOf } from './lists';
import { PlayerChoice } from './PlayerChoice';

function Starter({ players, starter: { userId, teamId }, error, onRemove }) {
  const name = namesFrom(players)(userId);
  const marks = marksLine(
    players.find(player => player.userId === userId),
    teamId,
  );
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Text kind="name">{name}</Text>
        {Boolean(marks) && <Note tone="caution">{marks}</Note>}
        <Fault>{error}</Fault>
      </View>
      <IconButton icon="close" label={t('Remove {{name}}', { name })} onPress={onRemove} />
    </View>
  );
}

export function Starters({ report, errors }) {
  const { match, format } = report.bundle;
  const { items, put, remove } = listOf(report, 'starters');
  const [addingTo, setAddingTo] = useState(null);
  return (
    <Section title={t('Starters')}>
      {teamIdsOf(match).map(teamId => (
        <Card key={teamId}>
          <Text kind="tag" tone="brand">
            {teamName(match, teamId)}
          </Text>
          {items.map(
            (starter, index) =>
              starter.teamId === teamId && (
                <Starter
                  key={starter.userId}
                  players={playersOf(report)}
                  starter={starter}
                  error={errors[`starters.${index}`]}
                  onRemove={() => remove(starter)}
                />
              ),
          )}
          {items.filter(starter => starter.teamId === teamId).length < format.playersPerSide && (
            <Button
              small
              kind="quiet"
              icon="plus"
              title={t('Add starter')}
              label={t('Add starter for {{team}}', { team: teamName(match, teamId) })}
              onPress={() => setAddingTo(teamId)}
            />
          )}
        </Card>
      ))}
      <Fault>{errors.starters}</Fault>
      {addingTo && (
        <Sheet
          title={t('Starter for {{team}}', { team: teamName(match, addingTo) })}
          onClose={() => setAddingTo(null)}
        >
          <PlayerChoice
            report={report}
            teamId={addingTo}
            taken={items.map(starter => starter.userId)}
            onChoose={userId => {
              put({ teamId: addingTo, userId });
              setAddingTo(null);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}
