// The parts that substitutions and timeouts share.
import { t } from '@pelota/rules/language';
import { maxSets } from '@pelota/rules/match/formats';
import { teamIdsOf, teamName } from '@pelota/rules/match/matches';
import { scoreboard } from '@pelota/rules/match/scoring';
import { entryWriters, namesFrom } from '@pelota/rules/report/reportText';
import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/Choices';
import { RowCard } from '../../../components/RowCard';
import { Section } from '../../../components/Section';
import { Fault, Note } from '../../../components/Text';
import { playersOf } from '../players';
import { listOf } from './lists';

/** A list whose entries are added and changed in an `Editor` sheet. */
export function EntryList({ report, errors, name, title, addLabel, Editor, detailOf }) {
  const { items } = listOf(report, name);
  const [editing, setEditing] = useState(null);
  const write = entryWriters(report.bundle.match, namesFrom(playersOf(report)))[name];
  return (
    <Section
      title={title}
      link={{
        title: t('Add'),
        label: addLabel,
        icon: 'plus',
        onPress: () => setEditing({}),
      }}
    >
      {!items.length && <Note>{t('None.')}</Note>}
      {items.map((item, index) => (
        <RowCard
          key={item.id}
          title={write(item)}
          detail={detailOf?.(item)}
          onPress={() => setEditing({ opened: item })}
        >
          <Fault>{errors[`${name}.${index}`]}</Fault>
        </RowCard>
      ))}
      <Fault>{errors[name]}</Fault>
      {editing && <Editor report={report} {...editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}

/** The entry of a list that was `opened`, or a new one in the set in play, as it is being changed. */
export function useEntryForm({ report, opened, onClose }, name) {
  const { items, put, remove } = listOf(report, name);
  const { match, format } = report.bundle;
  const [changes, setChanges] = useState(
    opened
      ? null
      : {
          id: nanoid(),
          teamId: match.homeTeamId,
          set: scoreboard(format, report.draft.content.sets).index + 1,
        },
  );
  // Only what is changed here is laid over the entry, which another official may be changing too.
  const entry = { ...opened, ...items.find(each => each.id === opened?.id), ...changes };
  const closing = step => () => {
    step();
    onClose();
  };
  return {
    entry,
    change: more => setChanges({ ...changes, ...more }),
    save: closing(() => changes && put(entry)),
    remove: opened && closing(() => remove(opened)),
  };
}

export const TeamChoice = ({ match, ...props }) => (
  <ChoiceField
    label={t('Side')}
    options={teamIdsOf(match).map(value => ({ value, title: teamName(match, value) }))}
    {...props}
  />
);

export function SetChoice({ format, ...props }) {
  const options = Array.from({ length: maxSets(format) }, (_, index) => ({
    value: index + 1,
    title: t('Set {{number}}', { number: index + 1 }),
  }));
  return options.length > 1 ? <ChoiceField label={t('Set')} options={options} {...props} /> : null;
}

export const EntryButtons = ({ form, complete = true }) => (
  <>
    <Button title={t('Save')} disabled={!complete} onPress={form.save} />
    {form.remove && <Button small kind="danger" title={t('Remove')} onPress={form.remove} />}
  </>
);
