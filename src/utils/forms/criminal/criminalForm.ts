export type CriminalForm = { disputeValue: string };
