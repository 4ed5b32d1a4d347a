import { screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import * as Haptics from 'expo-haptics';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { watchPositionAsync } from 'expo-location';

import { setAppState } from '../support/app-process';
import { createTemporaryFile, phone } from '../support/phone';
import {
  getAnnouncements,
  openReview,
  pressControl,
  renderSignedIn,
  settleScreen,
} from '../support/render-app';

const GRANTED = { granted: true, canAskAgain: true };
const PROMPTABLE = { granted: false, canAskAgain: true };
const DENIED = { granted: false, canAskAgain: false };

async function changeSystemSettings(permissions: Partial<typeof phone.permissions>) {
  await setAppState('background');
  Object.assign(phone.permissions, permissions);
  await setAppState('active');
  await settleScreen();
}

describe('with the camera denied', () => {
  beforeEach(async () => {
    phone.permissions.camera = DENIED;
    await renderSignedIn();
  });

  it('opens the system settings', async () => {
    await pressControl('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('offers the camera after it was allowed in the system settings', async () => {
    await changeSystemSettings({ camera: GRANTED });

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('drafts a report from a library photo', async () => {
    const assets = [{ uri: createTemporaryFile() }];
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });

    await pressControl('Choose from library');

    expect(screen.getByRole('button', { name: 'Category: Graffiti' })).toBeOnTheScreen();
  });
});

it('finds the location after it was allowed in the system settings', async () => {
  phone.permissions.location = DENIED;
  await renderSignedIn();
  await pressControl('Take photo');

  await changeSystemSettings({ location: GRANTED });

  expect(screen.getByText('Location found')).toBeOnTheScreen();
});

it('does not prompt again when the refused prompt returns the app to the foreground', async () => {
  phone.permissions.camera = PROMPTABLE;
  await renderSignedIn();
  await pressControl('Take photo');

  await changeSystemSettings({ camera: PROMPTABLE });

  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

it('stops the location updates when the camera closes', async () => {
  await renderSignedIn();
  await pressControl('Take photo');
  const subscription = await jest.mocked(watchPositionAsync).mock.results[0].value;

  await pressControl('Close');

  expect(subscription.remove).toHaveBeenCalled();
});

it('plays a haptic at the shutter', async () => {
  await renderSignedIn();

  await openReview();

  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Medium);
});

it('announces each draft of several', async () => {
  await renderSignedIn();
  await pressControl('Take photo');
  await pressControl('Several', 'radio');

  await pressControl('Capture photo');
  await pressControl('Capture photo');

  expect(getAnnouncements().slice(-2)).toEqual(['1 draft saved', '2 drafts saved']);
});
