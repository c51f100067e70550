import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import type { EntitlementStatus } from '../../src/utils/billing/entitlement';
import { createFakeBilling } from '../billing.fake';
import { createFakeClock } from '../clock.fake';
import { createFakeConnectivity } from '../connectivity.fake';
import { browserServices } from './browserServices';

const parameters = new URLSearchParams(location.search);
const clock = createFakeClock();
const connectivity = createFakeConnectivity();
const account = (parameters.get('account') ?? 'free') as EntitlementStatus;
const billing = createFakeBilling({ clock, connectivity, account });

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}
createRoot(rootElement).render(
  <App services={{ ...browserServices, billing, clock, connectivity }} />,
);
