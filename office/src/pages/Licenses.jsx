import { LICENSE_STATUSES, LICENSE_TYPES, shownStatus } from '@pelota/rules/licenses';
import { showEuros } from '@pelota/rules/money';
import { useWatch } from 'react-hook-form';
import { LICENSES_CSV } from '../downloads.js';
import { Download } from '../parts/Download.jsx';
import { Day, Euros, Select, SelectFrom } from '../parts/fields.jsx';
import { Action, Edit } from '../parts/Form.jsx';
import { inWords, wordOptions } from '../parts/options.js';
import { Part } from '../parts/Part.jsx';
import { People } from '../parts/People.jsx';
import { Table } from '../parts/Table.jsx';
import { showDay, useClock } from '../time.js';

const CATEGORY = (
  <SelectFrom name="category" label="Category" url="/categories" toOptions={wordOptions} />
);

const STATUS_OPTIONS = LICENSE_STATUSES.map(status => [
  status,
  status === 'rejected' ? 'Rejected or revoked' : inWords(status),
]);

function Expiry() {
  const expiresAt = useWatch({ name: 'expiresAt' });
  const today = useClock().show(Date.now(), 'yyyy-MM-dd');
  return (
    <>
      <Day name="expiresAt" label="Last valid day" />
      {expiresAt && expiresAt < today && (
        <p role="alert">That day has passed, so the license will be expired.</p>
      )}
    </>
  );
}

const COLUMNS = {
  Member: 'fullName',
  Club: 'clubName',
  Type: row => inWords(row.type),
  Category: 'category',
  Number: 'number',
  Expiry: row => showDay(row.expiresAt),
  Status: row => inWords(shownStatus(row)),
};

const licenseActions = ({ id, fullName, validationStatus, status, category, expiresAt }) => (
  <>
    {status === 'requested' && (
      <Action
        name="Approve"
        title={`Approve ${fullName}'s license`}
        route={`POST /staff/licenses/${id}/approve`}
      >
        {validationStatus === 'rejected' && (
          <p role="alert">
            The registration of {fullName} was rejected. A license does not undo that.
          </p>
        )}
        <Expiry />
      </Action>
    )}
    {status === 'requested' && (
      <Action name="Reject" route={`POST /staff/licenses/${id}/reject`}>
        <p>{fullName} will be told, and may apply again.</p>
      </Action>
    )}
    {status === 'active' && (
      <Download url={`/licenses/${id}/certificate`} fileName={`certificate-${id}.pdf`}>
        Certificate
      </Download>
    )}
    {expiresAt && (
      <Edit
        name="Change"
        title={`Change ${fullName}'s license`}

        initial={{ category, expiresAt }}
        path={`/staff/licenses/${id}`}
      >
        {CATEGORY}
        <Expiry />
        <p className="quiet">A later day cancels any unpaid invoice for its renewal.</p>
      </Edit>
    )}
    {expiresAt && (
      <Action
        name="Revoke"
        title={`Revoke ${fullName}'s license?`}
        route={`POST /staff/licenses/${id}/revoke`}
      >
        <p>
          It ends now, and any unpaid invoice for its renewal is cancelled. {fullName} will be told,
          and may apply again.
        </p>
      </Action>
    )}
  </>
);

const feeAction = fee => (
  <Action
    name="Set fee"
    title={`Renewal fee: ${fee.type}`}
    route={`PUT /staff/fees/${fee.type}`}
    initial={fee}
  >
    <Euros />
  </Action>
);

export const LicenseTable = props => (
  <Table url="/staff/licenses" columns={COLUMNS} actions={licenseActions} {...props} />
);

const GRANT = (
  <Action
    main
    name="Give a license"
    route="POST /staff/licenses"
    toBody={({ people: [{ userId }], ...license }) => ({ ...license, userId })}
  >
    <People one name="people" label="Member" />
    <Select name="type" label="Type" options={wordOptions(LICENSE_TYPES)} />
    {CATEGORY}
    <Expiry />
  </Action>
);

export function Licenses() {
  return (
    <Part page title="Licenses and fees">
      <Part title="Renewal fees">
        <Table
          url="/staff/fees"
          columns={{
            Type: COLUMNS.Type,
            Fee: row =>
              row.amountCents === null
                ? 'Not set, so nobody can renew'
                : showEuros(row.amountCents),
          }}
          actions={feeAction}
        />
      </Part>
      <Part title="Licenses" actions={GRANT}>
        <LicenseTable
          search="Name or number"
          filters={{ status: ['Status', STATUS_OPTIONS] }}
          csv={LICENSES_CSV}
          empty="No licenses found."
        />
      </Part>
    </Part>
  );
}
