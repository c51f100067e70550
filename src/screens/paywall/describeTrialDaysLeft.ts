import type { TFunction } from 'i18next';

export function describeTrialDaysLeft(dayCount: number, t: TFunction): string {
  return dayCount === 1 ? t('paywall.trialLastDay') : t('paywall.trialDaysLeft', { dayCount });
}
