import * as v from 'valibot';
import { lawVersionSchema, vatRateSchema } from '../fees/inputSchemas';

export const settingsSchema = v.object({
  theme: v.picklist(['system', 'light', 'dark']),
  language: v.picklist(['system', 'de', 'en']),
  /** Null stands for the law in force on the day of use. */
  defaultLawVersion: v.nullable(lawVersionSchema),
  vatRate: vatRateSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  language: 'system',
  defaultLawVersion: null,
  vatRate: 0.19,
};
