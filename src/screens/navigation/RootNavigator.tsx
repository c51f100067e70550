import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { createNavigationTheme } from '../../context/theme/libraryThemes';
import { useTheme } from '../../context/theme/theme';
import { AboutScreen } from '../about/AboutScreen';
import { ImprintScreen } from '../about/ImprintScreen';
import { LicensesScreen } from '../about/LicensesScreen';
import { PrivacyScreen } from '../about/PrivacyScreen';
import { CustomInvoiceScreen } from '../customInvoice/CustomInvoiceScreen';
import { FeePickerScreen } from '../customInvoice/FeePickerScreen';
import { HelpLibraryScreen } from '../help/HelpLibraryScreen';
import { HelpScreen } from '../help/HelpScreen';
import { PaywallScreen } from '../paywall/PaywallScreen';
import { BreakdownScreen } from '../report/BreakdownScreen';
import { SavedCalculationScreen } from '../saved/SavedCalculationScreen';
import { ScheduleEntryScreen } from '../schedules/ScheduleEntryScreen';
import { ValueTablesScreen } from '../schedules/ValueTablesScreen';
import { SettlementCheckScreen } from '../settlementCheck/SettlementCheckScreen';
import { ValueHelperScreen } from '../valueHelper/ValueHelperScreen';
import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

/** `getComponent` defers each screen's module until the screen is opened. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const navigationTheme = createNavigationTheme(theme);
  const shouldReduceMotion = useReducedMotion();
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          statusBarStyle: theme.isDark ? 'light' : 'dark',
          animation: shouldReduceMotion ? 'fade' : 'default',
        }}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Breakdown" getComponent={() => BreakdownScreen} />
        <Stack.Screen name="SettlementCheck" getComponent={() => SettlementCheckScreen} />
        <Stack.Screen name="CustomInvoice" getComponent={() => CustomInvoiceScreen} />
        <Stack.Screen name="FeePicker" getComponent={() => FeePickerScreen} />
        <Stack.Screen name="ValueHelper" getComponent={() => ValueHelperScreen} />
        <Stack.Screen name="SavedCalculation" getComponent={() => SavedCalculationScreen} />
        <Stack.Screen name="ScheduleEntry" getComponent={() => ScheduleEntryScreen} />
        <Stack.Screen name="ValueTables" getComponent={() => ValueTablesScreen} />
        <Stack.Screen name="Help" getComponent={() => HelpScreen} />
        <Stack.Screen name="HelpLibrary" getComponent={() => HelpLibraryScreen} />
        <Stack.Screen name="About" getComponent={() => AboutScreen} />
        <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
        <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />
        <Stack.Screen name="Imprint" getComponent={() => ImprintScreen} />
        <Stack.Screen
          name="Paywall"
          getComponent={() => PaywallScreen}
          options={{ animation: shouldReduceMotion ? 'fade' : 'slide_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
