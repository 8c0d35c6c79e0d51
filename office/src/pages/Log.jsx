import { headed, t } from '@pelota/rules/language';
import { Section } from '../components/Section.jsx';
import { Table } from '../components/Table.jsx';
import { When } from '../components/When.jsx';

const COLUMNS = headed({
  When: row => <When at={row.at} />,
  Who: 'fullName',
  What: 'summary',
  'Who or what was changed': row => row.subject ?? <span className="quiet">{row.action}</span>,
});

export function Log() {
  return (
    <Section page title={t('Staff log')}>
      <Table url="/staff/log" columns={COLUMNS} empty={t('Staff have changed nothing yet.')} />
    </Section>
  );
}
