import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, press, settle, typeOnKeypad, type RunningApp } from './app';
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

export function expectDeviation(expectedStatus: string, expectedSeconds: string) {
  expect(screen.getByTestId('deviation-status')).toHaveTextContent(expectedStatus);
  expect(screen.getByTestId('deviation-seconds')).toHaveTextContent(expectedSeconds);
}

export async function pressTile(name: string) {
  fireEvent.press(screen.getByTestId(`${name}-tile`));
  await settle();
}

export async function setTotal(text: string) {
  await pressTile('total');
  await typeOnKeypad(text);
  await press('Set');
}

export async function selectMode(label: string) {
  await pressTile('total');
  await press(label);
}

export async function finishTrip() {
  await press('Menu');
  await press('Finish trip');
  await press('Finish trip');
}

/** Gives a size to every view that measures itself, which Jest does not do. */
export function layOutViews() {
  const layout = { x: 0, y: 0, width: 200, height: 50 };
  for (const view of screen.root.findAll(
    (node) => node.props.onLayout && typeof node.type === 'string',
  )) {
    fireEvent(view, 'layout', { nativeEvent: { layout } });
  }
}
