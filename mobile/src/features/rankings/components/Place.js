import { ordinal } from '@pelota/rules/language';
import { Text } from '../../../components/Text';

export const Place = ({ place }) => (
  <Text kind="figure" tone="brand">
    {ordinal(place)}
  </Text>
);
