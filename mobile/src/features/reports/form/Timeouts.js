import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { EntryButtons, EntryList, SetChoice, TeamChoice, useEntryForm } from './Entries';

function TimeoutSheet(props) {
  const { match, format } = props.report.bundle;
  const form = useEntryForm(props, 'timeouts');
  return (
    <Sheet title="Timeout" onClose={props.onClose}>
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

export const Timeouts = props => (
  <EntryList name="timeouts" noun="timeout" Editor={TimeoutSheet} {...props} />
);
