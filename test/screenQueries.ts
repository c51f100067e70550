import { screen } from '@testing-library/react-native';

/** Matches an accessible name that is `name`, or starts with it and a comma. Any space matches. */
export function matchName(name: string | RegExp) {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s')}(,|$)`)
    : name;
}

export function getLast<Item>(items: Item[]) {
  return items[items.length - 1] as Item;
}

/** The last text field with that label. */
export function getField(label: string) {
  return getLast(
    screen.getAllByLabelText(label).filter(element => 'onChangeText' in element.props),
  );
}

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name: matchName(name) });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name: matchName(name) });
}

/** The amount or verdict of the result card. */
export function getHeadline() {
  return screen.getByTestId('result-headline');
}

/** The amount of the total bar. */
export function getTotal() {
  return screen.getByTestId('total-amount');
}
