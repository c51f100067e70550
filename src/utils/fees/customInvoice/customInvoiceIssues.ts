import type { LawVersion } from '../../law/lawVersions';
import { convertToThousandths } from '../../money/arithmetic';
import { formatRate } from '../../money/formatting';
import { type FieldIssue, findAmountRangeIssues } from '../fieldIssues';
import { MAXIMUM_FEE_RATE, MINIMUM_FEE_RATE } from '../inputSchemas';
import type { CustomInvoiceInput, FeeItem } from './customInvoiceInput';
import { type FeePricing, getFeePricing, isRegularFee } from './feePricing';

type ItemField = 'valueCents' | 'rate' | 'amountCents';
type RatePricing = Omit<Extract<FeePricing, { kind: 'rate' }>, 'kind'>;

const DERIVED_RATE_PRICING: RatePricing = {
  defaultRate: null,
  minimumRate: MINIMUM_FEE_RATE,
  maximumRate: MAXIMUM_FEE_RATE,
};

function requireField(item: FeeItem, field: ItemField): FieldIssue[] {
  return item[field] === undefined ? [{ path: [field], message: 'required' }] : [];
}

function rejectFields(item: FeeItem, fields: ItemField[]): FieldIssue[] {
  return fields
    .filter(field => item[field] !== undefined)
    .map(field => ({ path: [field], message: 'fieldNotForCode' }));
}

function findRateItemIssues(item: FeeItem, pricing: RatePricing): FieldIssue[] {
  const { defaultRate, minimumRate, maximumRate } = pricing;
  const issues = [
    ...requireField(item, 'valueCents'),
    ...(defaultRate === null ? requireField(item, 'rate') : []),
    ...rejectFields(item, ['amountCents']),
  ];
  if (item.rate !== undefined && (item.rate < minimumRate || item.rate > maximumRate)) {
    const bounds = [minimumRate, maximumRate].map(rate => formatRate(convertToThousandths(rate)));
    issues.push({ path: ['rate'], message: 'itemRateOutOfRange', expected: bounds.join(' – ') });
  }
  if (item.quantity > 1) {
    issues.push({ path: ['quantity'], message: 'fieldNotForCode' });
  }
  return issues;
}

function findEnteredItemIssues(item: FeeItem): FieldIssue[] {
  return [...requireField(item, 'amountCents'), ...rejectFields(item, ['valueCents', 'rate'])];
}

/** Paths are relative to the item. */
function findPricingIssues(item: FeeItem, pricing: FeePricing): FieldIssue[] {
  switch (pricing.kind) {
    case 'unavailable':
      return [{ path: ['code'], message: pricing.reason }];
    case 'rate':
      return findRateItemIssues(item, pricing);
    case 'range':
      return [
        ...rejectFields(item, ['valueCents', 'rate']),
        ...findAmountRangeIssues(
          item.amountCents,
          pricing,
          ['amountCents'],
          'itemAmountOutOfRange',
        ),
      ];
    case 'fixed':
      return rejectFields(item, ['valueCents', 'rate', 'amountCents']);
    case 'derived':
      return item.valueCents === undefined && item.rate === undefined
        ? findEnteredItemIssues(item)
        : findRateItemIssues(item, DERIVED_RATE_PRICING);
    case 'actual':
      return findEnteredItemIssues(item);
  }
}

function findItemIssues(input: CustomInvoiceInput, lawVersion: LawVersion): FieldIssue[] {
  return input.items.flatMap((item, index) => {
    const pricing = getFeePricing(item.code, lawVersion, input.payer);
    const issues = findPricingIssues(item, pricing);
    if (item.hasClientIncrease && !isRegularFee(item.code, pricing)) {
      issues.push({ path: ['hasClientIncrease'], message: 'fieldNotForCode' });
    }
    return issues.map(issue => ({ ...issue, path: ['input', 'items', index, ...issue.path] }));
  });
}

function findCreditIssues(input: CustomInvoiceInput, lawVersion: LawVersion): FieldIssue[] {
  return input.credits.flatMap(({ itemIndex }, index) => {
    const item = input.items[itemIndex];
    return item && isRegularFee(item.code, getFeePricing(item.code, lawVersion, input.payer))
      ? []
      : [{ path: ['input', 'credits', index, 'itemIndex'], message: 'creditNeedsFee' }];
  });
}

function findCapIssues({ caps, items }: CustomInvoiceInput): FieldIssue[] {
  const cappedIndexes = new Set<number>();
  return caps.flatMap(({ itemIndexes }, index) => {
    const path = ['input', 'caps', index, 'itemIndexes'];
    if (itemIndexes.some(itemIndex => items[itemIndex]?.valueCents === undefined)) {
      return [{ path, message: 'capNeedsValueFees' }];
    }
    const expectedSize = cappedIndexes.size + itemIndexes.length;
    itemIndexes.forEach(itemIndex => cappedIndexes.add(itemIndex));
    return cappedIndexes.size < expectedSize ? [{ path, message: 'itemCappedTwice' }] : [];
  });
}

export function findCustomInvoiceIssues(
  input: CustomInvoiceInput,
  lawVersion: LawVersion,
): FieldIssue[] {
  return [
    ...findItemIssues(input, lawVersion),
    ...findCreditIssues(input, lawVersion),
    ...findCapIssues(input),
  ];
}
