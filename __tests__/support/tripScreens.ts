import { act, fireEvent, screen } from '@testing-library/react-native';
import type { TripPlan } from '../../dev/samples/simulatedTrip';
import { launchApp, openScreen, pressControl, flushUpdates, type RunningApp } from './app';
import type { DeviceOptions } from './device';
import { addTrip } from './trips';

export async function pressRow(testId: 'trip-row' | 'waypoint-row', rowIndex = 0) {
  fireEvent.press(screen.getAllByTestId(testId)[rowIndex]!);
  await flushUpdates();
}

/** The app on the Trips screen, with one stored trip. */
export async function launchTripsScreen(plan?: Partial<TripPlan>, options?: DeviceOptions) {
  const app = await launchApp(options);
  await act(() => addTrip(app.services, plan));
  await openScreen('Trips');
  return app;
}

export async function launchTripDetail(plan?: Partial<TripPlan>, options?: DeviceOptions) {
  const app = await launchTripsScreen(plan, options);
  await pressRow('trip-row');
  return app;
}

/** Finishes the recording trip on the dashboard, which opens Trip detail. */
export async function finishTrip(app: RunningApp) {
  await pressControl('Pause');
  await pressControl(/^Finish/);
  await pressControl(/^Finish/);
  await app.advanceTime(0);
}

export async function saveText(inputLabel: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(inputLabel), text);
  await pressControl('Save');
}
