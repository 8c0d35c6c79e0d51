import { t } from '@pelota/rules/language';
import { useRead } from '../../../api/hooks';
import { ReadPage } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { showDay } from '../../../utils/dates';
import { NewsImage } from '../components/NewsImage';
import { readNewsItem } from '../endpoints';

export function NewsItemScreen({ route }) {
  return (
    <Screen title={t('News')}>
      <ReadPage read={useRead(readNewsItem, route.params.id)}>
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
