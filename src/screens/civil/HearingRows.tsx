import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { StepperRow } from '../../components/StepperRow';
import { SwitchRow } from '../../components/SwitchRow';
import { MAXIMUM_FREE_HEARING_COUNT } from '../../utils/billing/proFeatures';
import { MAXIMUM_REPETITION_COUNT } from '../../utils/fees/inputSchemas';
import { hasExtensiveEvidence } from '../../utils/forms/civil/applicability';
import { findFieldValue } from '../../utils/forms/fieldText';
import { TravelRow } from '../calculator/TravelRow';
import { useProGate } from '../paywall/useProGate';
import type { InstanceProps } from './instanceProps';
import { ProSwitchRow } from './ProSwitchRow';

/** The hearings of an instance, and who attends them. */
export function HearingRows({
  calculator,
  instance,
  questions,
  errors,
  onChange,
}: InstanceProps): ReactElement {
  const { t } = useTranslation();
  const gate = useProGate();
  const hearingCount = findFieldValue('count', instance.hearingCount) ?? 0;

  function changeHearingCount(text: string): void {
    const nextCount = findFieldValue('count', text) ?? 0;
    const isProRequired = nextCount > Math.max(hearingCount, MAXIMUM_FREE_HEARING_COUNT);
    gate.requirePro(isProRequired ? 'extensiveEvidence' : undefined, () =>
      onChange({ hearingCount: text }),
    );
  }

  return (
    <RowGroup>
      {questions.hearingCount && (
        <StepperRow
          kind="count"
          minimum={0}
          maximum={MAXIMUM_REPETITION_COUNT}
          label={t('civil.instance.hearingCount')}
          helpId="hearingFee"
          text={instance.hearingCount}
          onChangeText={changeHearingCount}
          error={errors.hearingCount}
          hint={
            gate.isLocked && hearingCount >= MAXIMUM_FREE_HEARING_COUNT
              ? t('civil.instance.proHearingCount')
              : undefined
          }
        />
      )}
      {questions.contestedHearing && (
        <SwitchRow
          label={t('civil.instance.contestedHearing')}
          description={t('civil.instance.contestedHearingDescription')}
          helpId="labourCourt"
          isOn={instance.isHearingContested}
          onChange={isHearingContested => onChange({ isHearingContested })}
        />
      )}
      {questions.settlementConference && (
        <SwitchRow
          label={t('civil.instance.conference')}
          description={t('civil.instance.conferenceDescription')}
          helpId="settlementConference"
          isOn={instance.hasSettlementConference}
          onChange={hasSettlementConference => onChange({ hasSettlementConference })}
        />
      )}
      {questions.extensiveEvidence && (
        <ProSwitchRow
          feature="extensiveEvidence"
          label={t('civil.instance.extensiveEvidence')}
          description={t('civil.instance.extensiveEvidenceDescription')}
          helpId="extensiveEvidence"
          isOn={hasExtensiveEvidence(instance)}
          onChange={isOn => onChange({ hasExtensiveEvidence: isOn })}
        />
      )}
      {questions.substitute && (
        <ProSwitchRow
          feature="substitute"
          label={t('pro.feature.substitute')}
          helpId="substituteLawyer"
          isOn={instance.hasSubstitute}
          onChange={hasSubstitute => onChange({ hasSubstitute })}
        />
      )}
      {questions.travel && (
        <TravelRow
          travel={instance.travel}
          lawVersion={instance.lawVersions.own ?? calculator.options.lawVersion}
          onChange={travel => onChange({ travel })}
        />
      )}
    </RowGroup>
  );
}
