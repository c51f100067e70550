import { CHART_SIZES } from '../../context/theme/tokens';
import type { SettlementComparison } from '../../utils/fees/settlementCheck/settlementComparison';

const { plotHeight, markerClearance } = CHART_SIZES;
// Upper bounds for the labels of both languages, as multiples of the font size.
const LINE_LABEL_WIDTH_EM = 6;
const ZERO_LABEL_WIDTH_EM = 2.2;
const END_TICK_WIDTH_EM = 3;
const BREAK_EVEN_TICK_WIDTH_EM = 4.2;
/** From the middle of a line of text to its baseline. */
const BASELINE_OFFSET_EM = 0.35;

/** `y` is the baseline. */
export type LabelPosition = { x: number; y: number; textAnchor: 'start' | 'middle' | 'end' };

type ChartLayout = {
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  lostY: number;
  wonY: number;
  settlementY: number;
  marker: { x: number; y: number };
  /** The settlement is better from the plot's left edge up to here. */
  settlementAreaRight: number;
  zeroLine: { left: number; right: number; y: number };
  zeroLabel: LabelPosition;
  judgmentLabel: LabelPosition;
  settlementLabel: LabelPosition;
  ticks: (LabelPosition & { percent: number })[];
};

type Comparison = Pick<SettlementComparison, 'chart' | 'breakEvenProbability'>;

function getSettlementAreaPercent({ breakEvenProbability: breakEven }: Comparison): number {
  if (breakEven.status === 'withinRange') {
    return breakEven.percent;
  }
  return breakEven.status === 'settlementAlwaysBetter' ? 100 : 0;
}

/** 0 %, 100 % and the break-even probability, which replaces an end label that it would overlap. */
function layOutTicks(
  { breakEvenProbability: breakEven }: Comparison,
  { left, right, bottom }: ChartLayout['plot'],
  fontSize: number,
): ChartLayout['ticks'] {
  const y = bottom + 2 * fontSize + 2 * markerClearance;
  const startTick = { percent: 0, x: left, y, textAnchor: 'start' } as const;
  const endTick = { percent: 100, x: right, y, textAnchor: 'end' } as const;
  if (breakEven.status !== 'withinRange') {
    return [startTick, endTick];
  }
  const { percent } = breakEven;
  const halfWidth = (BREAK_EVEN_TICK_WIDTH_EM * fontSize) / 2;
  const x = Math.max(left + ((right - left) * percent) / 100, halfWidth);
  const minimumDistance = halfWidth + END_TICK_WIDTH_EM * fontSize;
  return [
    ...[startTick, endTick].filter(tick => Math.abs(tick.x - x) >= minimumDistance),
    { percent, x, y, textAnchor: 'middle' },
  ];
}

/**
 * The chart's geometry in dp. Both lines are labelled at the end where they are farthest apart, each
 * on its outer side: the lines converge from there, so neither reaches a label.
 */
export function layOutChart(
  comparison: Comparison,
  winProbabilityPercent: number,
  { width, fontSize }: { width: number; fontSize: number },
): ChartLayout {
  const { lostCents, wonCents, judgmentCents, settlementCents } = comparison.chart;
  const top = fontSize + markerClearance;
  const plot = {
    left: markerClearance,
    right: width - markerClearance - ZERO_LABEL_WIDTH_EM * fontSize,
    top,
    bottom: top + plotHeight,
  };
  const maximumCents = Math.max(lostCents, wonCents, settlementCents, 0);
  const rangeCents = maximumCents - Math.min(lostCents, wonCents, settlementCents, 0);

  function getX(percent: number): number {
    return plot.left + ((plot.right - plot.left) * percent) / 100;
  }

  function getY(cents: number): number {
    return top + plotHeight * (rangeCents === 0 ? 0.5 : (maximumCents - cents) / rangeCents);
  }

  const isLabelledLeft =
    Math.abs(lostCents - settlementCents) >= Math.abs(wonCents - settlementCents);
  const labelledCents = isLabelledLeft ? lostCents : wonCents;
  const labelDistance = markerClearance + fontSize / 2;
  const outwardOffset = labelledCents > settlementCents ? -labelDistance : labelDistance;
  const judgmentLabelMiddle = getY(labelledCents) + outwardOffset;
  const settlementLabelMiddle = getY(settlementCents) - outwardOffset;
  const baselineOffset = BASELINE_OFFSET_EM * fontSize;
  const labelEnd = isLabelledLeft
    ? ({ x: plot.left + markerClearance, textAnchor: 'start' } as const)
    : ({ x: plot.right - markerClearance, textAnchor: 'end' } as const);

  const zeroY = getY(0);
  const hasZeroLineOverlap = [judgmentLabelMiddle, settlementLabelMiddle].some(
    middle => Math.abs(middle - zeroY) < labelDistance - 1,
  );
  const zeroLineInset = hasZeroLineOverlap ? markerClearance + LINE_LABEL_WIDTH_EM * fontSize : 0;

  return {
    height: plot.bottom + 2 * fontSize + 2 * markerClearance + baselineOffset,
    plot,
    lostY: getY(lostCents),
    wonY: getY(wonCents),
    settlementY: getY(settlementCents),
    marker: { x: getX(winProbabilityPercent), y: getY(judgmentCents) },
    settlementAreaRight: getX(getSettlementAreaPercent(comparison)),
    zeroLine: {
      left: plot.left + (isLabelledLeft ? zeroLineInset : 0),
      right: plot.right - (isLabelledLeft ? 0 : zeroLineInset),
      y: zeroY,
    },
    zeroLabel: { x: width, y: zeroY + baselineOffset, textAnchor: 'end' },
    judgmentLabel: { ...labelEnd, y: judgmentLabelMiddle + baselineOffset },
    settlementLabel: { ...labelEnd, y: settlementLabelMiddle + baselineOffset },
    ticks: layOutTicks(comparison, plot, fontSize),
  };
}
