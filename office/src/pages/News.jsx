import { LIMITS } from '@pelota/rules/limits';
import { FileChoice, Input } from '../parts/fields.jsx';
import { Action, Delete } from '../parts/Form.jsx';
import { Part } from '../parts/Part.jsx';
import { Table } from '../parts/Table.jsx';
import { When } from '../parts/When.jsx';

// The id is kept in the form, so that trying again after a refused image does not publish twice.
async function save({ id, title, body, picture }, send, form) {
  const item = await send(id ? `PATCH /staff/news/${id}` : 'POST /staff/news', { title, body });
  form.setValue('id', item.id);
  if (picture)
    await send(`PUT /staff/news/${item.id}/image`, picture, {
      headers: { 'Content-Type': picture.type },
    });
}

const FIELDS = (
  <>
    <Input name="title" label="Title" />
    <Input name="body" as="textarea" rows={8} label="Text" />
    <FileChoice
      name="picture"
      label="Image"
      optional
      accept="image/jpeg,image/png,image/webp"
      mostBytes={LIMITS.imageBytes}
    />
  </>
);

const COLUMNS = {
  Published: row => <When at={row.publishedAt} />,
  Title: 'title',
  Image: row => row.imageUrl && <img alt="" src={row.imageUrl} width={80} />,
};

const actions = item => (
  <>
    <Action name="Edit" button="Save" initial={item} submit={save}>
      {FIELDS}
    </Action>
    <Delete what="this news item" path={`/staff/news/${item.id}`} />
  </>
);

export function News() {
  return (
    <Part
      page
      title="News"
      actions={
        <Action main name="Write news" button="Publish" submit={save}>
          {FIELDS}
        </Action>
      }
    >
      <Table
        url="/news"
        columns={COLUMNS}
        actions={actions}
        empty="Nothing has been published yet."
      />
    </Part>
  );
}
