import { headed, t } from '@pelota/rules/language';
import { Input } from '../parts/fields.jsx';
import { Action, Delete, Edit } from '../parts/Form.jsx';
import { Part } from '../parts/Part.jsx';
import { Table } from '../parts/Table.jsx';

const ClubName = () => <Input name="name" label={t('Name')} />;

const actions = club => (
  <>
    <Edit name={t('Rename')} button={t('Rename')} path={`/staff/clubs/${club.id}`} initial={club}>
      <ClubName />
    </Edit>
    <Delete what={club.name} path={`/staff/clubs/${club.id}`} />
  </>
);

export function Clubs() {
  return (
    <Part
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
        empty={t('No clubs yet. Add them before their members.')}
      />
    </Part>
  );
}
