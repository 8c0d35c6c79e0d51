import { t } from '@pelota/rules/language';
import { Button } from '../../../components/Button';
import { RulingNotice } from '../../../components/match/RulingNotice';
import { Callout } from '../../../components/RowCard';
import { Note } from '../../../components/Text';
import { errorsOf, reasonOf, tryAgain } from '../drafts/draft';
import { ScoreClash } from './ScoreClash';

/** What an official must know of a draft that can be edited: why it is back, or not being sent. */
export function ReportNotices(report) {
  const { clash, problem, report: stored } = report.draft;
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
      {clash && <ScoreClash {...report} />}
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
