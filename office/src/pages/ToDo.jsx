import { showEuros } from '@pelota/rules/money';
import { useList } from '../api.js';
import { Action } from '../parts/Form.jsx';
import { Part } from '../parts/Part.jsx';
import { Rows } from '../parts/Table.jsx';
import { ClashTable, MatchTable, ReviewTable } from './competition/MatchTable.jsx';
import { HeldUp } from './competition/stages/HeldUp.jsx';
import { LicenseTable } from './Licenses.jsx';
import { MemberTable } from './Members.jsx';

const refundAction = ({ id, fullName }) => (
  <Action name="Mark refunded" route={`POST /staff/refunds/${id}/done`}>
    <p>Has {fullName} been given the money back?</p>
  </Action>
);

function Refunds() {
  const { data } = useList('/staff/refunds');
  if (!data?.length) return null;
  return (
    <Part title="Payments to refund">
      <p className="quiet">
        These were taken by card for an invoice that was already paid or cancelled.
      </p>
      <Rows
        rows={data}
        columns={{
          Member: 'fullName',
          Invoice: 'concept',
          Amount: row => showEuros(row.amountCents),
          Reference: 'id',
        }}
        actions={refundAction}
      />
    </Part>
  );
}

export function ToDo() {
  return (
    <Part page title="To do">
      <HeldUp />
      <Refunds />
      <Part title="Sign-ups waiting">
        <MemberTable params={{ validationStatus: 'pending' }} empty="Nobody is waiting." />
      </Part>
      <Part title="License requests">
        <LicenseTable params={{ decision: 'requested' }} empty="No request is waiting." />
      </Part>
      <Part title="Reports to look at">
        <ReviewTable />
      </Part>
      <Part title="Reports overdue">
        <MatchTable params={{ needs: 'report' }} empty="No report is overdue." />
      </Part>
      <Part title="Double bookings">
        <ClashTable />
      </Part>
      <Part title="Postponed matches with no new date">
        <MatchTable params={{ needs: 'date' }} empty="No match is waiting for a date." />
      </Part>
      <Part title="Matches with no referee">
        <MatchTable
          params={{ needs: 'referee' }}
          empty="Every match of the next three weeks has a referee."
        />
      </Part>
      <Part title="Matches whose referee is unavailable">
        <MatchTable params={{ needs: 'cover' }} empty="No referee has crossed out a match day." />
      </Part>
    </Part>
  );
}
