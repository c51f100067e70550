import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { CONTROL_HIT_SLOP, RADII, SIZES, SPACING } from '../../context/theme/tokens';
import type { Calculator } from '../../context/useCalculator';
import { findBracketWarning } from '../../utils/fees/disputeValue/bracketWarning';
import { findFieldValue } from '../../utils/forms/fieldText';
import { findValueBracket } from '../../utils/law/feeTables';
import { formatCents, formatCompactCents } from '../../utils/money/formatting';

type Props = { label: string; calculator: Calculator<'simple'> | Calculator<'civil'> };

/** The main value of a calculator, with its bracket and the link to the value helper. */
export function DisputeValueField({ label, calculator }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, form, errors, options } = calculator;
  const valueCents = errors.disputeValueCents ? null : findFieldValue('amount', form.disputeValue);
  const bracket =
    valueCents === null ? null : findValueBracket('rvg', options.lawVersion, valueCents);
  const warning = valueCents === null ? null : findBracketWarning(valueCents, options.lawVersion);
  return (
    <View>
      <NumberField
        isLarge
        label={label}
        helpId="disputeValue"
        text={form.disputeValue}
        onChangeText={disputeValue => calculator.updateForm({ disputeValue })}
        placeholder={t('common.valuePlaceholder')}
        error={errors.disputeValueCents}
        hint={
          bracket
            ? t('common.valueBracket', {
                from: formatCents(bracket.fromCents),
                upTo: formatCents(bracket.upToCents),
              })
            : t('common.valueHint')
        }
        labelAccessory={
          <Touchable
            aria-label={t('common.findValue')}
            hitSlop={CONTROL_HIT_SLOP}
            onPress={() => navigation.navigate('ValueHelper', { kind })}
            style={styles.helperLink}
          >
            <Icon name="auto-fix" color="primary" size={SIZES.tinyIcon} />
            <Text variant="captionMedium" color="primary">
              {t('common.findValue')}
            </Text>
          </Touchable>
        }
      />
      {warning && (
        <View style={styles.warning}>
          <Notice
            message={t('common.bracketWarning', {
              excess: formatCompactCents(warning.excessCents),
              bound: formatCompactCents(warning.boundCents),
              lawyerDifference: formatCents(warning.lawyerFeeDifferenceCents),
              courtDifference: formatCents(warning.courtFeeDifferenceCents),
            })}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  helperLink: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.tiny,
    borderRadius: RADII.chip,
  },
  warning: { marginTop: -SPACING.small, paddingBottom: SPACING.large },
});
