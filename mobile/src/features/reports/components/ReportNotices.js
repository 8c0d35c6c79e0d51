import { Button } from '../../../components/Button';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { Callout } from '../../../components/RowCard';
import { Note } from '../../../components/Text';
import { useUser } from '../../../user/useUser';
import { showTime } from '../../../utils/dates';
import { errorsOf, keepMine, overruledIn, takeTheirs, tryAgain } from '../drafts/draft';
import { acceptOverruling, restoreOwnWork, withOwnWork } from '../drafts/edits';
import { VersionChoice } from './VersionChoice';

function Clash({ entry, draft, edit }) {
  const { authorId, authorName, updatedAt } = draft.problem.current;
  const other = useUser().id !== authorId && authorName;
  const theirTitle = [other || 'At the federation', updatedAt && showTime(updatedAt)];
  return (
    <VersionChoice
      entry={entry}
      title="There are two versions"
      detail={
        other
          ? `${other} changed the same part of the report. Compare and choose.`
          : 'The federation holds another version of the same part. Compare and choose.'
      }
      note="Only what clashes is shown. The rest of both is kept, and an official whose entry you replace is told."
      versions={[
        {
          title: 'On this phone',
          content: keepMine(draft).content,
          action: { title: "Keep this phone's", onPress: () => edit(keepMine) },
        },
        {
          title: theirTitle.filter(Boolean).join(' · '),
          content: takeTheirs(draft).content,
          action: { title: 'Keep theirs', onPress: () => edit(takeTheirs) },
        },
      ]}
    />
  );
}

/** Tells an official that another has replaced their work. Until it is signed, they can put it back. */
export function Overruled({ entry, draft, edit }) {
  const [loss] = overruledIn(draft);
  if (!loss) return null;
  const signed = draft.report.status === 'signed';
  return (
    <VersionChoice
      entry={entry}
      title={`${loss.byName} replaced your entry`}
      detail={signed ? 'See what you had entered.' : 'Compare them. You can put yours back.'}
      note={
        signed
          ? 'If yours was right, ask the federation to reopen the report.'
          : 'Only what differs is shown.'
      }
      versions={[
        {
          title: 'Yours',
          content: withOwnWork(draft),
          action: !signed && { title: 'Put mine back', onPress: () => edit(restoreOwnWork) },
        },
        {
          title: 'As it stands',
          content: draft.content,
          action: { title: 'Leave it so', onPress: () => edit(acceptOverruling) },
        },
      ]}
    />
  );
}

/** What an official must know of a draft that can be edited: why it is back, or not being sent. */
export function ReportNotices(report) {
  const { problem, report: stored } = report.draft;
  return (
    <>
      <RulingNotice match={report.bundle.match}>
        <Note>Your report is kept, and can still be signed.</Note>
      </RulingNotice>
      {Boolean(stored.reopenReason) && (
        <Callout
          tone="caution"
          title={
            stored.resultWithdrawn
              ? 'The federation withdrew the result'
              : 'Reopened by the federation'
          }
          detail={stored.reopenReason}
        />
      )}
      {problem?.kind === 'conflict' ? <Clash {...report} /> : <Overruled {...report} />}
      {problem?.kind === 'refused' && (
        <Callout
          tone="bad"
          icon="alert-circle"
          title="Kept on this phone, but not sent"
          detail={problem.message}
        >
          <Button small kind="quiet" title="Send again" onPress={() => report.edit(tryAgain)} />
        </Callout>
      )}
    </>
  );
}

/** The first fault in a field that is not on screen, and the way to it. */
export function FaultNotice({ entry, onField }) {
  const [fault] = entry.draft.problem ? [] : Object.entries(errorsOf(entry));
  if (!fault) return null;
  return (
    <Callout
      tone="bad"
      icon="alert-circle"
      title="Check the full report"
      detail={fault[1]}
      onPress={() => onField(fault[0])}
    />
  );
}
