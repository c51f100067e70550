import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProFeature } from '../../utils/billing/proFeatures';
import type { CostLine } from '../../utils/fees/invoice/costLine';
import type { HelpId } from '../../utils/help/helpIds';
import type { LawVersion } from '../../utils/law/lawVersions';
import type { Schedule } from '../../utils/law/scheduleAmount';

export type TabParams = {
  Simple: undefined;
  Civil: undefined;
  Criminal: undefined;
  Saved: undefined;
  Schedules: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  /** Shows the draft of that calculator. */
  Breakdown: { kind: 'civil' | 'criminal' | 'customInvoice' };
  SettlementCheck: undefined;
  CustomInvoice: undefined;
  FeePicker: undefined;
  /** Fills the `disputeValue` field of that calculator. */
  ValueHelper: { kind: 'simple' | 'civil' };
  SavedCalculation: { id: string };
  ScheduleEntry: { schedule: Schedule; code: string; lawVersion: LawVersion };
  ValueTables: { lawVersion: LawVersion };
  /** With `line`, the article is preceded by the computation of that line. */
  Help: { helpId: HelpId; line?: CostLine };
  HelpLibrary: undefined;
  Paywall: { feature?: ProFeature };
  About: undefined;
  Privacy: undefined;
  Licenses: undefined;
  Imprint: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
