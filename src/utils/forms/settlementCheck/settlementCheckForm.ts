export type SettlementCheckForm = { disputeValue: string };
