import type { Scene } from './scene';
import { allocationScenes } from './scenes/allocation';
import { civilScenes } from './scenes/civil';
import { criminalScenes } from './scenes/criminal';
import { customInvoiceScenes } from './scenes/customInvoice';
import { helpScenes } from './scenes/help';
import { paywallScenes } from './scenes/paywall';
import { savedScenes } from './scenes/saved';
import { schedulesScenes } from './scenes/schedules';
import { settingsScenes } from './scenes/settings';
import { settlementCheckScenes } from './scenes/settlementCheck';
import { simpleScenes } from './scenes/simple';
import { valueHelperScenes } from './scenes/valueHelper';

export const ALL_SCENES: Scene[] = [
  ...simpleScenes,
  ...civilScenes,
  ...allocationScenes,
  ...settlementCheckScenes,
  ...criminalScenes,
  ...savedScenes,
  ...settingsScenes,
  ...paywallScenes,
  ...schedulesScenes,
  ...helpScenes,
  ...customInvoiceScenes,
  ...valueHelperScenes,
];
