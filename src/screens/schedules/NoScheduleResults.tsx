import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { LawVersion } from '../../utils/law/lawVersions';
import type { Schedule } from '../../utils/law/scheduleAmount';
import {
  findSearchAlternatives,
  type SearchAlternative,
} from '../../utils/schedules/scheduleSearch';
import { getLawVersionLabel } from '../../utils/sharing/lawLabels';

type Props = {
  schedule: Schedule;
  lawVersion: LawVersion;
  query: string;
  onSelectAlternative: (alternative: SearchAlternative) => void;
};

/** Points to the hits in the other schedule or another law version, or else says how to search. */
export function NoScheduleResults({
  schedule,
  lawVersion,
  query,
  onSelectAlternative,
}: Props): ReactElement {
  const { t } = useTranslation();
  const alternatives = findSearchAlternatives(lawVersion, query);

  function describeAlternative(alternative: SearchAlternative): string {
    const key = alternative.lawVersion === lawVersion ? 'inSchedule' : 'inVersion';
    return t(`schedules.noResult.${key}`, {
      hits: t('schedules.hitCount', { count: alternative.hitCount }),
      schedule: t(`schedules.name.${alternative.schedule}`),
      version: getLawVersionLabel(alternative.lawVersion, t),
    });
  }

  return (
    <EmptyState
      icon="text-search"
      title={t('schedules.noResult.title', { schedule: t(`schedules.name.${schedule}`) })}
      message={t(
        alternatives.length > 0 ? 'schedules.noResult.elsewhere' : 'schedules.noResult.message',
      )}
    >
      {alternatives.map(alternative => (
        <Button
          key={alternative.schedule}
          label={describeAlternative(alternative)}
          onPress={() => onSelectAlternative(alternative)}
        />
      ))}
    </EmptyState>
  );
}
