import { AppRegistry } from 'react-native';
import { name as appName } from '../app.json';
import { deviceServices } from '../src/utils/device/deviceServices';
import { createFakeConnectivity } from './connectivity.fake';
import { DevApp } from './DevApp';

// Only the fake store uses this one; the app keeps the device's connectivity.
const storeConnectivity = createFakeConnectivity();

function Root() {
  return <DevApp platformServices={deviceServices} storeConnectivity={storeConnectivity} />;
}

AppRegistry.registerComponent(appName, () => Root);
