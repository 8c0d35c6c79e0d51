import { headed, t } from '@pelota/rules/language';
import { Part } from '../parts/Part.jsx';
import { Table } from '../parts/Table.jsx';
import { When } from '../parts/When.jsx';

const COLUMNS = headed({
  When: row => <When at={row.at} />,
  Who: 'fullName',
  What: 'summary',
  'Who or what was changed': row => row.subject ?? <span className="quiet">{row.action}</span>,
});

export function Log() {
  return (
    <Part page title={t('Staff log')}>
      <Table url="/staff/log" columns={COLUMNS} empty={t('Staff have changed nothing yet.')} />
    </Part>
  );
}
