import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../context/theme/tokens';
import { LAW_VERSIONS, type LawVersion } from '../../utils/law/lawVersions';
import { MISSING_AMOUNT } from '../../utils/money/formatting';
import type { ComparisonRow } from '../../utils/schedules/entryFigures';
import { getLawVersionLabel } from '../../utils/sharing/lawLabels';

/** Below this width per unit of font scale, each law version gets its own line. */
const MINIMUM_SIDE_BY_SIDE_WIDTH_DP = 320;

type Props = { rows: ComparisonRow[]; lawVersion: LawVersion };

/** The figures of an entry under every law version, side by side; `lawVersion` is emphasised. */
export function VersionComparison({ rows, lawVersion }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MINIMUM_SIDE_BY_SIDE_WIDTH_DP;

  function renderCell(version: LawVersion, text: string): ReactElement {
    const isSelected = version === lawVersion;
    return (
      <Text
        key={version}
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'primary' : 'text'}
        style={styles.cell}
      >
        {text}
      </Text>
    );
  }

  function describeRow({ label, texts }: ComparisonRow): string {
    const cells = LAW_VERSIONS.map(
      version =>
        `${getLawVersionLabel(version, t)}: ${texts[version] ?? t('schedules.entry.absent')}`,
    );
    return [label, ...cells].join(', ');
  }

  return (
    <Card>
      {!isStacked && (
        <View aria-hidden style={[styles.row, styles.columns]}>
          {LAW_VERSIONS.map(version => renderCell(version, getLawVersionLabel(version, t)))}
        </View>
      )}
      {rows.map(row => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={describeRow(row)}
          style={styles.row}
        >
          <Text variant="caption" color="textMuted">
            {row.label}
          </Text>
          {isStacked ? (
            LAW_VERSIONS.map(version => (
              <View key={version} style={styles.columns}>
                <Text variant="caption">{getLawVersionLabel(version, t)}</Text>
                {renderCell(version, row.texts[version] ?? MISSING_AMOUNT)}
              </View>
            ))
          ) : (
            <View style={styles.columns}>
              {LAW_VERSIONS.map(version =>
                renderCell(version, row.texts[version] ?? MISSING_AMOUNT),
              )}
            </View>
          )}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.medium, rowGap: SPACING.tiny },
  columns: { flexDirection: 'row' },
  cell: { flex: 1, textAlign: 'right' },
});
