import { headed, t } from '@pelota/rules/language';
import { LIMITS } from '@pelota/rules/limits';
import { useController, useWatch } from 'react-hook-form';
import { FileChoice, Input } from '../components/fields.jsx';
import { Action, Delete, Edit } from '../components/Form.jsx';
import { Section } from '../components/Section.jsx';
import { Table } from '../components/Table.jsx';
import { When } from '../components/When.jsx';

const inBase64 = file =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(new Error(t('The image cannot be read. Choose it again.')));
    reader.readAsDataURL(file);
  });

// The words and the image go in one call, so that neither is published if the other is refused.
const toBody = async ({ title, body, imageUrl, picture }) => ({
  title,
  body,
  imageUrl,
  image: picture ? await inBase64(picture) : undefined,
});

const publish = async (values, send) => send('POST /staff/news', await toBody(values));

/** The image that the item has, until it is removed or another is chosen. */
function PresentImage() {
  const { field } = useController({ name: 'imageUrl' });
  const picture = useWatch({ name: 'picture' });
  if (!field.value || picture) return null;
  return (
    <div className="bar">
      <img alt={t('Image')} src={field.value} width={160} />
      <button type="button" className="outline secondary" onClick={() => field.onChange(null)}>
        {t('Remove the image')}
      </button>
    </div>
  );
}

const NewsFields = () => (
  <>
    <Input name="title" label={t('Title')} />
    <Input name="body" as="textarea" rows={8} label={t('Text')} />
    <FileChoice
      name="picture"
      label={t('Image')}
      optional
      accept="image/jpeg,image/png,image/webp"
      mostBytes={LIMITS.imageBytes}
    />
  </>
);

const COLUMNS = headed({
  'Published|on a date': row => <When at={row.publishedAt} />,
  Title: 'title',
  Image: row => row.imageUrl && <img alt="" src={row.imageUrl} width={80} />,
});

const actions = item => (
  <Edit path={`/staff/news/${item.id}`} initial={item} toBody={toBody}>
    <NewsFields />
    <PresentImage />
  </Edit>
);

const menu = item => <Delete title={t('Delete this news item?')} path={`/staff/news/${item.id}`} />;

export function News() {
  return (
    <Section
      page
      title={t('News')}
      actions={
        <Action main name={t('Write news')} button={t('Publish')} submit={publish}>
          <NewsFields />
        </Action>
      }
    >
      <Table
        url="/news"
        columns={COLUMNS}
        actions={actions}
        menu={menu}
        empty={t('Nothing has been published yet.')}
      />
    </Section>
  );
}
