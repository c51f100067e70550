import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/LinkRow';
import { sumLineCents } from '../../utils/fees/invoice/costLine';
import { createTravelLines } from '../../utils/fees/invoice/expenseLines';
import {
  INITIAL_TRAVEL_FORM,
  parseTravelForm,
  type TravelForm,
} from '../../utils/forms/travelForm';
import type { LawVersion } from '../../utils/law/lawVersions';
import { formatCents } from '../../utils/money/formatting';
import { useProGate } from '../paywall/useProGate';
import { TravelSheet } from './TravelSheet';

type Props = {
  travel: TravelForm | null;
  lawVersion: LawVersion;
  onChange: (travel: TravelForm | null) => void;
};

/** Shows the net travel costs of a stage and opens their editor. */
export function TravelRow({ travel, lawVersion, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const [isOpen, setIsOpen] = useState(false);
  const { calculation: input, errors } = parseTravelForm(travel ?? INITIAL_TRAVEL_FORM);
  const subtotalCents = input && sumLineCents(createTravelLines(input, lawVersion));
  const subtotalText = subtotalCents === null ? t('travel.incomplete') : formatCents(subtotalCents);
  return (
    <>
      <LinkRow
        label={t('travel.title')}
        value={travel ? subtotalText : t('travel.none')}
        helpId="travel"
        isLocked={gate.isLocked}
        // Existing costs open without PRO, so that they can be removed.
        onPress={() => gate.requirePro(travel ? undefined : 'travel', () => setIsOpen(true))}
      />
      {isOpen && (
        <TravelSheet
          travel={travel ?? INITIAL_TRAVEL_FORM}
          errors={errors}
          subtotalCents={subtotalCents}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
