import type { Calculator } from '../../context/useCalculator';
import type { CostReport } from '../../utils/fees/invoice/costReport';

export type StepProps = { calculator: Calculator<'civil'>; report: CostReport | null };
