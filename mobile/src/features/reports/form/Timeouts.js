import { t } from '@pelota/rules/language';
import { timeoutWarnings } from '@pelota/rules/match/timeouts';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Note } from '../../../components/Text';
import { EntryButtons, EntryList, SetChoice, TeamChoice, useEntryForm } from './Entries';

function TimeoutSheet(props) {
  const { match, format } = props.report.bundle;
  const form = useEntryForm(props, 'timeouts');
  return (
    <Sheet title={t('Timeout')} onClose={props.onClose}>
      <Page>
        <TeamChoice
          match={match}
          value={form.entry.teamId}
          onChange={teamId => form.change({ teamId })}
        />
        <SetChoice format={format} value={form.entry.set} onChange={set => form.change({ set })} />
        <EntryButtons form={form} />
      </Page>
    </Sheet>
  );
}

export function Timeouts(props) {
  const { bundle, draft } = props.report;
  return (
    <>
      <EntryList
        name="timeouts"
        title={t('Timeouts')}
        addLabel={t('Add timeout')}
        Editor={TimeoutSheet}
        {...props}
      />
      {timeoutWarnings(draft.content.timeouts, bundle.format, bundle.match).map(({ message }) => (
        <Note key={message} tone="caution">
          {message}
        </Note>
      ))}
    </>
  );
}
