import type { TFunction } from 'i18next';
import type { ProFeature } from '../../utils/billing/proFeatures';

export function describeFeatures(features: ProFeature[], t: TFunction): string {
  return features.map(feature => t(`pro.feature.${feature}`)).join(', ');
}
