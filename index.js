import { AppRegistry, Platform } from 'react-native';
import { nativeStoreBilling } from 'store-billing';
import { name as appName } from './app.json';
import { App } from './src/App';
import { createStoreBilling } from './src/utils/billing/storeBilling';
import { deviceServices } from './src/utils/device/deviceServices';

const { clock, connectivity } = deviceServices;
const billing = createStoreBilling(nativeStoreBilling, {
  platform: Platform.OS,
  clock,
  connectivity,
});
const services = { ...deviceServices, billing };

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
