import { LICENSE_TYPES } from '@pelota/rules/licenses';
import { showEuros } from '@pelota/rules/money';
import { Download } from '../parts/Download.jsx';
import { Day, Euros, Select, SelectFrom } from '../parts/fields.jsx';
import { Action } from '../parts/Form.jsx';
import { inWords, wordOptions } from '../parts/options.js';
import { Part } from '../parts/Part.jsx';
import { People } from '../parts/People.jsx';
import { Table } from '../parts/Table.jsx';
import { showDay } from '../time.js';

const EXPIRY = <Day name="expiresAt" label="Last valid day" />;

const COLUMNS = {
  Member: 'fullName',
  Type: row => inWords(row.type),
  Category: 'category',
  Number: 'number',
  Expiry: row => showDay(row.expiresAt),
  Status: row => inWords(row.status),
};

const licenseActions = ({ id, fullName, status, expiresAt }) => (
  <>
    {status === 'requested' && (
      <Action
        name="Approve"
        title={`Approve ${fullName}'s license`}
        route={`POST /staff/licenses/${id}/approve`}
      >
        {EXPIRY}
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
      <Action
        name="Change expiry"
        button="Save"
        route={`PATCH /staff/licenses/${id}`}
        initial={{ expiresAt }}
      >
        {EXPIRY}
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
    <SelectFrom name="category" label="Category" url="/categories" toOptions={wordOptions} />
    {EXPIRY}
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
        <LicenseTable search="Name or number" empty="No licenses found." />
      </Part>
    </Part>
  );
}
