import { useNavigation } from '@react-navigation/native';
import { RowCard } from '../../../components/RowCard';
import { showDay } from '../../../utils/dates';
import { NewsImage } from './NewsImage';

export function NewsCard({ item: { id, title, imageUrl, publishedAt } }) {
  const navigation = useNavigation();
  return (
    <RowCard
      lead={<NewsImage small url={imageUrl} />}
      title={title}
      detail={showDay(publishedAt)}
      onPress={() => navigation.navigate('NewsItem', { id })}
    />
  );
}
