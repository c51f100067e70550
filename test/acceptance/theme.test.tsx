import { act, screen } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';
import { createTestServices, renderApp, restartApp, startApp } from '../renderApp';
import { openTab, pressControl } from '../userActions';

const LIGHT_TEXT_STYLE = { color: '#16202E' };
const DARK_TEXT_STYLE = { color: '#ECEFF4' };

const getTitle = () => screen.getAllByRole('heading')[0];

function setDeviceScheme(scheme: 'light' | 'dark') {
  jest.mocked(useColorScheme).mockReturnValue(scheme);
}

test.each(['Simple', 'Civil', 'Criminal', 'Saved', 'Schedules', 'Settings'] as const)(
  'acceptance check 10: %s uses the dark palette on a dark device with the theme "system"',
  async tab => {
    setDeviceScheme('dark');
    await renderApp({ account: 'pro' });
    await openTab(tab);
    expect(getTitle()).toHaveStyle(DARK_TEXT_STYLE);
  },
);

test('a light device with the theme "system" uses the light palette', async () => {
  setDeviceScheme('light');
  await renderApp();
  expect(getTitle()).toHaveStyle(LIGHT_TEXT_STYLE);
});

test.each([
  ['Dunkel', 'light', DARK_TEXT_STYLE],
  ['Hell', 'dark', LIGHT_TEXT_STYLE],
] as const)(
  'the theme "%s" overrides a %s device after a restart',
  async (label, scheme, style) => {
    setDeviceScheme(scheme);
    const services = await renderApp();
    await openTab('Settings');
    await pressControl(label, 'radio');
    await restartApp(services);
    expect(getTitle()).toHaveStyle(style);
  },
);

test('nothing is drawn until the stored theme is read, so the first frame has it', async () => {
  setDeviceScheme('light');
  const { storage } = await renderApp();
  await openTab('Settings');
  await pressControl('Dunkel', 'radio');
  screen.unmount();

  let finishRead = () => {};
  const readDelay = new Promise<void>(resolve => (finishRead = resolve));
  const getItem = (key: string) => readDelay.then(() => storage.getItem(key));
  await startApp({ ...createTestServices(), storage: { ...storage, getItem } });
  expect(screen.toJSON()).toBeNull();
  await act(async () => finishRead());
  expect(getTitle()).toHaveStyle(DARK_TEXT_STYLE);
});
