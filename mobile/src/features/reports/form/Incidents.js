import { t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CountBox } from '../../../components/Count';
import { Dialog } from '../../../components/Dialog';
import { ignoreSecondTap } from '../../../components/doubleTap';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { addIncident, writeIncident } from '../drafts/edits';
import { listOf } from './lists';

export function Incidents({ report, errors }) {
  const { items, remove } = listOf(report, 'incidents');
  const [removing, setRemoving] = useState(null);
  function confirmRemoval() {
    remove(removing);
    setRemoving(null);
  }
  return (
    <Section
      title={t('Incidents')}
      link={{
        title: t('Add'),
        label: t('Add incident'),
        icon: 'plus',
        onPress() {
          ignoreSecondTap();
          report.edit(addIncident(Date.now()));
        },
      }}
    >
      {!items.length && <Note>{t('None.')}</Note>}
      {items.map((incident, index) => (
        <Card key={incident.id}>
          <View style={layout.wrap}>
            <Text kind="name">{t('Minute')}</Text>
            <CountBox
              label={t('Incident {{number}}, minute', { number: index + 1 })}
              value={incident.minute}
              onChange={minute => report.edit(writeIncident(incident.id, { minute }))}
            />
            <View style={layout.grow} />
            <Button
              kind="link"
              title={t('Remove')}
              label={t('Remove incident {{number}}', { number: index + 1 })}
              onPress={() => (incident.text.trim() ? setRemoving : remove)(incident)}
            />
          </View>
          <Field
            multiline
            label={t('Incident {{number}}: what happened', { number: index + 1 })}
            maxLength={LIMITS.incidentText}
            value={incident.text}
            error={errors[`incidents.${index}`]}
            onChange={text => report.edit(writeIncident(incident.id, { text }))}
          />
        </Card>
      ))}
      {removing && (
        <Dialog
          title={t('Remove this incident?')}
          line={t('Its text will be lost.')}
          confirm={{ kind: 'danger', title: t('Remove'), onPress: confirmRemoval }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
