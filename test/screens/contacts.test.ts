import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import contacts from '@/data/contacts.json';
import { enterText, pressControl, renderApp } from '../support/render-app';

const { name, phone, email } = contacts.items.find(({ district }) => district === 9);

beforeEach(async () => {
  await renderApp();
  await pressControl('Continue as guest');
  await enterText('Name, department or district', name);
});

it('opens the dialer', async () => {
  await pressControl(`Call ${name} at ${phone}`, 'link');

  expect(openURL).toHaveBeenCalledWith(`tel:${phone.replaceAll('-', '')}`);
});

it('opens the mail app', async () => {
  await pressControl(`Email ${name} at ${email}`, 'link');

  expect(openURL).toHaveBeenCalledWith(`mailto:${email}`);
});

it('explains that the phone has no mail app', async () => {
  jest.mocked(openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

  await pressControl(`Email ${name} at ${email}`, 'link');

  expect(screen.getByText('No app on this phone can open that.')).toBeOnTheScreen();
});
