import { headed, t } from '@pelota/rules/language';
import { LICENSE_STATUSES, LICENSE_TYPES, shownStatus } from '@pelota/rules/people/licenses';
import { showEuros } from '@pelota/rules/people/money';
import { LICENSE_STATUS_TITLES, ROLE_TITLES, categoryTitle } from '@pelota/rules/text/terms';
import { useWatch } from 'react-hook-form';
import { LICENSES_CSV } from '../downloads.js';
import { Download } from '../components/Download.jsx';
import { Day, Euros, Select, SelectFrom } from '../components/fields.jsx';
import { Action, Edit } from '../components/Form.jsx';
import { roleOptions } from '../components/options.js';
import { Section } from '../components/Section.jsx';
import { People } from '../components/People.jsx';
import { Table } from '../components/Table.jsx';
import { showDay, useClock } from '../time.js';

const Category = () => (
  <SelectFrom
    name="category"
    label={t('Category')}
    url="/categories"
    toOptions={names => names.map(name => [name, categoryTitle(name)])}
  />
);

const statusOptions = () =>
  LICENSE_STATUSES.map(status => [
    status,
    status === 'rejected' ? t('Rejected or revoked') : LICENSE_STATUS_TITLES[status],
  ]);

function Expiry() {
  const expiresAt = useWatch({ name: 'expiresAt' });
  const today = useClock().format(Date.now(), 'yyyy-MM-dd');
  return (
    <>
      <Day name="expiresAt" label={t('Last valid day')} />
      {expiresAt && expiresAt < today && (
        <p role="alert">{t('That day has passed, so the license will be expired.')}</p>
      )}
    </>
  );
}

const COLUMNS = headed({
  Member: 'fullName',
  Club: 'clubName',
  Type: row => ROLE_TITLES[row.type],
  Category: row => categoryTitle(row.category),
  Number: 'number',
  Expiry: row => showDay(row.expiresAt),
  Status: row => LICENSE_STATUS_TITLES[shownStatus(row)],
});

const licenseActions = ({ id, fullName, validationStatus, status, category, expiresAt }) => (
  <>
    {status === 'requested' && (
      <Action
        name={t('Approve')}
        title={t("Approve {{fullName}}'s license", { fullName })}
        route={`POST /staff/licenses/${id}/approve`}
      >
        {validationStatus === 'rejected' && (
          <p role="alert">
            {t('The registration of {{fullName}} was rejected. A license does not undo that.', {
              fullName,
            })}
          </p>
        )}
        <Expiry />
      </Action>
    )}
    {status === 'active' && (
      <Download url={`/licenses/${id}/certificate`}>{t('Certificate')}</Download>
    )}
    {expiresAt && (
      <Edit
        name={t('Change|verb')}
        title={t("Change {{fullName}}'s license", { fullName })}
        initial={{ category, expiresAt }}
        path={`/staff/licenses/${id}`}
      >
        <Category />
        <Expiry />
        <p className="quiet">{t('A later day cancels any unpaid invoice for its renewal.')}</p>
      </Edit>
    )}
  </>
);

const licenseMenu = ({ id, fullName, status, expiresAt }) => (
  <>
    {status === 'requested' && (
      <Action danger name={t('Reject')} route={`POST /staff/licenses/${id}/reject`}>
        <p>{t('{{fullName}} will be told, and may apply again.', { fullName })}</p>
      </Action>
    )}
    {expiresAt && (
      <Action
        danger
        name={t('Revoke')}
        title={t("Revoke {{fullName}}'s license?", { fullName })}
        route={`POST /staff/licenses/${id}/revoke`}
      >
        <p>
          {t(
            'It ends now, and any unpaid invoice for its renewal is cancelled. {{fullName}} will be told, and may apply again.',
            { fullName },
          )}
        </p>
      </Action>
    )}
  </>
);

const feeAction = fee => (
  <Edit
    name={t('Set fee')}
    button={t('Set fee')}
    title={t('Renewal fee: {{type}}', { type: ROLE_TITLES[fee.type] })}
    method="PUT"
    path={`/staff/fees/${fee.type}`}
    initial={fee}
  >
    <Euros />
  </Edit>
);

export const LicenseTable = props => (
  <Table
    url="/staff/licenses"
    columns={COLUMNS}
    actions={licenseActions}
    menu={licenseMenu}
    {...props}
  />
);

const GiveLicense = () => (
  <Action
    main
    name={t('Give a license')}
    route="POST /staff/licenses"
    toBody={({ people: [{ userId }], ...license }) => ({ ...license, userId })}
  >
    <People one name="people" label={t('Member')} />
    <Select name="type" label={t('Type')} options={roleOptions(LICENSE_TYPES)} />
    <Category />
    <Expiry />
  </Action>
);

export function Licenses() {
  return (
    <Section page title={t('Licenses and fees')}>
      <Section title={t('Renewal fees')}>
        <Table
          url="/staff/fees"
          columns={headed({
            Type: COLUMNS.Type,
            Fee: row =>
              row.amountCents === null
                ? t('Not set, so nobody can renew')
                : showEuros(row.amountCents),
          })}
          actions={feeAction}
        />
      </Section>
      <Section title={t('Licenses')} actions={<GiveLicense />}>
        <LicenseTable
          search={t('Name or number')}
          filters={{ status: [t('Status'), statusOptions()] }}
          csv={LICENSES_CSV}
          empty={t('No licenses found.')}
        />
      </Section>
    </Section>
  );
}
