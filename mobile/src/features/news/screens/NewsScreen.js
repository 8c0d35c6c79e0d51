import { t } from '@pelota/rules/language';
import { useList } from '../../../api/hooks';
import { ReadList } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { NewsCard } from '../components/NewsCard';
import { listNews } from '../endpoints';

export function NewsScreen() {
  return (
    <Screen title={t('News')}>
      <ReadList
        read={useList(listNews)}
        empty={{
          icon: 'newspaper-variant-outline',
          title: t('No news yet'),
          line: t('What the federation publishes appears here.'),
        }}
      >
        {item => <NewsCard item={item} />}
      </ReadList>
    </Screen>
  );
}
