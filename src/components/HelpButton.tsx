import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../context/theme/tokens';
import type { HelpId } from '../utils/help/helpIds';
import { IconButton } from './IconButton';

type Props = {
  helpId: HelpId;
  /** The label of the field that the article explains. */
  subject: string;
};

/** Sits at the end of a row; its touch target extends into the card's padding. */
export function HelpButton({ helpId, subject }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="help-circle-outline"
      label={t('common.helpOn', { subject })}
      color="textMuted"
      iconSize={SIZES.smallIcon}
      onPress={() => navigation.navigate('Help', { helpId })}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -SPACING.medium, marginLeft: -SPACING.tiny },
});
