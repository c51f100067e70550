import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Line, Rect, Text as SvgText } from 'react-native-svg';
import { useTheme } from '../../context/theme/theme';
import { CHART_SIZES, FONTS, SIZES, TYPOGRAPHY } from '../../context/theme/tokens';
import type { SettlementComparison } from '../../utils/fees/settlementCheck/settlementComparison';
import { formatCompactCents, formatPercent } from '../../utils/money/formatting';
import { describeChart } from '../../utils/sharing/settlementCheckVerdict';
import { layOutChart } from './chartLayout';

/** A larger label would cover more than half of the plot at 320 dp. */
const MAXIMUM_LABEL_SCALE = 1.3;

// A slider moves only some of the shapes, and React Compiler does not compile the library.
const Area = memo(Rect);
const Label = memo(SvgText);
const MemoizedLine = memo(Line);

type Props = { comparison: SettlementComparison; winProbabilityPercent: number };

/** Judgment and settlement over the chance of winning. The settlement is better in the shaded area. */
export function OutcomeChart({ comparison, winProbabilityPercent }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const fontSize = TYPOGRAPHY.badge.fontSize * Math.min(fontScale, MAXIMUM_LABEL_SCALE);
  const layout = layOutChart(comparison, winProbabilityPercent, { width, fontSize });
  const { plot, zeroLine, marker, settlementY } = layout;
  const axisText = { fontSize, fontFamily: FONTS.regular, fill: colors.textMuted };
  const lineText = { fontSize, fontFamily: FONTS.semiBold };
  const line = {
    x1: plot.left,
    x2: plot.right,
    strokeWidth: CHART_SIZES.lineWidth,
    strokeLinecap: 'round',
  } as const;
  return (
    <View
      accessible
      role="img"
      aria-label={describeChart(comparison.chart, winProbabilityPercent, t)}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height: layout.height }}
    >
      {width > 0 && (
        <Svg width={width} height={layout.height}>
          <Area
            x={plot.left}
            y={plot.top}
            width={layout.settlementAreaRight - plot.left}
            height={plot.bottom - plot.top}
            fill={colors.successContainer}
          />
          <MemoizedLine
            x1={zeroLine.left}
            x2={zeroLine.right}
            y1={zeroLine.y}
            y2={zeroLine.y}
            stroke={colors.divider}
            strokeWidth={SIZES.border}
          />
          <MemoizedLine {...line} y1={settlementY} y2={settlementY} stroke={colors.success} />
          <MemoizedLine {...line} y1={layout.lostY} y2={layout.wonY} stroke={colors.primary} />
          <Circle
            cx={marker.x}
            cy={marker.y}
            r={CHART_SIZES.markerRadius}
            fill={colors.primary}
            stroke={colors.surface}
            strokeWidth={SIZES.focusBorder}
          />
          <Label {...layout.settlementLabel} {...lineText} fill={colors.success}>
            {t('settlementCheck.settlement')}
          </Label>
          <Label {...layout.judgmentLabel} {...lineText} fill={colors.primary}>
            {t('settlementCheck.judgment')}
          </Label>
          <Label {...layout.zeroLabel} {...axisText}>
            {formatCompactCents(0)}
          </Label>
          {layout.ticks.map(({ percent, ...position }) => (
            <Label key={position.textAnchor} {...position} {...axisText}>
              {formatPercent(percent)}
            </Label>
          ))}
        </Svg>
      )}
    </View>
  );
}
