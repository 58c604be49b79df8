import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';
import { colors } from '../styles/theme';

export const Icon = memo(function Icon({ name, size = 22, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
});
