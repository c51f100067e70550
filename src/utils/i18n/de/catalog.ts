import { about } from './about';
import { allocation } from './allocation';
import { civil } from './civil';
import { civilErrors } from './civilErrors';
import { common } from './common';
import { commonErrors } from './commonErrors';
import { criminal } from './criminal';
import { criminalErrors } from './criminalErrors';
import { customInvoice } from './customInvoice';
import { customInvoiceErrors } from './customInvoiceErrors';
import { help } from './help';
import { law } from './law';
import { paywall } from './paywall';
import { pro } from './pro';
import { report } from './report';
import { saved } from './saved';
import { schedules } from './schedules';
import { settings } from './settings';
import { settlementCheck } from './settlementCheck';
import { simple } from './simple';
import { travel } from './travel';
import { valueHelper } from './valueHelper';

export const germanCatalog = {
  about,
  allocation,
  civil,
  common,
  criminal,
  customInvoice,
  help,
  law,
  paywall,
  pro,
  report,
  saved,
  schedules,
  settings,
  settlementCheck,
  simple,
  travel,
  valueHelper,
  errors: { ...commonErrors, ...civilErrors, ...criminalErrors, ...customInvoiceErrors },
};

export type ErrorCode = keyof typeof germanCatalog.errors;
