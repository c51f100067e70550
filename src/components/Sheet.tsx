import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useLayoutEffect,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { SheetRegistrationContext } from './SheetHost';
import { Text } from './Text';
import { useKeyboardHeight } from './useKeyboardHeight';

type Props = {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/**
 * A bottom sheet that is open while it is mounted. Its content renders outside the navigator, so
 * it cannot use navigation hooks or a HelpButton.
 */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  // Only iOS includes the bottom inset in the keyboard height.
  const bottomInset =
    Platform.OS === 'ios' ? Math.max(bottom, keyboardHeight) : bottom + keyboardHeight;
  const registerSheet = useContext(SheetRegistrationContext);
  // The modal fades in only if it is mounted hidden.
  const [isVisible, setIsVisible] = useState(false);

  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    setIsVisible(true);
    return registerSheet();
  }, [registerSheet]);

  return (
    <Portal>
      <Modal
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={[styles.surface, { width: Math.min(width, SIZES.column) }]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.panel, { paddingBottom: bottomInset }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              color="textMuted"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </Modal>
    </Portal>
  );
}

const useStyles = createThemedStyles(colors => ({
  wrapper: { justifyContent: 'flex-end', marginBottom: 0, paddingTop: SPACING.extraLarge },
  surface: {
    maxHeight: '100%',
    alignSelf: 'center',
    borderRadius: RADII.result,
  },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.result,
    borderTopRightRadius: RADII.result,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.small,
    paddingLeft: SPACING.large,
    paddingRight: SPACING.tiny,
  },
  title: { flex: 1, paddingVertical: SPACING.small },
  content: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.large },
  footer: { paddingHorizontal: SPACING.large, paddingBottom: SPACING.large, gap: SPACING.small },
}));
