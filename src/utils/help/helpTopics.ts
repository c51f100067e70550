import type { ProFeature } from '../billing/proFeatures';
import { HELP_IDS_BY_TOPIC, type HelpId, type HelpTopic } from './helpIds';

type HelpIdOf<Topic extends HelpTopic> = (typeof HELP_IDS_BY_TOPIC)[Topic][number];

/** In the order of the help library. */
export const HELP_TOPICS = Object.keys(HELP_IDS_BY_TOPIC) as HelpTopic[];

export const HELP_IDS: HelpId[] = Object.values(HELP_IDS_BY_TOPIC).flat();

const PRO_FEATURE_BY_TOPIC: Partial<Record<HelpTopic, ProFeature>> = {
  settlementCheck: 'settlementCheck',
  defence: 'criminal',
};

/** For the topics whose articles explain different features. */
const PRO_FEATURE_BY_HELP_ID: Partial<Record<HelpId, ProFeature>> = {
  extraSettlementValue: 'extraSettlementValue',
  feeCap: 'extraSettlementValue',
  legalAid: 'legalAid',
  inputTaxDeduction: 'inputTaxDeduction',
  substituteLawyer: 'substitute',
  extensiveEvidence: 'extensiveEvidence',
  remittal: 'remittal',
  travel: 'travel',
  paymentOrder: 'paymentOrder',
  labourCourt: 'labourCourt',
  onlineProcedure: 'onlineProcedure',
  customInvoice: 'customInvoice',
  feeCredit: 'customInvoice',
  adviceAid: 'customInvoice',
  disbursements: 'customInvoice',
  advancesReceived: 'customInvoice',
  schedules: 'schedules',
} satisfies Record<HelpIdOf<'civilOptions' | 'procedures'>, ProFeature>;

export function getHelpTopic(helpId: HelpId): HelpTopic {
  const topic = HELP_TOPICS.find(candidate =>
    HELP_IDS_BY_TOPIC[candidate].some(topicHelpId => topicHelpId === helpId),
  );
  if (topic === undefined) {
    throw new Error(`helpId "${helpId}" belongs to no topic`);
  }
  return topic;
}

/** The PRO feature that an article explains and is unlocked with; undefined for a free article. */
export function findHelpProFeature(helpId: HelpId): ProFeature | undefined {
  return PRO_FEATURE_BY_HELP_ID[helpId] ?? PRO_FEATURE_BY_TOPIC[getHelpTopic(helpId)];
}
