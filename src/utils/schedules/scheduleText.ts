import type { HelpId } from '../help/helpIds';
import { HELP_IDS } from '../help/helpTopics';

/** What a schedule entry says, in German. One text serves every law version. */
export type ScheduleText = {
  code: string;
  /** The innermost outline node that contains the entry. */
  outlineId: string;
  title: string;
  summary: string;
  /** Qualifies the amount, or describes it if it is `derived`. */
  amountNote?: string;
  /** A label for each key of a `tiers` amount. */
  tierLabels?: Record<string, string | undefined>;
  /** Synonyms, abbreviations and English terms for the search. */
  keywords?: string[];
  /** Codes of the same schedule. */
  relatedCodes?: string[];
  helpId?: string;
};

/** Narrows `helpId`, which TypeScript widens to string in JSON. */
export function findHelpId(text: ScheduleText): HelpId | undefined {
  return HELP_IDS.find(helpId => helpId === text.helpId);
}
