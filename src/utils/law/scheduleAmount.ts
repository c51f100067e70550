/** `VV` is the RVG fee schedule (Vergütungsverzeichnis), `KV` the GKG cost schedule (Kostenverzeichnis). */
export type Schedule = 'VV' | 'KV';

/** What one schedule entry is worth under one law version. Rates are thousandths: 1300 is 1.3. */
export type ScheduleAmount =
  /** Wertgebühr: a multiple of the 1.0 fee, with the entry's own bounds if it has any. */
  | { kind: 'rate'; rateThousandths: number; minimumCents?: number; maximumCents?: number }
  /** Satzrahmengebühr. `thresholdRateThousandths` may be exceeded only for extensive or difficult work. */
  | {
      kind: 'rateRange';
      minimumRateThousandths: number;
      maximumRateThousandths: number;
      thresholdRateThousandths?: number;
    }
  /** Festgebühr, or an amount per unit. */
  | { kind: 'fixed'; amountCents: number }
  /** Betragsrahmengebühr, with the fixed amount of appointed counsel where the schedule has that column. */
  | {
      kind: 'range';
      minimumCents: number;
      maximumCents: number;
      thresholdCents?: number;
      appointedCents?: number;
    }
  /** An amount that only appointed counsel earns. */
  | { kind: 'appointedOnly'; appointedCents: number }
  /** A share of other fees. */
  | { kind: 'percentage'; percent: number; maximumCents?: number }
  /** Several amounts under one number; the entry's text has a label for each key. */
  | { kind: 'tiers'; tiersCents: Record<string, number> }
  /** An expense billed in full (in voller Höhe). */
  | { kind: 'actual' }
  /** An amount that follows from another fee or law; the entry's text has an `amountNote`. */
  | { kind: 'derived'; minimumCents?: number; maximumCents?: number };
