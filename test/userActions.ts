import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import type { TabParams } from '../src/screens/navigation/routes';
import { flushUpdates } from './renderApp';
import { getField, getLast, matchName } from './screenQueries';

type Role = Parameters<typeof screen.getByRole>[0];

/** Presses the last control with that name; in a list of instances, that is the latest one. */
export async function pressControl(name: string | RegExp, role: Role = 'button') {
  fireEvent.press(getLast(screen.getAllByRole(role, { name: matchName(name) })));
  await flushUpdates();
}

export async function openTab(name: keyof TabParams) {
  fireEvent.press(screen.getByTestId(`tab-${name}`));
  await flushUpdates();
}

/** Types into a field and leaves it. */
export async function fillField(label: string, text: string) {
  fireEvent(getField(label), 'focus');
  fireEvent.changeText(getField(label), text);
  fireEvent(getField(label), 'blur');
  await flushUpdates();
}

/** Types into the screen's search field. */
export async function typeQuery(query: string) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await flushUpdates();
}

export async function selectLawVersion(label: string) {
  await pressControl('Gebührenrecht');
  await pressControl(label, 'radio');
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Brings the app back to the foreground. */
export async function resumeApp() {
  await act(async () => {
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([event]) => event === 'change')
      .forEach(([, listener]) => listener('active'));
  });
}
