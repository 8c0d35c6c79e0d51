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
import { Fault, Note, Text } from '../../../components/Text';
import { layout } from '../../../theme';
import { addIncident, writeIncident } from '../drafts/edits';
import { lastStep } from '../drafts/steps';
import { listOf } from './lists';

/** Only its author writes in an incident, so two officials' words never cross. */
function Incident({
  incident: { id, minute, text },
  number,
  author,
  isNew,
  error,
  edit,
  onRemove,
}) {
  return (
    <Card>
      <View style={layout.wrap}>
        <Text kind="name">{author ? `${t('Minute')} ${minute}` : t('Minute')}</Text>
        {!author && (
          <CountBox
            label={t('Incident {{number}}, minute', { number })}
            value={minute}
            onChange={value => edit(writeIncident(id, { minute: value }))}
          />
        )}
        <View style={layout.grow} />
        <Button
          kind="link"
          title={t('Remove')}
          label={t('Remove incident {{number}}', { number })}
          onPress={onRemove}
        />
      </View>
      {author ? (
        <>
          {Boolean(text) && <Text kind="cell">{text}</Text>}
          <Note>{t('Noted by {{name}}', { name: author })}</Note>
          <Fault>{error}</Fault>
        </>
      ) : (
        <Field
          multiline
          autoFocus={isNew}
          label={t('Incident {{number}}: what happened', { number })}
          maxLength={LIMITS.incidentText}
          value={text}
          error={error}
          onChange={value => edit(writeIncident(id, { text: value }))}
        />
      )}
    </Card>
  );
}

export function Incidents({ report, errors }) {
  const { items, remove } = listOf(report, 'incidents');
  const { draft } = report;
  const authorOf = ({ id }) => draft.report.othersIncidents.find(each => each.id === id)?.fullName;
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
        <Incident
          key={incident.id}
          incident={incident}
          number={index + 1}
          author={authorOf(incident)}
          isNew={!incident.text && lastStep(draft)?.before?.[`incidents/${incident.id}`] === null}
          error={errors[`incidents.${index}`]}
          edit={report.edit}
          onRemove={() =>
            (incident.text.trim() || authorOf(incident) ? setRemoving : remove)(incident)
          }
        />
      ))}
      {removing && (
        <Dialog
          title={t('Remove this incident?')}
          line={
            authorOf(removing)
              ? t('{{name}} noted it, and will be told.', { name: authorOf(removing) })
              : t('Its text will be lost.')
          }
          confirm={{ kind: 'danger', title: t('Remove'), onPress: confirmRemoval }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Section>
  );
}
