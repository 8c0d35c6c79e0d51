import { t } from '@pelota/rules/language';
import { isSigned } from '@pelota/rules/match/state';
import { Button } from '../../../components/Button';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { Callout } from '../../../components/RowCard';
import { Note } from '../../../components/Text';
import { useUser } from '../../../user/useUser';
import { showTime } from '../../../utils/dates';
import { errorsOf, keepMine, overruledIn, reasonOf, takeTheirs, tryAgain } from '../drafts/draft';
import { acceptOverruling, restoreOwnWork, withOwnWork } from '../drafts/edits';
import { VersionChoice } from './VersionChoice';

function Clash({ entry, draft, edit }) {
  const { authorId, authorName, updatedAt } = draft.problem.current;
  const other = useUser().id !== authorId && authorName;
  const theirTitle = [other || t('At the federation'), updatedAt && showTime(updatedAt)];
  return (
    <VersionChoice
      entry={entry}
      title={t('There are two versions')}
      detail={
        other
          ? t('{{name}} changed the same part of the report. Compare and choose.', { name: other })
          : t('The federation holds another version of the same part. Compare and choose.')
      }
      note={t(
        'Only what clashes is shown. The rest of both is kept, and an official whose entry you replace is told.',
      )}
      versions={[
        {
          title: t('On this phone'),
          content: keepMine(draft).content,
          action: { title: t("Keep this phone's|version"), onPress: () => edit(keepMine) },
        },
        {
          title: theirTitle.filter(Boolean).join(' · '),
          content: takeTheirs(draft).content,
          action: { title: t('Keep theirs|version'), onPress: () => edit(takeTheirs) },
        },
      ]}
    />
  );
}

/** Tells an official that another has replaced their work. Until it is signed, they can put it back. */
export function Overruled({ entry, draft, edit }) {
  const [loss] = overruledIn(draft);
  if (!loss) return null;
  const signed = isSigned(draft.report);
  return (
    <VersionChoice
      entry={entry}
      title={t('{{byName}} replaced your entry', { byName: loss.byName })}
      detail={signed ? t('See what you had entered.') : t('Compare them. You can put yours back.')}
      note={
        signed
          ? t('If yours was right, ask the federation to reopen the report.')
          : t('Only what differs is shown.')
      }
      versions={[
        {
          title: t('Yours|version'),
          content: withOwnWork(draft),
          action: !signed && {
            title: t('Put mine back|version'),
            onPress: () => edit(restoreOwnWork),
          },
        },
        {
          title: t('As it stands'),
          content: draft.content,
          action: { title: t('Leave it so'), onPress: () => edit(acceptOverruling) },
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
        <Note>{t('Your report is kept, and can still be signed.')}</Note>
      </RulingNotice>
      {Boolean(stored.reopenReason) && (
        <Callout
          tone="caution"
          title={
            stored.resultWithdrawn
              ? t('The federation withdrew the result')
              : t('Reopened by the federation')
          }
          detail={stored.reopenReason}
        />
      )}
      {problem?.kind === 'conflict' ? <Clash {...report} /> : <Overruled {...report} />}
      {problem?.kind === 'refused' && (
        <Callout
          tone="bad"
          icon="alert-circle"
          title={t('Kept on this phone, but not sent')}
          detail={reasonOf(problem)}
        >
          <Button
            small
            kind="quiet"
            title={t('Send again')}
            onPress={() => report.edit(tryAgain)}
          />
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
      title={t('Check the full report')}
      detail={fault[1]}
      onPress={() => onField(fault[0])}
    />
  );
}
