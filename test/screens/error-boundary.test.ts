import { recordError } from '@react-native-firebase/crashlytics';
import { screen } from '@testing-library/react-native';
import MapView from 'react-native-maps';

import { suppressConsole } from '../support/console';
import { phone } from '../support/phone';
import { openReview, pressControl, renderApp, renderSignedIn } from '../support/render-app';

describe('when a screen throws', () => {
  beforeEach(async () => {
    await renderSignedIn();
    const renderMap = jest.spyOn(MapView.prototype, 'render').mockImplementation(() => {
      throw new Error('Invalid region 37.7599');
    });
    await suppressConsole(openReview);
    renderMap.mockRestore();
  });

  it('records the redacted error', () => {
    expect(recordError).toHaveBeenCalledWith(
      expect.anything(),
      new Error('Invalid region [redacted]'),
    );
  });

  it('returns to Home on Try again, with the draft saved', async () => {
    await pressControl('Try again');

    expect(screen.getByText('You have 1 unfinished draft.')).toBeOnTheScreen();
  });
});

it('starts on Try again after the storage was unreadable', async () => {
  phone.storageFault = 'read';
  await suppressConsole(renderApp);
  phone.storageFault = null;

  await pressControl('Try again');

  expect(screen.getByRole('button', { name: 'Continue as guest' })).toBeOnTheScreen();
});
