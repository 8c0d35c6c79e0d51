import { LIMITS } from '@pelota/rules/limits';
import { FileChoice, Input } from '../parts/fields.jsx';
import { Action, Delete } from '../parts/Form.jsx';
import { Part } from '../parts/Part.jsx';
import { Table } from '../parts/Table.jsx';
import { When } from '../parts/When.jsx';

const inBase64 = file =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(new Error('The image cannot be read. Choose it again.'));
    reader.readAsDataURL(file);
  });

// The words and the image go in one call, so that neither is published if the other is refused.
const save = async ({ id, title, body, picture }, send) =>
  send(id ? `PATCH /staff/news/${id}` : 'POST /staff/news', {
    title,
    body,
    image: picture && (await inBase64(picture)),
  });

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
