import { screen } from '@testing-library/react-native';
import { launchApp, press, type RunningApp } from './app';
import type { DeviceOptions } from './device';

export function expectValue(name: string, expectedText: string | RegExp) {
  expect(screen.getByTestId(`${name}-value`)).toHaveTextContent(expectedText);
}

export function expectCounters(expectedTotal: string, expectedPartial: string) {
  expectValue('total', expectedTotal);
  expectValue('partial', expectedPartial);
}

/** The app with a trip recording, parked at its first fix. */
export async function launchRecordingApp(options?: DeviceOptions) {
  const app = await launchApp(options);
  await press('Start');
  await app.emitFix();
  return app;
}

export async function pressAndConfirm(app: RunningApp, label: string) {
  await press(label);
  await app.wait(500);
  await press('Confirm');
}
