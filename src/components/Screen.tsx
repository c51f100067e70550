import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/theme/theme';
import { SIZES, SPACING } from '../context/theme/tokens';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader } from './ScreenHeader';

type Props = {
  /** Without a title there is no header. A screen outside the tabs gets a back button. */
  title?: string;
  actions?: ReactNode;
  /** Stays between the header and the scrolling content. */
  pinned?: ReactNode;
  /** Docked at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** The footer is a TotalBar, whose colour continues below it into the safe area. */
  hasTotalBar?: boolean;
  /** The child is a list that scrolls and pads itself. */
  hasList?: boolean;
  /** A new value scrolls back to the top. */
  scrollKey?: string;
  children: ReactNode;
};

/** Owns the safe area, scrolling and the keyboard, so that screens contain none of that. */
export function Screen({
  title,
  actions,
  pinned,
  footer,
  hasTotalBar,
  hasList,
  scrollKey,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTabs ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so that part needs no padding.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.column}>
        {title !== undefined && (
          <ScreenHeader title={title} hasBackButton={!isInTabs} actions={actions} />
        )}
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
        {hasList ? (
          <View style={styles.list}>{children}</View>
        ) : (
          <FormScrollView key={scrollKey} contentStyle={styles.content}>
            {children}
          </FormScrollView>
        )}
        {footer}
        <View style={[{ height: bottomInset }, hasTotalBar && styles.totalBarInset]} />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: SIZES.column, alignSelf: 'center' },
  pinned: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.small, gap: SPACING.small },
  list: { flex: 1 },
  content: {
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.extraLarge,
    gap: SPACING.medium,
  },
  totalBarInset: { backgroundColor: colors.result },
}));
