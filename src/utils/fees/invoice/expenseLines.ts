import { getLimit } from '../../law/lawData';
import type { LawVersion } from '../../law/lawVersions';
import { getScheduleAmount, getTierCents } from '../../law/schedules';
import { multiplyCents } from '../../money/arithmetic';
import { type CostLine, createLine, type LineBasis, type LineType } from './costLine';
import type { TravelInput } from './travelInput';

type QuantityUnit = Extract<LineBasis, { kind: 'quantity' }>['unit'];

/** `quantity` may have two decimals, as a distance does. */
export function createQuantityLine(
  type: LineType,
  code: string,
  unit: QuantityUnit,
  quantity: number,
  unitCents: number,
): CostLine {
  const amountCents = multiplyCents(unitCents, Math.round(quantity * 100), 100);
  return createLine(type, 'VV', code, amountCents, { kind: 'quantity', unit, quantity, unitCents });
}

/** Tage- und Abwesenheitsgeld (VV 7005): exactly 4 and 8 hours fall in the lower band. */
function getAbsenceTier(absenceHours: number): string {
  if (absenceHours <= 4) {
    return 'upTo4Hours';
  }
  return absenceHours <= 8 ? 'upTo8Hours' : 'over8Hours';
}

/** Reisekosten (VV 7003 to 7006). Omits the surcharge for travel abroad. */
export function createTravelLines(travel: TravelInput, lawVersion: LawVersion): CostLine[] {
  const { tripCount } = travel;
  const mileageCents = getScheduleAmount('VV', '7003', lawVersion, 'fixed').amountCents;
  const absenceCents = getTierCents('7005', getAbsenceTier(travel.absenceHours), lawVersion);
  return [
    travel.mode === 'car'
      ? createQuantityLine('mileage', '7003', 'km', travel.distanceKm * tripCount, mileageCents)
      : createQuantityLine('fare', '7004', 'trip', tripCount, travel.fareCents),
    createQuantityLine('absenceAllowance', '7005', 'trip', tripCount, absenceCents),
    createQuantityLine('overnightCosts', '7006', 'trip', tripCount, travel.overnightCents),
    createQuantityLine('incidentalCosts', '7006', 'trip', tripCount, travel.incidentalCents),
  ].filter(line => line.amountCents > 0);
}

/** Dokumentenpauschale (VV 7000 Nr. 1). Colour pages are counted separately. */
export function createCopyLines(
  pageCount: number,
  colorPageCount: number,
  lawVersion: LawVersion,
): CostLine[] {
  const firstTierPageCount = getLimit('firstCopyTierPageCount', lawVersion);
  const createTierLine = (type: LineType, tier: string, quantity: number): CostLine =>
    createQuantityLine(
      type,
      '7000',
      'page',
      Math.max(quantity, 0),
      getTierCents('7000', tier, lawVersion),
    );
  return [
    createTierLine('copies', 'firstPages', Math.min(pageCount, firstTierPageCount)),
    createTierLine('copies', 'furtherPages', pageCount - firstTierPageCount),
    createTierLine('colorCopies', 'firstColorPages', Math.min(colorPageCount, firstTierPageCount)),
    createTierLine('colorCopies', 'furtherColorPages', colorPageCount - firstTierPageCount),
  ].filter(line => line.amountCents > 0);
}
