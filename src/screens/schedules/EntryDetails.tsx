import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LinkRow } from '../../components/LinkRow';
import { Notice } from '../../components/Notice';
import { NumberField } from '../../components/NumberField';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import type { LawVersion } from '../../utils/law/lawVersions';
import type { Schedule } from '../../utils/law/scheduleAmount';
import { listEntryRates } from '../../utils/schedules/entryFees';
import { compareLawVersions } from '../../utils/schedules/entryFigures';
import { findScheduleEntry, listScheduleEntries } from '../../utils/schedules/scheduleEntries';
import { getOutlinePath } from '../../utils/schedules/scheduleOutline';
import { findHelpId, type ScheduleText } from '../../utils/schedules/scheduleText';
import { parseValueText } from '../../utils/schedules/valueForm';
import { EntryAmountCard } from './EntryAmountCard';
import { GermanOnlyNotice } from './GermanOnlyNotice';
import { OutlinePathCard } from './OutlinePathCard';
import { ScheduleEntryRow } from './ScheduleEntryRow';
import { VersionComparison } from './VersionComparison';

type Props = { schedule: Schedule; text: ScheduleText; lawVersion: LawVersion };

export function EntryDetails({ schedule, text, lawVersion }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [valueText, setValueText] = useState('');
  const { valueCents, error } = parseValueText(valueText);
  const entry = findScheduleEntry(schedule, text.code, lawVersion);
  const hasValueField = entry !== undefined && listEntryRates(entry).length > 0;
  const pricedValueCents = hasValueField ? valueCents : null;
  const relatedEntries = listScheduleEntries(schedule, text.relatedCodes ?? [], lawVersion);
  const helpId = findHelpId(text);

  function openEntry(code: string): void {
    navigation.dispatch(StackActions.push('ScheduleEntry', { schedule, code, lawVersion }));
  }

  return (
    <>
      <Text role="heading" variant="subheading" accessibilityLanguage="de">
        {text.title}
      </Text>
      <Text accessibilityLanguage="de">{text.summary}</Text>
      <GermanOnlyNotice />
      {entry ? (
        <EntryAmountCard entry={entry} valueCents={pricedValueCents} />
      ) : (
        <Notice tone="warning" message={t('schedules.entry.notInVersion')} />
      )}
      {hasValueField && (
        <Card>
          <NumberField
            label={t(schedule === 'VV' ? 'common.subjectValue' : 'common.disputeValue')}
            helpId="disputeValue"
            text={valueText}
            onChangeText={setValueText}
            placeholder={t('common.valuePlaceholder')}
            error={error}
            hint={t(
              schedule === 'VV' ? 'schedules.entry.valueHint' : 'schedules.entry.courtValueHint',
            )}
          />
        </Card>
      )}
      <SectionTitle title={t('schedules.entry.comparison')} />
      <VersionComparison
        rows={compareLawVersions(schedule, text.code, pricedValueCents, t)}
        lawVersion={lawVersion}
      />
      {helpId && (
        <Card>
          <LinkRow
            icon="help-circle-outline"
            label={t('schedules.entry.help')}
            onPress={() => navigation.navigate('Help', { helpId })}
          />
        </Card>
      )}
      {relatedEntries.length > 0 && (
        <>
          <SectionTitle title={t('schedules.entry.related')} />
          <Card>
            {relatedEntries.map(related => (
              <ScheduleEntryRow
                key={related.code}
                entry={related}
                query=""
                onPress={() => openEntry(related.code)}
              />
            ))}
          </Card>
        </>
      )}
      <SectionTitle title={t('schedules.entry.position')} />
      <OutlinePathCard path={getOutlinePath(schedule, text.outlineId)} />
    </>
  );
}
