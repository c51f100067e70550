import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../context/theme/colors';
import { useTheme } from '../context/theme/theme';
import { SIZES } from '../context/theme/tokens';

/** A party's colour; always stands beside the party's name. */
export function PartyMarker({ color }: { color: ColorName }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.marker, { backgroundColor: colors[color] }]} />;
}

const styles = StyleSheet.create({
  marker: { width: SIZES.marker, height: SIZES.marker, borderRadius: SIZES.marker / 3 },
});
