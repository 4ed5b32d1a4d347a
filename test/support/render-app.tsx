import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, View } from 'react-native';

import { App } from '@/App';
import { advanceTime, terminateApp } from './app-process';
import { launchSignedIn } from './user-actions';

/** Effects run when an act() scope ends, so each round completes one request and its render. */
const RENDER_ROUND_COUNT = 4;

// The dropdown opens only after it has measured its field.
View.prototype.measureInWindow = (onMeasured) => onMeasured(0, 100, 390, 48);

export async function settleScreen() {
  for (let round = 0; round < RENDER_ROUND_COUNT; round += 1) await advanceTime(100);
}

export async function renderApp() {
  render(<App />);
  await settleScreen();
}

export async function renderSignedIn() {
  await launchSignedIn();
  await terminateApp();
  await renderApp();
}

export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleScreen();
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleScreen();
}

export async function openReview() {
  await pressControl('Take photo');
  await pressControl('Capture photo');
}

export function getAnnouncements() {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();
}
