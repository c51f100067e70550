import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwitchRow } from '../../components/SwitchRow';
import type { Calculator } from '../../context/useCalculator';
import { hasLawyer } from '../../utils/forms/civil/applicability';

/** Also shown beside a default, which presets it. */
export function OpponentLawyerRow({
  calculator,
}: {
  calculator: Calculator<'civil'>;
}): ReactElement {
  const { t } = useTranslation();
  const { form, updateForm } = calculator;
  const isRepresented = hasLawyer(form, 'opponent');
  const isPreset = !isRepresented && form.opponent.hasLawyer === null;

  function setRepresented(isOn: boolean): void {
    // An answer that equals the preset is not stored, so that the preset keeps following the ending.
    const presetAnswer = hasLawyer(
      { ...form, opponent: { ...form.opponent, hasLawyer: null } },
      'opponent',
    );
    updateForm({ opponent: { ...form.opponent, hasLawyer: isOn === presetAnswer ? null : isOn } });
  }

  return (
    <SwitchRow
      label={t('civil.opponentLawyer')}
      description={isPreset ? t('civil.opponentLawyerPreset') : undefined}
      helpId="opponentLawyer"
      isOn={isRepresented}
      onChange={setRepresented}
    />
  );
}
