import { t } from '@pelota/rules/language';
import { useRead } from '../../../api/hooks';
import { ReadPage } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { ShareButton } from '../../../components/ShareButton';
import { Text } from '../../../components/Text';
import { showDay } from '../../../utils/dates';
import { NewsImage } from '../components/NewsImage';
import { readNewsItem } from '../endpoints';

export function NewsItemScreen({ route }) {
  const { id } = route.params;
  const read = useRead(readNewsItem, id);
  return (
    <Screen
      title={t('News')}
      actions={read.data && <ShareButton title={read.data.title} path={`/news/${id}`} />}
    >
      <ReadPage read={read}>
        {({ title, body, imageUrl, publishedAt }) => (
          <>
            <NewsImage url={imageUrl} />
            <Text kind="tag" tone="brand">
              {showDay(publishedAt)}
            </Text>
            <Text kind="title" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text kind="prose" selectable>
              {body}
            </Text>
          </>
        )}
      </ReadPage>
    </Screen>
  );
}
