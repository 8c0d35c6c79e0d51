import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { ReportWords, wordsOf } from './ReportWords';

/** This phone's copy of a report that can no longer be sent. */
export function StrandedCopy({ entry, draftSync }) {
  const { content, problem, report } = entry.draft;
  const [asking, setAsking] = useState(false);
  const signed = problem.kind === 'signed';
  return (
    <Page>
      <Callout
        tone="bad"
        icon="cloud-cancel"
        title={
          signed
            ? `${problem.current.signerName} has signed this report`
            : 'This draft cannot be sent'
        }
        detail={`${signed ? 'Your unsent changes are not in it.' : problem.message} Your copy stays on this phone, to show to the federation.`}
      />
      <Card>
        <Text kind="strong">Your copy</Text>
        <ReportWords words={wordsOf(content, entry)} />
      </Card>
      {signed && (
        <Card>
          <Text kind="strong">As signed</Text>
          <ReportWords words={wordsOf(problem.current, entry)} />
        </Card>
      )}
      <Button kind="danger" title="Discard my copy" onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Discard your copy?"
          line="Its unsent changes are on no other device."
          confirm={{
            kind: 'danger',
            title: 'Discard',
            onPress: () => draftSync.discard(report.id),
          }}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
