import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import type { SavedCalculation } from '../src/utils/storage/savedCalculations';
import { createStoredItems } from './fixtures/storage/savedRecords';
import { renderApp } from './renderApp';
import { advanceTime, fillField, openTab, pressControl } from './userActions';

export const TITLE_LABEL = 'Titel oder Aktenzeichen';

export async function renderSavedTab(...records: SavedCalculation[]) {
  const services = await renderApp({ storedItems: createStoredItems(...records) });
  await openTab('Saved');
  return services;
}

export async function saveAs(title: string) {
  await pressControl('Speichern');
  await fillField(TITLE_LABEL, title);
  await pressControl('Speichern');
}

export async function chooseRowAction(title: string, action: string) {
  await pressControl(`Aktionen, ${title}`);
  await pressControl(action);
}

/** Drags a row by `translationX` through its pan gesture and lets the animation finish. */
export async function swipeRow(title: string, translationX: number) {
  const row = screen.getAllByTestId('saved-row').find(node => within(node).queryByText(title));
  // ReanimatedSwipeable does not pass its testID on to the gesture.
  const [detector] = row?.findAll(node => node.props.gesture?.type === 'PanGestureHandler') ?? [];
  const [container] = detector?.findAll(node => typeof node.props.onLayout === 'function') ?? [];
  if (!detector || !container) {
    throw new Error(`No swipeable row has title "${title}"`);
  }
  fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 56 } } });
  await act(async () => {
    fireGestureHandler(detector.props.gesture, [
      { translationX: 0 },
      { translationX },
      { translationX, velocityX: 0 },
    ]);
  });
  await advanceTime(1000);
}
