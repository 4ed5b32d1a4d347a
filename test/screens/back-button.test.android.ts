import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import {
  enterText,
  openReview,
  pressControl,
  renderSignedIn,
  settleScreen,
} from '../support/render-app';

async function pressBackButton() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await settleScreen();
}

beforeEach(renderSignedIn);

it('leaves Review for Home, with the draft saved', async () => {
  await openReview();

  await pressBackButton();

  expect(screen.getByText('You have 1 unfinished draft.')).toBeOnTheScreen();
});

it('does not return to the draft of a submitted report', async () => {
  await openReview();
  await pressControl('Submit');

  await pressBackButton();

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

it('closes a dialog and stays on its screen', async () => {
  await openReview();
  await pressControl('Discard draft');

  await pressBackButton();

  expect(screen.queryByText('Discard this draft?')).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit' })).toBeOnTheScreen();
});

it('asks before it discards typed text', async () => {
  await pressControl('Settings', 'tab');
  await pressControl(/^Name/);
  await enterText('Name', 'Pat Lee');

  await pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
