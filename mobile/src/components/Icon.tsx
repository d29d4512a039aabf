import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import type { ThemeColor } from '../../theme';
import { useThemeColors } from '../hooks/useThemeColors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  color?: ThemeColor;
  size?: number;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, color = 'text', size = 24 }: IconProps): ReactElement {
  const colors = useThemeColors();
  return <MaterialDesignIcons name={name} color={colors[color]} size={size} aria-hidden />;
}
