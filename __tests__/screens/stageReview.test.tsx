import { fireEvent, screen } from '@testing-library/react-native';
import { getControl, openScreen, pressControl } from '../support/app';
import { launchRecordingApp } from '../support/dashboard';
import { launchBlankEditor, typeCells } from '../support/stageScreens';
import { pressRow } from '../support/tripScreens';

/** Starts "Stage 1": to 0.2 km at 36 km/h and to 0.4 km at 72, which takes 30 s. */
async function launchShortStage() {
  const app = await launchBlankEditor();
  await typeCells('.2', '36', '.4', '72');
  await pressControl('Start stage');
  await pressControl('Start now');
  return app;
}

/** On time to the speed change, and then behind by a steadily growing 10 s. */
async function launchCompletedStage() {
  const app = await launchShortStage();
  await app.driveAtSpeed(420, 36);
  return app;
}

async function openTripDetail() {
  await openScreen('Trips');
  await pressRow('trip-row');
}

async function openReview() {
  await openTripDetail();
  await pressControl('Review Stage 1');
}

test('a trip without runs shows no list of stages', async () => {
  await launchRecordingApp();
  await openTripDetail();
  expect(screen.queryByText('Stages')).toBeNull();
});

test('the review gives the mean, the worst deviation and the share within ±1 s', async () => {
  await launchCompletedStage();
  await openReview();
  expect(screen.getByTestId('review-mean')).toHaveTextContent(/2\.5 s$/);
  expect(screen.getByTestId('review-worst')).toHaveTextContent(/0\.40 KM.*−10\.0 s$/);
  expect(screen.getByTestId('review-within')).toHaveTextContent(/5[45]%$/);
});

test('the chart marks the speed change', async () => {
  await launchCompletedStage();
  await openReview();
  fireEvent(getControl('Seconds ahead or behind over distance'), 'layout', {
    nativeEvent: { layout: { width: 600, height: 200 } },
  });
  expect(screen.getAllByTestId('speed-change-mark')).toHaveLength(1);
});

test('deleting the stage does not change its recorded run', async () => {
  const app = await launchCompletedStage();
  const [stage] = await app.services.stages.listStages();
  await app.services.stages.deleteStage(stage!.id);
  await openReview();
  expect(screen.getByTestId('review-result')).toHaveTextContent(/−10\.0 s$/);
});

test('editing the stage does not change its recorded run', async () => {
  const app = await launchCompletedStage();
  const [stage] = await app.services.stages.listStages();
  const rows = [{ endDistance: 9, speed: 20, pauseS: 0 }];
  await app.services.stages.saveStage({ ...stage!, name: 'Renamed', rows });
  await openReview();
  expect(screen.getByTestId('review-result')).toHaveTextContent(/−10\.0 s$/);
});

test('a run without distance says that there is nothing to review', async () => {
  const app = await launchShortStage();
  await app.parkCar(3);
  await openReview();
  expect(screen.getByText('Nothing to review')).toBeOnTheScreen();
});
