import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIZES } from '../context/theme/tokens';
import { TitleWithAmount } from './TitleWithAmount';

type Props = ComponentProps<typeof TitleWithAmount> & {
  /** A help or icon button at the end of the row. */
  action?: ReactNode;
};

export function CardHeader({ title, amountCents, action }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <TitleWithAmount title={title} amountCents={amountCents} />
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.row, flexDirection: 'row', alignItems: 'center' },
});
