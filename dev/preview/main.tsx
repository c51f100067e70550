import { createRoot } from 'react-dom/client';
import { createFakeConnectivity } from '../connectivity.fake';
import { DevApp } from '../DevApp';
import { browserServices } from './browserServices';
import { parseQueryParameters } from './queryParameters';

const connectivity = createFakeConnectivity();

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(
  <DevApp
    platformServices={{ ...browserServices, connectivity }}
    storeConnectivity={connectivity}
    {...parseQueryParameters(location.search)}
  />,
);
