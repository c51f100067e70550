import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResultCard } from '../../components/ResultCard';
import { type ResultFigure, ResultFigures } from '../../components/ResultFigures';
import type { SimpleFee } from '../../utils/fees/simple/calculateSimpleFee';
import { formatFeeRate, formatCents } from '../../utils/money/formatting';

type Props = {
  fee: SimpleFee | null;
  feeRate: number | null;
  hasLegalAid: boolean;
  hasFigures: boolean;
};

export function SimpleResultCard({ fee, feeRate, hasLegalAid, hasFigures }: Props): ReactElement {
  const { t } = useTranslation();
  const fullFee = { label: t('simple.fullFee'), amountCents: fee?.bracket.feeCents ?? null };
  const figures: ResultFigure[] = hasLegalAid
    ? [
        fullFee,
        { label: t('simple.legalAidFee'), amountCents: fee?.legalAid?.feeCents ?? null },
        { label: t('simple.difference'), amountCents: fee?.legalAid?.differenceCents ?? null },
      ]
    : [
        fullFee,
        { label: t('simple.gross'), amountCents: fee?.invoice.totalCents ?? null },
        { label: t('simple.courtFeeShort'), amountCents: fee?.fullCourtFeeCents ?? null },
      ];
  return (
    <ResultCard
      caption={
        feeRate === null
          ? t('simple.captionWithoutRate')
          : t('simple.caption', { rate: formatFeeRate(feeRate) })
      }
      headline={formatCents(fee?.feeCents ?? null)}
    >
      {hasFigures && <ResultFigures figures={figures} />}
    </ResultCard>
  );
}
