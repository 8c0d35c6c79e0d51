import { LIMITS } from '@pelota/rules/limits';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CountBox } from '../../../components/Count';
import { Dialog } from '../../../components/Dialog';
import { Field } from '../../../components/Field';
import { Section } from '../../../components/Section';
import { Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { addIncident } from '../drafts/edits';
import { listOf } from './lists';

export function Incidents({ report, errors }) {
  const { items, put, remove } = listOf(report, 'incidents');
  const [removing, setRemoving] = useState(null);
  function confirmRemoval() {
    remove(removing);
    setRemoving(null);
  }
  return (
    <Section
      title="Incidents"
      link={{
        title: 'Add',
        label: 'Add incident',
        icon: 'plus',
        onPress: () => report.edit(addIncident(Date.now())),
      }}
    >
      {!items.length && <Note>None.</Note>}
      {items.map(({ minute, text }, index) => (
        <Card key={index}>
          <View style={layout.wrap}>
            <Text kind="name">Minute</Text>
            <CountBox
              label={`Incident ${index + 1}, minute`}
              value={minute}
              onChange={value => put(index, { minute: value })}
            />
            <View style={layout.grow} />
            <Button
              kind="link"
              title="Remove"
              label={`Remove incident ${index + 1}`}
              onPress={() => (text.trim() ? setRemoving : remove)(index)}
            />
          </View>
          <Field
            multiline
            label={`Incident ${index + 1}: what happened`}
            maxLength={LIMITS.incidentText}
            value={text}
            error={errors[`incidents.${index}`]}
            onChange={value => put(index, { text: value })}
          />
        </Card>
      ))}
      {removing !== null && (
        <Dialog
          title="Remove this incident?"
          line="Its text will be lost."
          confirm={{ kind: 'danger', title: 'Remove', onPress: confirmRemoval }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
