import type { TFunction } from 'i18next';
import type { CostLine, LineBasis, RatedValue } from '../fees/invoice/costLine';
import type { Schedule } from '../law/scheduleAmount';
import { formatCents, formatNumber, formatPercent, formatRate } from '../money/formatting';
import { findVvTitle } from '../schedules/vvTexts';

/** A cost line in words. `reference` is empty for a line without a number. */
type LineDescription = { reference: string; label: string; detail: string | null };

export type BasisOf<Kind extends LineBasis['kind']> = Extract<LineBasis, { kind: Kind }>;

export function joinParts(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** `VV 3100`. */
export function formatReference(schedule: Schedule, code: string): string {
  return `${schedule}\u00A0${code}`;
}

/** `1,3 aus 12.500,00 €`. */
export function describeRatedValue(rated: RatedValue, t: TFunction): string {
  return t('report.detail.rated', {
    rate: formatRate(rated.rateThousandths),
    value: formatCents(rated.baseValueCents),
  });
}

export function describeQuantity(
  { unit, quantity, unitCents }: BasisOf<'quantity'>,
  t: TFunction,
): string {
  const quantityText = t(`report.unit.${unit}`, {
    count: quantity,
    quantity: formatNumber(quantity),
  });
  return `${quantityText} × ${formatCents(unitCents)}`;
}

export function describeSameAs(basis: BasisOf<'sameAs'>, t: TFunction): string {
  return t(basis.isMidpoint ? 'report.detail.sameAsMidpoint' : 'report.detail.sameAs', {
    code: basis.sourceCode,
  });
}

function describeRange(basis: BasisOf<'range'>, t: TFunction): string {
  return joinParts([
    basis.quantity > 1 && `${formatNumber(basis.quantity)} × ${formatCents(basis.unitCents)}`,
    basis.unitCents === basis.midpointCents && t('report.midpoint'),
    t('report.detail.range', {
      minimum: formatCents(basis.minimumCents),
      maximum: formatCents(basis.maximumCents),
    }),
  ]);
}

function describeBasis({ basis, amountCents }: CostLine, t: TFunction): string | null {
  switch (basis.kind) {
    case 'rate':
      return joinParts([
        describeRatedValue(basis.rated, t),
        basis.increaseThousandths > 0 &&
          t('report.detail.increase', { rate: formatRate(basis.increaseThousandths) }),
        basis.bound && t(`report.bound.${basis.bound}`),
      ]);
    case 'credit':
      return joinParts([basis.rated && describeRatedValue(basis.rated, t), basis.provision]);
    case 'cap':
      return joinParts([
        t('report.detail.atMost', { limit: describeRatedValue(basis.rated, t) }),
        basis.provision,
      ]);
    case 'rerun':
      return amountCents === 0
        ? t('report.detail.noSecondFee')
        : t('report.detail.rerunDifference', {
            fee: describeRatedValue(basis.rated, t),
            charged: formatCents(basis.chargedFeeCents),
          });
    case 'lapsed':
      return t('report.detail.lapsed', { provision: basis.provision });
    case 'range':
      return describeRange(basis, t);
    case 'quantity':
      return basis.unit === 'fee' && basis.quantity === 1
        ? t('report.fixedAmount')
        : describeQuantity(basis, t);
    case 'sameAs':
      return describeSameAs(basis, t);
    case 'percentage':
      return amountCents === basis.maximumCents
        ? t('report.detail.cappedPercentage', {
            percent: formatPercent(basis.basisPoints / 100),
            limit: formatCents(amountCents),
          })
        : t('report.detail.rated', {
            rate: formatPercent(basis.basisPoints / 100),
            value: formatCents(basis.baseCents),
          });
    case 'entered':
      return basis.description === '' ? null : basis.description;
  }
}

function getReference({ schedule, code, basis }: CostLine): string {
  if (schedule !== null && code !== '') {
    return formatReference(schedule, code);
  }
  // A cap is known by its section, such as "§ 15".
  return basis.kind === 'cap' ? basis.provision.split(' ')[0] ?? '' : '';
}

export function describeLine(line: CostLine, t: TFunction): LineDescription {
  const title = line.type === 'scheduleFee' ? findVvTitle(line.code) : undefined;
  return {
    reference: getReference(line),
    label: title ?? t(`report.line.${line.type}`),
    detail: describeBasis(line, t),
  };
}
