import type { Calculator } from '../../context/useCalculator';
import type { CostReport } from '../../utils/fees/invoice/costReport';

export type StepProps = { calculator: Calculator<'civil'>; report: CostReport | null };

export function findStageTotalCents(report: CostReport | null, stageId: string): number | null {
  return report?.stages.find(stage => stage.id === stageId)?.totalCents ?? null;
}
