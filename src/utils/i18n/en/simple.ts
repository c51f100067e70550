import type { simple as german } from '../de/simple';

export const simple: typeof german = {
  title: 'Fee',
  caption: '{{rate}} fee under § 13 RVG',
  captionWithoutRate: 'Fee under § 13 RVG',
  fullFee: '1,0 fee',
  legalAidFee: 'Aid (§ 49)',
  difference: 'Difference',
  gross: 'Gross',
  courtFeeShort: '1,0 court',
  feeRate: 'Fee rate',
  commonRates: 'Common fee rates',
  legalAid: 'Legal aid',
  allowance: 'Expense allowance, VV 7002',
  vat: '{{percent}} VAT, VV 7008',
  grossRegular: 'Gross under § 13 RVG',
  grossLegalAid: 'Gross under § 49 RVG',
  courtFee: '1,0 court fee, § 34 GKG',
  netFee: 'Fee, net',
  customInvoiceDescription: 'Combine any VV numbers',
};
