import type { customInvoiceErrors as german } from '../de/customInvoiceErrors';

export const customInvoiceErrors: typeof german = {
  invoiceItemRequired: 'Please add at least one fee.',
  tooManyInvoiceItems: 'An invoice can have at most 100 fees.',
  tooManyInvoiceEntries: 'At most 30 entries of this kind are possible.',
  descriptionTooLong: 'The description can be at most 120 characters long.',
  codeNotFourDigits: 'Please enter the four-digit number, such as 2300.',
  codeNotInLawVersion: 'This number does not exist in the selected fee law.',
  codeNotPickable: 'This number follows from the other details of the invoice.',
  codeNeedsTreasury:
    'Only appointed counsel earns this fee. Please choose the treasury as the payer.',
  fieldNotForCode: 'This detail is not possible for this number.',
  itemRateOutOfRange: 'The fee rate must be within this range: {{expected}}.',
  itemAmountOutOfRange: 'The amount must be within the fee range: {{expected}}.',
  itemAmountAboveMaximum: 'The amount can be at most 1.000.000 €.',
  quantityOutOfRange: 'The quantity must be between 1 and 999.',
  creditRateOutOfRange: 'The credited rate must be above 0 and at most 5,0.',
  creditNeedsFee: 'Please choose the fee that the credit reduces.',
  capNeedsTwoItems: 'Please choose at least two fees.',
  capNeedsValueFees: 'The cap of § 15 Abs. 3 RVG applies only to value-based fees.',
  itemCappedTwice: 'Each fee can belong to only one cap.',
  monthCountOutOfRange: 'From 1 to 999 months are possible.',
  claimCountOutOfRange: 'From 1 to 30 claims are possible.',
};
