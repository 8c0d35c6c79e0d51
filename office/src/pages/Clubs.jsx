import { t } from '@pelota/rules/language';
import { Input } from '../parts/fields.jsx';
import { Action, Delete, Edit } from '../parts/Form.jsx';
import { Part } from '../parts/Part.jsx';
import { Table } from '../parts/Table.jsx';

const NAME = <Input name="name" label="Name" />;

const actions = club => (
  <>
    <Edit name={t('Rename')} button={t('Rename')} path={`/staff/clubs/${club.id}`} initial={club}>
      {NAME}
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
          {NAME}
        </Action>
      }
    >
      <Table
        url="/clubs"
        columns={{ Name: 'name' }}
        actions={actions}
        empty={t('No clubs yet. Add them before their members.')}
      />
    </Part>
  );
}
