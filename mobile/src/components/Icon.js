import Glyph from '@react-native-vector-icons/material-design-icons/static';
import { palette } from '../theme';

export function Icon({ name, size = 22, tone = 'muted' }) {
  return <Glyph name={name} size={size} color={palette[tone]} aria-hidden />;
}
