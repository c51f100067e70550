import type { CostReport } from '../../utils/fees/invoice/costReport';

export function findStageTotalCents(report: CostReport | null, stageId: string): number | null {
  return report?.stages.find(stage => stage.id === stageId)?.totalCents ?? null;
}
