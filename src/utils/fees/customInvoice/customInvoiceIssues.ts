import type { LawVersion } from '../../law/lawVersions';
import { convertToThousandths } from '../../money/arithmetic';
import { formatRate } from '../../money/formatting';
import { type FieldIssue, findAmountRangeIssues } from '../fieldIssues';
import type { CustomInvoiceInput, FeeItem } from './customInvoiceInput';
import { type FeePricing, FREE_RATE_BOUNDS, getFeePricing, isRegularFee } from './feePricing';

type ItemField = 'valueCents' | 'rate' | 'amountCents' | 'quantity' | 'description';

/** Each required field must be present, and no field that is neither required nor optional. */
function findFieldIssues(
  item: FeeItem,
  requiredFields: ItemField[],
  optionalFields: ItemField[],
): FieldIssue[] {
  const presence: [ItemField, boolean][] = [
    ['valueCents', item.valueCents !== undefined],
    ['rate', item.rate !== undefined],
    ['amountCents', item.amountCents !== undefined],
    ['quantity', item.quantity > 1],
    ['description', Boolean(item.description)],
  ];
  return presence.flatMap(([field, isPresent]) => {
    if (requiredFields.includes(field)) {
      return isPresent ? [] : [{ path: [field], message: 'required' }];
    }
    return isPresent && !optionalFields.includes(field)
      ? [{ path: [field], message: 'fieldNotForCode' }]
      : [];
  });
}

function findRateIssues(
  { rate }: FeeItem,
  { minimumRate, maximumRate }: typeof FREE_RATE_BOUNDS,
): FieldIssue[] {
  if (rate === undefined || (rate >= minimumRate && rate <= maximumRate)) {
    return [];
  }
  const bounds = [minimumRate, maximumRate].map(bound => formatRate(convertToThousandths(bound)));
  return [{ path: ['rate'], message: 'itemRateOutOfRange', expected: bounds.join(' – ') }];
}

/** Paths are relative to the item. */
function findPricingIssues(item: FeeItem, pricing: FeePricing): FieldIssue[] {
  switch (pricing.kind) {
    case 'unavailable':
      return [{ path: ['code'], message: pricing.reason }];
    case 'rate':
      return [...findFieldIssues(item, ['valueCents'], ['rate']), ...findRateIssues(item, pricing)];
    case 'range':
      return [
        ...findFieldIssues(item, [], ['amountCents', 'quantity']),
        ...findAmountRangeIssues(
          item.amountCents,
          pricing,
          ['amountCents'],
          'itemAmountOutOfRange',
        ),
      ];
    case 'fixed':
      return findFieldIssues(item, [], ['quantity']);
    case 'derived':
      return item.valueCents === undefined && item.rate === undefined
        ? findFieldIssues(item, ['amountCents'], ['description'])
        : [
            ...findFieldIssues(item, ['valueCents', 'rate'], []),
            ...findRateIssues(item, FREE_RATE_BOUNDS),
          ];
    case 'actual':
      return findFieldIssues(item, ['amountCents'], ['description']);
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
