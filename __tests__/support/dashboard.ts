import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp, pressControl, flushUpdates, typeOnKeypad, type RunningApp } from './app';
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
  await pressControl('Start');
  await app.emitFix();
  return app;
}

export async function pressAndConfirm(app: RunningApp, label: string) {
  await pressControl(label);
  await app.advanceTime(500);
  await pressControl('Confirm');
}

export function expectDeviation(expectedStatus: string, expectedSeconds: string) {
  expect(screen.getByTestId('deviation-status')).toHaveTextContent(expectedStatus);
  expect(screen.getByTestId('deviation-seconds')).toHaveTextContent(expectedSeconds);
}

export async function pressTile(name: string) {
  fireEvent.press(screen.getByTestId(`${name}-tile`));
  await flushUpdates();
}

export async function setTotal(text: string) {
  await pressTile('total');
  await typeOnKeypad(text);
  await pressControl('Set');
}

export async function selectMode(label: string) {
  await pressTile('total');
  await pressControl(label);
}

export async function finishTrip() {
  await pressControl('Menu');
  await pressControl('Finish trip');
  await pressControl('Finish trip');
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
