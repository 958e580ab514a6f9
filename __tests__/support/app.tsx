import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../app/App';
import type { Services } from '../../src/services/createServices';
import { createDevice, type Device, type DeviceOptions } from './device';

function wrapInAct<Arguments extends unknown[]>(action: (...args: Arguments) => Promise<void>) {
  return (...args: Arguments) => act(() => action(...args));
}

/** Lets promises and zero-length timeouts run. */
export async function flushUpdates() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Renders the whole app on an existing device. */
export async function launchAppOn(device: Device) {
  async function launchProcess() {
    const services = await device.launchServices();
    render(<App services={services} />);
    await flushUpdates();
    return services;
  }

  const app = {
    ...device,
    services: (await launchProcess()) as Services,
    advanceTime: wrapInAct(device.advanceTime),
    emitFix: wrapInAct(device.emitFix),
    driveAtSpeed: wrapInAct(device.driveAtSpeed),
    parkCar: wrapInAct(device.parkCar),
    driveDistance: wrapInAct(device.driveDistance),
    driveWithoutSignal: wrapInAct(device.driveWithoutSignal),

    /** Ends the process with no chance to save, and launches the app again. */
    async restartApp() {
      screen.unmount();
      app.services.dispose();
      // Clearing the timers also rewinds the fake clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      app.services = await launchProcess();
    },
  };
  return app;
}

export async function launchApp(options?: DeviceOptions) {
  return launchAppOn(await createDevice(options));
}

export type RunningApp = Awaited<ReturnType<typeof launchApp>>;

/** The control with this accessibility label. In an open dialog, the dialog's own comes first. */
export function getControl(label: string | RegExp) {
  return screen.getAllByLabelText(label).at(-1)!;
}

export async function pressControl(label: string | RegExp) {
  fireEvent.press(getControl(label));
  await flushUpdates();
}

export async function typeOnKeypad(text: string) {
  for (const key of text) fireEvent.press(screen.getAllByTestId(`key-${key}`).at(-1)!);
  await flushUpdates();
}

export async function openScreen(menuLabel: string) {
  await pressControl('Menu');
  await pressControl(menuLabel);
}
