import { getLawVersionInForce, type LawVersion } from '../utils/law/lawVersions';
import { useServices, useSettings } from './storeHooks';

/** The version that a new calculation starts with. */
export function useDefaultLawVersion(): LawVersion {
  'use no memo'; // The clock changes without a render.
  const { clock } = useServices();
  return useSettings().defaultLawVersion ?? getLawVersionInForce(clock.getNow());
}
