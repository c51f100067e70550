import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { NumberField } from '../../components/NumberField';
import { RowGroup } from '../../components/RowGroup';
import { SIZES, SPACING } from '../../context/theme/tokens';
import { MAXIMUM_CLAIM_COUNT } from '../../utils/fees/disputeValue/disputeValueInput';
import { removeEntry } from '../../utils/forms/listEdits';
import { INITIAL_VALUE_HELPER_FORM } from '../../utils/forms/valueHelper/valueHelperForm';
import type { MatterFieldProps } from './matterFieldProps';

export function SeveralClaimsFields({ form, errors, updateForm }: MatterFieldProps): ReactElement {
  const { t } = useTranslation();
  const { claims } = form;
  const isRemovable = claims.length > INITIAL_VALUE_HELPER_FORM.claims.length;

  function updateClaim(changedIndex: number, changedText: string): void {
    updateForm({
      claims: claims.map((text, index) => (index === changedIndex ? changedText : text)),
    });
  }

  function removeClaim(removedIndex: number): void {
    updateForm({ claims: removeEntry(claims, removedIndex) });
  }

  return (
    <RowGroup>
      {claims.map((text, index) => (
        <NumberField
          key={index}
          label={t('valueHelper.numberedClaim', { number: index + 1 })}
          text={text}
          onChangeText={changedText => updateClaim(index, changedText)}
          error={errors[`claimsCents.${index}`]}
          labelAccessory={
            isRemovable && (
              <IconButton
                icon="trash-can-outline"
                color="textMuted"
                iconSize={SIZES.smallIcon}
                label={t('valueHelper.removeClaim', { number: index + 1 })}
                onPress={() => removeClaim(index)}
                style={styles.removeButton}
              />
            )
          }
        />
      ))}
      {claims.length < MAXIMUM_CLAIM_COUNT && (
        <View style={styles.addButton}>
          <Button
            variant="text"
            icon="plus"
            label={t('valueHelper.addClaim')}
            onPress={() => updateForm({ claims: [...claims, ''] })}
          />
        </View>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -SPACING.medium },
  addButton: { paddingVertical: SPACING.tiny },
});
