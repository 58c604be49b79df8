import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { colors } from '../styles/theme';

export function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
