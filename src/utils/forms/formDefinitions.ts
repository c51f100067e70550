import type { CalculationKind, CalculationOf } from '../fees/calculation';
import type { CivilForm } from './civil/civilForm';
import { civilFormDefinition } from './civil/civilFormDefinition';
import type { CriminalForm } from './criminal/criminalForm';
import { criminalFormDefinition } from './criminal/criminalFormDefinition';
import type { CustomInvoiceForm } from './customInvoice/customInvoiceForm';
import { customInvoiceFormDefinition } from './customInvoice/customInvoiceFormDefinition';
import type { FormDefinition } from './formDefinition';
import type { SettlementCheckForm } from './settlementCheck/settlementCheckForm';
import { settlementCheckFormDefinition } from './settlementCheck/settlementCheckFormDefinition';
import { type SimpleForm, simpleFormDefinition } from './simpleForm';

export type Forms = {
  simple: SimpleForm;
  civil: CivilForm;
  criminal: CriminalForm;
  settlementCheck: SettlementCheckForm;
  customInvoice: CustomInvoiceForm;
};

export const FORM_DEFINITIONS: {
  [Kind in CalculationKind]: FormDefinition<Forms[Kind], CalculationOf<Kind>>;
} = {
  simple: simpleFormDefinition,
  civil: civilFormDefinition,
  criminal: criminalFormDefinition,
  settlementCheck: settlementCheckFormDefinition,
  customInvoice: customInvoiceFormDefinition,
};
