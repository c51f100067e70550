import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ResultCard } from '../../components/ResultCard';
import { type ResultFigure, ResultFigures } from '../../components/ResultFigures';
import { Text } from '../../components/Text';
import { getFullFeeCents } from '../../utils/law/feeTables';
import { formatCents } from '../../utils/money/formatting';
import { describeScheduleAmount } from '../../utils/schedules/describeScheduleAmount';
import { createEntryLine, getRegularTable } from '../../utils/schedules/entryFees';
import { listAmountFigures, listFeeFigures } from '../../utils/schedules/entryFigures';
import type { ScheduleEntry } from '../../utils/schedules/scheduleEntries';
import { describeLine, joinParts } from '../../utils/sharing/lineDescription';
import { TierList } from './TierList';

type CardContent = { caption: string; headline: string; figures: ResultFigure[] };

function createCardContent(
  entry: ScheduleEntry,
  valueCents: number | null,
  t: TFunction,
): CardContent {
  const { amount } = entry;
  const figures = [...listFeeFigures(entry, valueCents, t), ...listAmountFigures(entry, t)];
  if (amount.kind !== 'rate' || valueCents === null) {
    return {
      caption: t(`schedules.kind.${amount.kind}`),
      headline: describeScheduleAmount(entry, t),
      figures,
    };
  }
  const line = createEntryLine(entry, amount.rateThousandths, valueCents);
  const fullFee = {
    label: t('schedules.figure.fullFee'),
    amountCents: getFullFeeCents(getRegularTable(entry), entry.lawVersion, valueCents),
  };
  return {
    caption: joinParts([describeLine(line, t).detail, t(`report.table.${getRegularTable(entry)}`)]),
    headline: formatCents(line.amountCents),
    // The first figure has become the headline; replacing it keeps the card's height while typing.
    figures: [fullFee, ...figures.slice(1)],
  };
}

type Props = { entry: ScheduleEntry; valueCents: number | null };

/** What an entry is worth: its rate or amount, and with a value the resulting fees. */
export function EntryAmountCard({ entry, valueCents }: Props): ReactElement {
  const { t } = useTranslation();
  const { caption, headline, figures } = createCardContent(entry, valueCents, t);
  return (
    <ResultCard caption={caption} headline={headline}>
      {entry.amountNote !== undefined && (
        <Text variant="caption" color="onResultMuted" accessibilityLanguage="de">
          {entry.amountNote}
        </Text>
      )}
      {entry.amount.kind === 'tiers' ? (
        <TierList tiers={figures} />
      ) : (
        figures.length > 0 && <ResultFigures figures={figures} />
      )}
    </ResultCard>
  );
}
