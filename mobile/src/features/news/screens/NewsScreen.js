import { useList } from '../../../api/hooks';
import { ReadList } from '../../../components/ReadPage';
import { Screen } from '../../../components/Screen';
import { NewsCard } from '../components/NewsCard';
import { listNews } from '../endpoints';

export function NewsScreen() {
  return (
    <Screen title="News">
      <ReadList
        read={useList(listNews)}
        empty={{
          icon: 'newspaper-variant-outline',
          title: 'No news yet',
          line: 'What the federation publishes appears here.',
        }}
      >
        {item => <NewsCard item={item} />}
      </ReadList>
    </Screen>
  );
}
