import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from '../../utils/i18n/createI18n';
import { ImprintDetails } from './ImprintDetails';
import { LegalLinks } from './LegalLinks';
import { PrivacyContact } from './PrivacyContact';
import type { Publisher } from './publisher';

const EMPTY_PUBLISHER: Publisher = {
  name: '',
  legalForm: '',
  representative: '',
  street: '',
  postalCode: '',
  city: '',
  country: '',
  email: '',
  phone: '',
  registerEntry: '',
  vatId: '',
  privacyEmail: '',
  privacyPolicyUrl: '',
};

const FILLED_PUBLISHER: Publisher = {
  ...EMPTY_PUBLISHER,
  name: 'Test name',
  street: 'Test street 1',
  postalCode: '00000',
  city: 'Test city',
  email: 'contact@example.org',
};

function renderInGerman(element: ReactElement) {
  render(<I18nextProvider i18n={createI18n('de')}>{element}</I18nextProvider>);
}

test('the Impressum row is absent without details', () => {
  renderInGerman(<LegalLinks publisher={EMPTY_PUBLISHER} onOpen={jest.fn()} />);
  expect(screen.queryByRole('button', { name: 'Impressum' })).toBeNull();
});

test('the Impressum row opens the imprint once there are details', () => {
  const onOpen = jest.fn();
  renderInGerman(<LegalLinks publisher={FILLED_PUBLISHER} onOpen={onOpen} />);
  fireEvent.press(screen.getByRole('button', { name: 'Impressum' }));
  expect(onOpen).toHaveBeenCalledWith('Imprint');
});

test('the imprint shows the filled fields and no others', () => {
  renderInGerman(<ImprintDetails publisher={FILLED_PUBLISHER} />);
  expect(screen.getAllByText(/./).map(text => text.props.children)).toEqual([
    'Anbieter',
    'Test name',
    'Anschrift',
    'Test street 1\n00000 Test city',
    'E-Mail',
    'contact@example.org',
  ]);
});

test('the privacy contact is absent without details', () => {
  renderInGerman(<PrivacyContact publisher={EMPTY_PUBLISHER} />);
  expect(screen.toJSON()).toBeNull();
});

test.each([
  ['privacy@example.org', 'privacy@example.org'],
  ['', 'contact@example.org'],
])('with privacyEmail "%s", the privacy contact is %s', (privacyEmail, expectedEmail) => {
  renderInGerman(<PrivacyContact publisher={{ ...FILLED_PUBLISHER, privacyEmail }} />);
  expect(screen.getByText(expectedEmail)).toBeOnTheScreen();
});
