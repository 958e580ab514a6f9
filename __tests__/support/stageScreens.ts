import { screen } from '@testing-library/react-native';
import { addSampleStage } from '../../dev/samples/sampleStage';
import { launchApp, openScreen, pressControl, typeOnKeypad, type RunningApp } from './app';
import type { DeviceOptions } from './device';

export const SAMPLE_NAME = 'Fafe, stage 3';

/** The Stages screen with one stage: to 5 km at 31 km/h, to 10 at 29 and to 12 at 17. */
export async function launchStageList(options?: DeviceOptions) {
  const app = await launchApp(options);
  await addSampleStage(app.services);
  await openScreen('Stages');
  return app;
}

export async function launchListWithRunningStage() {
  const app = await launchStageList();
  await pressControl(`Start ${SAMPLE_NAME}`);
  await pressControl('Start now');
  await openScreen('Stages');
  return app;
}

export async function launchSampleEditor() {
  const app = await launchStageList();
  await pressControl(SAMPLE_NAME);
  return app;
}

export async function launchBlankEditor(options?: DeviceOptions) {
  const app = await launchApp(options);
  await openScreen('Stages');
  await pressControl('New stage');
  return app;
}

/** Types each text and presses Next after it. */
export async function typeCells(...cellTexts: string[]) {
  for (const cellText of cellTexts) {
    await typeOnKeypad(cellText);
    await pressControl('Next');
  }
}

/** Expects the row's from, to, speed, pause and ideal time, separated by spaces. */
export function expectRow(rowNumber: number, expectedCells: string) {
  expect(screen.getByTestId(`row-${rowNumber}`)).toHaveTextContent(
    expectedCells.replaceAll(' ', ''),
  );
}

export function getStageRun(app: RunningApp) {
  return app.services.stores.session.getState().trip.stageRun;
}
