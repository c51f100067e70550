import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import type { ColorName } from '../context/theme/colors';
import { useTheme } from '../context/theme/theme';
import { SIZES } from '../context/theme/tokens';

export type IconName = MaterialDesignIconsIconName;

type Props = { name: IconName; color?: ColorName; size?: number };

/** Decorative: the control around it carries the accessible name. */
export function Icon({ name, color = 'text', size = SIZES.icon }: Props): ReactElement {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={size} />;
}
