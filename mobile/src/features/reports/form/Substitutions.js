import { t } from '@pelota/rules/language';
import { onCourt, playersIn } from '@pelota/rules/report/content';
import { namesFrom } from '@pelota/rules/report/reportText';
import { useState } from 'react';
import { ChoiceField } from '../../../components/Choices';
import { ChosenField } from '../../../components/Picker';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { marksLine, playersOf } from '../players';
import { EntryButtons, EntryList, SetChoice, TeamChoice, useEntryForm } from './Entries';
import { PlayerChoice } from './PlayerChoice';

export function SubstitutionSheet(props) {
  const { report, onClose } = props;
  const { match, format } = report.bundle;
  const { content } = report.draft;
  const form = useEntryForm(props, 'substitutions');
  const [choosing, setChoosing] = useState(false);

  const { id, teamId, outId, inId, set } = form.entry;
  const nameOf = namesFrom(playersOf(report));
  const index = [...content.substitutions, form.entry].findIndex(each => each.id === id);
  const earlier = content.substitutions.filter(
    (other, position) => position !== index && (other.set - set || position - index) < 0,
  );
  const playing = onCourt({ ...content, substitutions: earlier }, teamId);
  const rivals = playersIn(content)
    .filter(player => player.teamId !== teamId)
    .map(player => player.userId);

  return (
    <Sheet
      title={choosing ? t('Coming on') : t('Substitution')}
      onClose={choosing ? () => setChoosing(false) : onClose}
    >
      {choosing ? (
        <PlayerChoice
          report={report}
          teamId={teamId}
          taken={[...playing, ...rivals]}
          onChoose={userId => {
            form.change({ inId: userId });
            setChoosing(false);
          }}
        />
      ) : (
        <Page>
          <TeamChoice
            match={match}
            value={teamId}
            onChange={value => form.change({ teamId: value, outId: null, inId: null })}
          />
          <SetChoice format={format} value={set} onChange={value => form.change({ set: value })} />
          <ChoiceField
            label={t('Going off')}
            options={playing.map(value => ({ value, title: nameOf(value) }))}
            value={outId}
            error={!playing.length && t("Add this side's starters first.")}
            onChange={value => form.change({ outId: value })}
          />
          <ChosenField
            label={t('Coming on')}
            title={inId ? nameOf(inId) : undefined}
            onPress={() => setChoosing(true)}
          />
          <EntryButtons
            form={form}
            complete={playing.includes(outId) && Boolean(inId) && !playing.includes(inId)}
          />
        </Page>
      )}
    </Sheet>
  );
}

export function Substitutions(props) {
  const detailOf = ({ inId, teamId }) =>
    marksLine(
      playersOf(props.report).find(player => player.userId === inId),
      teamId,
    );
  return (
    <EntryList
      name="substitutions"
      title={t('Substitutions')}
      addLabel={t('Add substitution')}
      Editor={SubstitutionSheet}
      detailOf={detailOf}
      {...props}
    />
  );
}
