import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { colors } from '../styles/theme';

export function Icon({ name, size = 22, color }) {
  return <Ionicons name={name} size={size} color={color ?? colors.text} aria-hidden />;
}
