import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../context/theme/theme';
import { RADII, SPACING } from '../../context/theme/tokens';
import { PRO_FEATURES, type ProFeature } from '../../utils/billing/proFeatures';

const BENEFITS = [
  { id: 'criminal', icon: 'shield-account-outline' },
  { id: 'settlementCheck', icon: 'chart-line' },
  { id: 'civil', icon: 'scale-balance' },
  { id: 'procedures', icon: 'bank-outline' },
  { id: 'customInvoice', icon: 'text-box-edit-outline' },
  { id: 'olderLaw', icon: 'history' },
  { id: 'schedules', icon: 'book-open-outline' },
  { id: 'help', icon: 'help-circle-outline' },
] as const satisfies { id: string; icon: IconName }[];

type BenefitId = (typeof BENEFITS)[number]['id'];

/** A new ProFeature fails the type check until it has a row here. */
const BENEFIT_BY_FEATURE: Record<ProFeature, BenefitId> = {
  criminal: 'criminal',
  settlementCheck: 'settlementCheck',
  customInvoice: 'customInvoice',
  extraSettlementValue: 'civil',
  legalAid: 'civil',
  inputTaxDeduction: 'civil',
  substitute: 'civil',
  extensiveEvidence: 'civil',
  remittal: 'civil',
  travel: 'civil',
  paymentOrder: 'procedures',
  labourCourt: 'procedures',
  onlineProcedure: 'procedures',
  olderLaw: 'olderLaw',
  schedules: 'schedules',
};

/** The row of `tappedFeature` is highlighted and comes first, so that it is in view. */
export function BenefitList({ tappedFeature }: { tappedFeature?: ProFeature }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const highlightedId = tappedFeature && BENEFIT_BY_FEATURE[tappedFeature];
  const benefits = [
    ...BENEFITS.filter(({ id }) => id === highlightedId),
    ...BENEFITS.filter(({ id }) => id !== highlightedId),
  ];

  function renderFeatureNames(id: BenefitId): ReactElement[] {
    return PRO_FEATURES.filter(feature => BENEFIT_BY_FEATURE[feature] === id).map(
      (feature, index) => (
        <Fragment key={feature}>
          {index > 0 && ', '}
          {feature === tappedFeature ? (
            <Text variant="captionStrong">{t(`pro.feature.${feature}`)}</Text>
          ) : (
            t(`pro.feature.${feature}`)
          )}
        </Fragment>
      ),
    );
  }

  return (
    <View role="list" style={styles.list}>
      {benefits.map(({ id, icon }) => (
        <View
          key={id}
          accessible
          role="listitem"
          style={[styles.row, id === highlightedId && styles.highlightedRow]}
        >
          <Icon name={icon} color="pro" />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`paywall.benefit.${id}`)}</Text>
            <Text variant="caption" color="textMuted">
              {id === 'civil' || id === 'procedures'
                ? renderFeatureNames(id)
                : t(`paywall.description.${id}`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: { marginHorizontal: -SPACING.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium, padding: SPACING.small },
  highlightedRow: {
    marginBottom: SPACING.tiny,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.field,
    backgroundColor: colors.proContainer,
  },
  texts: { flex: 1 },
}));
