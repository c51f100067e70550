import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useHasPro, useServices, useShowMessage } from '../../context/storeHooks';
import { findScheduleText } from '../../utils/schedules/scheduleEntries';
import { formatReference } from '../../utils/sharing/lineDescription';
import { LawVersionButton } from '../calculator/LawVersionButton';
import type { ScreenProps } from '../navigation/routes';
import { LockedScreen } from '../paywall/LockedScreen';
import { EntryDetails } from './EntryDetails';

export function ScheduleEntryScreen({
  route,
  navigation,
}: ScreenProps<'ScheduleEntry'>): ReactElement {
  const { t } = useTranslation();
  const hasPro = useHasPro();
  const { clipboard } = useServices();
  const showMessage = useShowMessage();
  const { schedule, code, lawVersion } = route.params;
  const title = formatReference(schedule, code);
  const text = findScheduleText(schedule, code);

  /** Copies the form in which invoices and pleadings cite an entry, in either language. */
  function copyCitation(): void {
    clipboard.copyText(`Nr.\u00A0${code} ${t(`schedules.name.${schedule}`)}`);
    showMessage(t('common.copied'));
  }

  if (!hasPro) {
    return <LockedScreen title={title} feature="schedules" />;
  }
  if (!text) {
    return (
      <Screen title={title}>
        <EmptyState
          icon="text-search"
          title={t('schedules.entry.unknownTitle')}
          message={t('schedules.entry.unknownMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      actions={
        <>
          <LawVersionButton
            lawVersion={lawVersion}
            onSelect={version => navigation.setParams({ lawVersion: version })}
          />
          <IconButton
            icon="content-copy"
            label={t('schedules.entry.copy')}
            onPress={copyCitation}
          />
        </>
      }
    >
      <EntryDetails schedule={schedule} text={text} lawVersion={lawVersion} />
    </Screen>
  );
}
