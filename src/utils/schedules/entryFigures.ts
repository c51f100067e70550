import type { TFunction } from 'i18next';
import { createAmountRange } from '../fees/amountRange';
import type { FeeTable } from '../law/feeTables';
import { LAW_VERSIONS, type LawVersion } from '../law/lawVersions';
import type { Schedule } from '../law/scheduleAmount';
import { formatCents, formatRate } from '../money/formatting';
import { describeScheduleAmount } from './describeScheduleAmount';
import { createEntryLine, hasLegalAidFee, listEntryRates } from './entryFees';
import { findScheduleEntry, type ScheduleEntry } from './scheduleEntries';

/** `amountCents` is null for a fee that lacks its value. */
export type AmountFigure = { label: string; amountCents: number | null };
type OptionalFigure = { label: string; amountCents: number | undefined };

function listOptionalFigures(entry: ScheduleEntry, t: TFunction): OptionalFigure[] {
  const { amount } = entry;
  switch (amount.kind) {
    case 'range':
      return [
        {
          label: t('schedules.figure.midpoint'),
          amountCents: createAmountRange(amount.minimumCents, amount.maximumCents).midpointCents,
        },
        { label: t('schedules.figure.threshold'), amountCents: amount.thresholdCents },
        { label: t('schedules.figure.appointed'), amountCents: amount.appointedCents },
      ];
    case 'rate':
    case 'derived': {
      // The cap of a derived VV fee concerns only Betragsrahmengebühren, as in VV 3335.
      const isRangeCap = amount.kind === 'derived' && entry.schedule === 'VV';
      return [
        { label: t('schedules.figure.minimum'), amountCents: amount.minimumCents },
        {
          label: t(isRangeCap ? 'schedules.figure.rangeMaximum' : 'schedules.figure.maximum'),
          amountCents: amount.maximumCents,
        },
      ];
    }
    case 'percentage':
      return [{ label: t('schedules.figure.maximum'), amountCents: amount.maximumCents }];
    case 'tiers':
      return Object.entries(amount.tiersCents).map(([tier, amountCents]) => ({
        label: entry.tierLabels?.[tier] ?? tier,
        amountCents,
      }));
    default:
      return [];
  }
}

/** The amounts of an entry beyond its headline that depend on no value, such as the midpoint. */
export function listAmountFigures(entry: ScheduleEntry, t: TFunction): AmountFigure[] {
  return listOptionalFigures(entry, t).flatMap(({ label, amountCents }) =>
    amountCents === undefined ? [] : [{ label, amountCents }],
  );
}

/** The fee at each rate of the entry, each followed by its § 49 fee where that applies. */
export function listFeeFigures(
  entry: ScheduleEntry,
  valueCents: number | null,
  t: TFunction,
): AmountFigure[] {
  function calculateCents(rateThousandths: number, table?: FeeTable): number | null {
    return valueCents === null
      ? null
      : createEntryLine(entry, rateThousandths, valueCents, table).amountCents;
  }

  return listEntryRates(entry).flatMap(rate => {
    const fee = {
      label: t('schedules.figure.fee', { rate: formatRate(rate) }),
      amountCents: calculateCents(rate),
    };
    return hasLegalAidFee(entry)
      ? [
          fee,
          {
            label: t('schedules.figure.legalAidFee'),
            amountCents: calculateCents(rate, 'legalAid'),
          },
        ]
      : [fee];
  });
}

function listComparedTexts(
  entry: ScheduleEntry,
  valueCents: number | null,
  t: TFunction,
): { label: string; text: string }[] {
  const { amount } = entry;
  if (amount.kind === 'range') {
    // One end per row keeps each cell to a single amount.
    return formatFigures([
      { label: t('schedules.figure.minimum'), amountCents: amount.minimumCents },
      { label: t('schedules.figure.maximum'), amountCents: amount.maximumCents },
      ...listAmountFigures(entry, t),
    ]);
  }
  const headline = {
    label: t(`schedules.kind.${amount.kind}`),
    text: describeScheduleAmount(entry, t),
  };
  return [
    ...(amount.kind === 'tiers' ? [] : [headline]),
    ...formatFigures(listAmountFigures(entry, t)),
    ...formatFigures(valueCents === null ? [] : listFeeFigures(entry, valueCents, t)),
  ];
}

function formatFigures(figures: AmountFigure[]): { label: string; text: string }[] {
  return figures.map(({ label, amountCents }) => ({ label, text: formatCents(amountCents) }));
}

/** `texts` lacks the law versions in which the entry or that figure does not exist. */
export type ComparisonRow = { label: string; texts: Partial<Record<LawVersion, string>> };

/** The figures of one schedule number under every law version, with its fees if there is a value. */
export function compareLawVersions(
  schedule: Schedule,
  code: string,
  valueCents: number | null,
  t: TFunction,
): ComparisonRow[] {
  const textsByLabel = new Map<string, ComparisonRow['texts']>();
  for (const lawVersion of LAW_VERSIONS) {
    const entry = findScheduleEntry(schedule, code, lawVersion);
    for (const { label, text } of entry ? listComparedTexts(entry, valueCents, t) : []) {
      textsByLabel.set(label, { ...textsByLabel.get(label), [lawVersion]: text });
    }
  }
  return Array.from(textsByLabel, ([label, texts]) => ({ label, texts }));
}
