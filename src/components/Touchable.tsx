import type { ReactElement, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useTheme } from '../context/theme/theme';

type Props = Pick<
  PressableProps,
  | 'role'
  | 'aria-label'
  | 'aria-checked'
  | 'aria-selected'
  | 'aria-expanded'
  | 'aria-busy'
  | 'accessibilityHint'
  | 'accessibilityLanguage'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'hitSlop'
  | 'testID'
> & {
  onPress: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The base of everything that can be tapped; shows the press within its own corner radius. */
export function Touchable({
  role = 'button',
  onPress,
  isDisabled,
  children,
  ...pressableProps
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      borderless
      role={role}
      rippleColor={colors.ripple}
      disabled={isDisabled}
      onPress={() => onPress()}
      {...pressableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
