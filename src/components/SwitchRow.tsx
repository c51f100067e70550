import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { RADII, SIZES, SPACING } from '../context/theme/tokens';
import type { HelpId } from '../utils/help/helpIds';
import { HelpButton } from './HelpButton';
import { appendProLabel } from './ProBadge';
import { RowLabel } from './RowLabel';
import { Touchable } from './Touchable';

const TRACK_WIDTH_DP = 46;
const THUMB_SIZE_DP = 20;

type Props = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  description?: string;
  helpId?: HelpId;
  isLocked?: boolean;
};

/** The whole row toggles. */
export function SwitchRow({
  label,
  isOn,
  onChange,
  description,
  helpId,
  isLocked,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-checked={isOn}
        aria-label={appendProLabel(label, isLocked)}
        accessibilityHint={description}
        onPress={() => onChange(!isOn)}
        style={styles.control}
      >
        <RowLabel label={label} description={description} isLocked={isLocked} />
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <View style={[styles.thumb, isOn && styles.activeThumb]} />
        </View>
      </Touchable>
      {helpId && <HelpButton helpId={helpId} subject={label} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  control: {
    flex: 1,
    minHeight: SIZES.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
  },
  track: {
    width: TRACK_WIDTH_DP,
    padding: SPACING.tiny,
    borderRadius: RADII.round,
    backgroundColor: colors.surfaceVariant,
  },
  activeTrack: { backgroundColor: colors.primary, alignItems: 'flex-end' },
  thumb: {
    width: THUMB_SIZE_DP,
    height: THUMB_SIZE_DP,
    borderRadius: RADII.round,
    backgroundColor: colors.textMuted,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
