import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../context/theme/theme';
import { SIZES } from '../context/theme/tokens';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  divider: { height: SIZES.border, backgroundColor: colors.divider },
}));
