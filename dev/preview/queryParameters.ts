import * as v from 'valibot';
import { FAKE_BEHAVIORS } from '../billing.fake';
import type { LaunchOptions } from '../devServices';

const parametersSchema = v.object({
  account: v.optional(v.picklist(['free', 'trial', 'trialExpired', 'pro'])),
  behavior: v.optional(v.picklist(FAKE_BEHAVIORS)),
  offline: v.optional(v.string()),
  samples: v.optional(
    v.union([v.literal('default'), v.pipe(v.string(), v.digits(), v.transform(Number))]),
  ),
  panel: v.optional(v.literal('hidden')),
});

/** Throws a ValiError that names the expected and the received value of an invalid parameter. */
export function parseQueryParameters(query: string): {
  initialOptions: LaunchOptions;
  isPanelHidden: boolean;
} {
  const { offline, panel, ...options } = v.parse(
    parametersSchema,
    Object.fromEntries(new URLSearchParams(query)),
  );
  return {
    initialOptions: { ...options, isOffline: offline !== undefined },
    isPanelHidden: panel === 'hidden',
  };
}
