import NetInfo from '@react-native-community/netinfo';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import * as Location from 'expo-location';
import * as SecureStore from 'expo-secure-store';
import { createRef } from 'react';
import { Appearance } from 'react-native';

import { nativeAdapters } from '@/adapters/native';
import type { ViewfinderHandle } from '@/adapters/types';
import { isLocationInaccurate } from '@/domain/location';
import {
  createDeviceLocation,
  createTemporaryFile,
  DEVICE_POSITION,
  phone,
} from '../support/phone';

const { camera, location, photoStore, system, tokenStore } = nativeAdapters;

describe.each(['camera', 'location'] as const)('%s permission', (name) => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reads %j as %s', async (response, expected) => {
    phone.permissions[name] = response;

    await expect(nativeAdapters[name].getPermission()).resolves.toBe(expected);
  });

  it('reads a refused prompt as denied, although Android would prompt again', async () => {
    phone.permissions[name] = { granted: false, canAskAgain: true };

    await expect(nativeAdapters[name].requestPermission()).resolves.toBe('denied');
  });
});

describe('viewfinder', () => {
  const ref = createRef<ViewfinderHandle>();
  const onError = jest.fn();

  function renderCameraView(isFlashOn = false) {
    render(
      <camera.Viewfinder ref={ref} isFlashOn={isFlashOn} onReady={jest.fn()} onError={onError} />,
    );
    return screen.UNSAFE_getByType(CameraView);
  }

  it('resolves to the URI of the captured file', async () => {
    renderCameraView();

    const uri = await ref.current.takePhoto();

    expect(Object.keys(phone.disk.files)).toEqual([uri]);
  });

  it('rejects when the camera returns no picture', async () => {
    jest.spyOn(renderCameraView().instance, 'takePictureAsync').mockResolvedValue(undefined);

    await expect(ref.current.takePhoto()).rejects.toThrow('returned no picture');
  });

  it('switches the flash on', () => {
    expect(renderCameraView(true).props.flash).toBe('on');
  });

  it('reports a camera that fails to start', () => {
    fireEvent(renderCameraView(), 'mountError', { message: 'Camera is in use' });

    expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
  });
});

describe('location', () => {
  it('converts each watched fix', async () => {
    const onFix = jest.fn();

    await location.watchFixes(onFix);

    expect(onFix).toHaveBeenCalledWith({
      ...DEVICE_POSITION,
      accuracyMeters: 5,
      timestampMs: Date.now(),
    });
  });

  it('stops the updates on unsubscribe', async () => {
    const remove = jest.fn();
    jest.mocked(Location.watchPositionAsync).mockResolvedValueOnce({ remove });
    const unsubscribe = await location.watchFixes(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });

  it('treats a fix without an accuracy as inaccurate', async () => {
    const deviceLocation = createDeviceLocation();
    deviceLocation.coords.accuracy = null;
    jest.mocked(Location.getCurrentPositionAsync).mockResolvedValueOnce(deviceLocation);

    const fix = await location.getCurrentFix();

    expect(isLocationInaccurate({ ...fix, source: 'device' })).toBe(true);
  });
});

describe('photo store', () => {
  it('moves a temporary file into the document directory', async () => {
    await photoStore.savePhoto(createTemporaryFile(), 'a.jpg');

    expect(Object.keys(phone.disk.files)).toEqual([`${phone.documentDirectory}/photos/a.jpg`]);
  });

  it('lists saved photos by file name', async () => {
    await photoStore.savePhoto(createTemporaryFile(), 'a.jpg');

    expect(photoStore.listPhotos()).toEqual(['a.jpg']);
  });

  it('ignores the deletion of a missing photo', async () => {
    await expect(photoStore.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });
});

describe('token store', () => {
  it('keeps the token readable on a locked phone and out of backups', async () => {
    await tokenStore.setToken('token-1');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('fogline.token', 'token-1', {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });
});

describe('system', () => {
  it.each([
    [true, true],
    [null, true],
    [false, false],
  ])('reports isConnected: %s as %s', (isConnected, expected) => {
    const onChange = jest.fn();
    system.watchConnection(onChange);
    const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;

    listener({ isConnected, isInternetReachable: false });

    expect(onChange).toHaveBeenCalledWith(expected);
  });

  it("turns off NetInfo's requests to a third party", () => {
    system.watchConnection(jest.fn());

    const [{ reachabilityShouldRun }] = jest.mocked(NetInfo.configure).mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
  });

  it.each([
    ['dark', 'dark'],
    [null, 'unspecified'],
  ])('applies the color scheme %s as %s', (colorScheme, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    system.setColorScheme(colorScheme);

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });
});
