import { type ReactElement, type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../context/theme/theme';
import { SPACING } from '../../context/theme/tokens';

/** How far a row must be dragged, in dp, for the release to delete it. */
const DELETION_DISTANCE_DP = 120;

/** Transparent at rest, so that its colour does not bleed through the row's rounded corners. */
function DeletionBackground({ progress }: { progress: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const visibility = useAnimatedStyle(() => ({ opacity: progress.value > 0 ? 1 : 0 }), [progress]);
  return (
    <Animated.View style={[styles.background, visibility]}>
      <Icon name="trash-can-outline" color="onError" />
    </Animated.View>
  );
}

function renderBackground(progress: SharedValue<number>): ReactElement {
  return <DeletionBackground progress={progress} />;
}

type Props = { recordId: string; testID: string; onDelete: () => void; children: ReactNode };

export function SwipeToDelete({ recordId, testID, onDelete, children }: Props): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  // A recycled row must not inherit the swipe position of another record.
  useLayoutEffect(() => swipeableRef.current?.reset(), [recordId]);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      testID={testID}
      rightThreshold={DELETION_DISTANCE_DP}
      overshootRight={false}
      renderRightActions={renderBackground}
      onSwipeableOpen={onDelete}
    >
      <View style={styles.foreground}>{children}</View>
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: SPACING.extraLarge,
    backgroundColor: colors.error,
  },
  foreground: { backgroundColor: colors.surface },
}));
