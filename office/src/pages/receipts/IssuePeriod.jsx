import { messages, t, tn } from '@pelota/rules/language';
import { showEuros } from '@pelota/rules/people/money';
import { labelled } from '@pelota/rules/text/punctuation';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { subMonths } from 'date-fns/subMonths';
import { useEffect } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useRead } from '../../api.js';
import { Day, Euros } from '../../components/fields.jsx';
import { Action } from '../../components/Form.jsx';
import { Loaded } from '../../components/Loaded.jsx';
import { useClock } from '../../time.js';

const LEFT_OUT = messages({
  hasReceipt: 'Already have a receipt|matches',
  noReferee: 'No referee, as when delegates report',
  noReport: 'No signed report, as with a result on paper',
  formerReferee: 'Their referee is no longer a validated one|matches',
});

export const receiptsLine = count => tn(count, '{{count}} receipt', '{{count}} receipts');

export const countsLine = ({ receiptCount, refereeCount }) =>
  tn(refereeCount, '{{receipts}} to {{count}} referee', '{{receipts}} to {{count}} referees', {
    receipts: receiptsLine(receiptCount),
  });

function Figures({ preview, amountCents }) {
  const leftOut = Object.keys(LEFT_OUT).filter(reason => preview.leftOut[reason]);
  const total = amountCents && showEuros(preview.receiptCount * amountCents);
  return (
    <>
      <h3>
        {preview.receiptCount
          ? [countsLine(preview), total && t('{{amount}} in all', { amount: total })]
              .filter(Boolean)
              .join(' · ')
          : t('No receipt is due for these days.')}
      </h3>
      {leftOut.length > 0 && (
        <>
          <p className="quiet">{t('Matches left out')}</p>
          <ul className="quiet">
            {leftOut.map(reason => (
              <li key={reason}>{labelled(LEFT_OUT[reason], preview.leftOut[reason])}</li>
            ))}
          </ul>
        </>
      )}
    </>
  );
}

/** What the form would issue. The form is given the `digest` of what is shown. */
function Preview() {
  const { from, to, amountCents } = useWatch();
  const { setValue } = useFormContext();
  const { errors } = useFormState();
  const typed = from && to && `/staff/receipt-batches/preview?${new URLSearchParams({ from, to })}`;
  const [asked] = useDebounce(typed, 300);
  const read = useRead(asked, { skip: !asked });
  const shown = asked === typed && !read.error ? read.data : undefined;
  useEffect(() => setValue('digest', shown?.digest), [setValue, shown]);

  if (!typed) return null;
  const fault = asked === typed && read.error?.fields;
  if (fault) return !errors.to && <p className="warning">{read.error.message}</p>;
  return (
    <Loaded read={asked === typed ? { ...read, data: shown } : {}}>
      {preview => <Figures preview={preview} amountCents={amountCents} />}
    </Loaded>
  );
}

/** It is read again after each refusal. */
const LatestPreview = () => <Preview key={useFormState().submitCount} />;

function monthBefore(today) {
  const day = subMonths(parseISO(today), 1);
  return { from: format(day, 'yyyy-MM-01'), to: format(endOfMonth(day), 'yyyy-MM-dd') };
}

/** Nothing is issued unseen: with no figures on show, the server is sent a digest that it refuses. */
const toBody = ({ digest = 'unseen', ...terms }) => ({ ...terms, digest });

export function IssuePeriod({ onDone }) {
  const today = useClock().format(Date.now(), 'yyyy-MM-dd');
  return (
    <Action
      main
      name={t('Issue for a period')}
      title={t("A period's receipts")}
      button={t('Issue receipts')}
      route="POST /staff/receipt-batches"
      initial={monthBefore(today)}
      toBody={toBody}
      onDone={onDone}
    >
      <p>
        {t(
          'The federation issues one receipt of this amount to each appointed referee, main or assistant, of each match of these days that has a signed report. Nobody gets two for one match.',
        )}
      </p>
      <div className="grid">
        <Day name="from" label={t('First day')} />
        <Day name="to" label={t('Last day')} />
        <Euros />
      </div>
      <div role="status">
        <LatestPreview />
      </div>
    </Action>
  );
}
