import { headed, t } from '@pelota/rules/language';
import { Input } from '../components/fields.jsx';
import { Action, Delete, Edit } from '../components/Form.jsx';
import { Section } from '../components/Section.jsx';
import { Table } from '../components/Table.jsx';

const ClubName = () => <Input name="name" label={t('Name')} />;

const actions = club => (
  <Edit name={t('Rename')} button={t('Rename')} path={`/staff/clubs/${club.id}`} initial={club}>
    <ClubName />
  </Edit>
);

const menu = club => <Delete what={club.name} path={`/staff/clubs/${club.id}`} />;

export function Clubs() {
  return (
    <Section
      page
      title={t('Clubs')}
      actions={
        <Action main name={t('Add club')} route="POST /staff/clubs">
          <ClubName />
        </Action>
      }
    >
      <Table
        url="/clubs"
        columns={headed({ Name: 'name' })}
        actions={actions}
        menu={menu}
        empty={t('No clubs yet. Add them before their members.')}
      />
    </Section>
  );
}
