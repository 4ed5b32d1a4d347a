import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { inspect } from 'node:util';

import { nativeAdapters } from '@/adapters/native';
import { createCrashlyticsReporter } from '@/adapters/native/crash-reporter';
import { setAdapters } from '@/adapters/registry';
import { ApiError } from '@/api/api-error';
import { recordUnexpectedError } from '@/services/error-reporting';

const PRIVATE_VALUES = [
  ['a photo URI', 'file:///data/user/0/app.fogline/files/photos/a.jpg'],
  ['photo data', `/9j/${'4AAQSkZJRg'.repeat(8)}==`],
  ['an e-mail address', 'pat@example.org'],
  ['a token', 'q3Zr-8vN_1LkP0sXy7TbW2mHc5JdA9eFu4GiO6nVxYw'],
  ['a latitude', '37.7599'],
  ['a longitude', '-122.4148'],
  ['a phone number', '415) 555-0100'],
];

const reportError = jest.fn();
const enablePromiseRejectionTracker = jest.fn();

function throwUncaughtError(error: unknown) {
  ErrorUtils.getGlobalHandler()(error, true);
}

function rejectUnhandledPromise(error: unknown) {
  const [{ onUnhandled }] = enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, error);
}

/** Everything that Crashlytics could read from the reported error. */
function getReportedText() {
  expect(reportError).toHaveBeenCalledTimes(1);
  return inspect(reportError.mock.lastCall[0], { showHidden: true, depth: null });
}

beforeEach(() => {
  globalThis.HermesInternal = { enablePromiseRejectionTracker };
  jest.mocked(recordError).mockImplementation((_crashlytics, error) => reportError(error));
  jest.mocked(getCrashlytics).mockImplementationOnce(() => {
    ErrorUtils.setGlobalHandler(reportError);
    return { isCrashlyticsCollectionEnabled: true };
  });
  setAdapters({ ...nativeAdapters, crashReporter: createCrashlyticsReporter() });
});

describe.each([
  ['a caught error', recordUnexpectedError],
  ['an uncaught error', throwUncaughtError],
  ['an unhandled rejection', rejectUnhandledPromise],
])('the report of %s', (_name, raiseError) => {
  it.each(PRIVATE_VALUES)('omits %s in the message', (_kind, value) => {
    raiseError(new Error(`Cannot process ${value}`));

    expect(getReportedText()).not.toContain(value);
  });

  it("omits the error's cause and properties", () => {
    const error = new Error('Request failed', { cause: 'private cause' });

    raiseError(Object.assign(error, { body: 'private body' }));

    expect(getReportedText()).not.toMatch(/private (cause|body)/);
  });

  it('omits a thrown value that is not an Error', () => {
    raiseError({ email: 'pat@example.org' });

    expect(getReportedText()).not.toContain('pat@example.org');
  });

  it('keeps the name, the message and the stack frames', () => {
    raiseError(new TypeError('undefined is not a function'));

    expect(reportError.mock.lastCall[0]).toMatchObject({
      name: 'TypeError',
      message: 'undefined is not a function',
      stack: expect.stringContaining('crash-reporter.test'),
    });
  });
});

it('does not report an API error', () => {
  recordUnexpectedError(new ApiError('network_error'));

  expect(reportError).not.toHaveBeenCalled();
});
