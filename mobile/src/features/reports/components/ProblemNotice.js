import { contentOf } from '@pelota/rules/reportContent';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Dialog } from '../../../components/Dialog';
import { Callout } from '../../../components/RowCard';
import { Page } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Note, Text } from '../../../components/Text';
import { showTime } from '../../../utils/dates';
import { errorsOf, keepMine, takeTheirs, tryAgain } from '../drafts/draft';
import { ReportWords, wordsOf } from './ReportWords';

function BothVersions({ entry, edit, onClose }) {
  const { content, problem } = entry.draft;
  const [mine, theirs] = [content, contentOf(problem.current)].map(version =>
    wordsOf(version, entry),
  );
  const differing = words =>
    Object.fromEntries(
      Object.entries(words).filter(
        ([heading]) => String(mine[heading]) !== String(theirs[heading]),
      ),
    );
  return (
    <Sheet title="Choose a version" onClose={onClose}>
      <Page>
        <Note>Only what differs is shown. The version that you do not keep is replaced.</Note>
        <Card>
          <Text kind="strong">On this phone</Text>
          <ReportWords words={differing(mine)} />
          <Button small title="Keep this phone's" onPress={() => edit(keepMine)} />
        </Card>
        <Card>
          <Text kind="strong">
            At the federation
            {problem.current.updatedAt && ` (${showTime(problem.current.updatedAt)})`}
          </Text>
          <ReportWords words={differing(theirs)} />
          <Button small title="Keep the federation's" onPress={() => edit(takeTheirs)} />
        </Card>
      </Page>
    </Sheet>
  );
}

function Conflict(report) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Callout
        tone="red"
        icon="compare"
        title="There are two versions"
        detail="This report was also changed elsewhere. Compare them and choose."
        onPress={() => setOpen(true)}
      />
      {open && <BothVersions {...report} onClose={() => setOpen(false)} />}
    </>
  );
}

/** Why a draft that can still be edited is not reaching the server, and the way out. */
export function ProblemNotice({ entry, edit }) {
  const { problem } = entry.draft;
  if (problem?.kind === 'conflict') return <Conflict entry={entry} edit={edit} />;
  const message = problem?.message ?? Object.values(errorsOf(entry))[0];
  if (!message) return null;
  return (
    <Callout
      tone="red"
      icon="alert-circle"
      title="Kept on this phone, but not sent"
      detail={message}
    >
      {problem && <Button small kind="quiet" title="Send again" onPress={() => edit(tryAgain)} />}
    </Callout>
  );
}

/** This phone's copy of a report that can no longer be sent. */
export function StrandedCopy({ entry, desk }) {
  const { content, problem, report } = entry.draft;
  const [asking, setAsking] = useState(false);
  const signed = problem.kind === 'signed';
  return (
    <Page>
      <Callout
        tone="red"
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
          confirm={{ kind: 'danger', title: 'Discard', onPress: () => desk.discard(report.id) }}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
