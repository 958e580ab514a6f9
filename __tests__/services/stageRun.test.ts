import { computeRunStatistics } from '../../src/core/regularity/runReview';
import { createDevice } from '../support/device';

/** One row, at the speed that the tests drive unless `speed` says otherwise. */
function createStage(endDistance: number | null, speed = 36) {
  return {
    id: 'stage',
    name: 'Stage',
    unit: 'km' as const,
    rows: [{ endDistance, speed, pauseS: 0 }],
  };
}

async function launchStage(stage = createStage(2)) {
  const device = await createDevice();
  const services = await device.launchServices();
  services.recording.startStage(stage, { clock: 'rally', timeMs: Date.now() });
  await device.emitFix();

  async function loadRun() {
    const [run] = await services.stages.listRuns(services.stores.session.getState().trip.id);
    const samples = await services.stages.listRunSamples(run!);
    const worstS = computeRunStatistics(samples)!.worstSample.deviationS;
    return { resultS: run!.resultS, samples, worstS };
  }

  return {
    ...device,
    services,
    loadRun,
    driveOnTime: (distanceM: number) => device.driveAtSpeed(distanceM, 36),
    getDeviationS: () => services.stores.readings.getState().deviation!.timeS,
    setTotal(distanceM: number) {
      services.counters.captureTotal();
      services.counters.setTotal(distanceM);
    },
  };
}

test('an official start follows a later change of the rally clock', async () => {
  const { services, driveOnTime, getDeviationS } = await launchStage();
  await driveOnTime(100);
  services.settings.update({ rallyClockOffsetMs: 2000 });
  expect(getDeviationS()).toBeCloseTo(-2);
});

test('Set total in a tunnel is compared with the time of the tap', async () => {
  const { driveOnTime, advanceTime, setTotal, getDeviationS } = await launchStage();
  await driveOnTime(100);
  await advanceTime(30_000);
  setTotal(400);
  expect(getDeviationS()).toBeCloseTo(0);
});

describe('the result', () => {
  test('Undo restores it', async () => {
    const { services, driveOnTime, parkCar, loadRun } = await launchStage(createStage(0.5));
    await driveOnTime(505);
    await parkCar(40);
    services.counters.nudge(-1);
    await parkCar(2);
    services.counters.undoCorrection();
    expect((await loadRun()).resultS).toBeCloseTo(0);
  });

  test('a correction beyond the end compares the corrected distance with the present time', async () => {
    const { driveOnTime, driveWithoutSignal, setTotal, loadRun } = await launchStage(
      createStage(0.5),
    );
    await driveOnTime(100);
    await driveWithoutSignal(700, 70);
    await driveOnTime(50);
    setTotal(850);
    expect((await loadRun()).resultS).toBeCloseTo(0);
  });

  test('correcting a speed afterwards keeps the time of arrival', async () => {
    const { services, driveOnTime, parkCar, loadRun } = await launchStage(createStage(0.5, 63));
    await driveOnTime(520);
    await parkCar(20);
    services.recording.updateRunningStage(createStage(0.5));
    expect((await loadRun()).resultS).toBeCloseTo(0);
  });
});

describe('the review of a car that is on time', () => {
  test('a mistyped Set total that is undone leaves no trace', async () => {
    const { services, driveOnTime, setTotal, loadRun } = await launchStage();
    await driveOnTime(1000);
    setTotal(100);
    await driveOnTime(20);
    services.counters.undoCorrection();
    await driveOnTime(200);
    expect((await loadRun()).worstS).toBeCloseTo(0);
  });

  test('a gap that is added leaves no trace', async () => {
    const { services, driveOnTime, driveWithoutSignal, loadRun } = await launchStage();
    await driveOnTime(100);
    await driveWithoutSignal(700, 70);
    await driveOnTime(40);
    services.counters.addGaps();
    await driveOnTime(200);
    expect((await loadRun()).worstS).toBeCloseTo(0);
  });

  test('a speed that is corrected during the run applies to all of it', async () => {
    const { services, driveOnTime, loadRun } = await launchStage(createStage(2, 63));
    await driveOnTime(500);
    services.recording.updateRunningStage(createStage(2));
    expect((await loadRun()).worstS).toBeCloseTo(0);
  });

  test('standing at the end of an open-ended stage is not lateness', async () => {
    const { driveOnTime, parkCar, loadRun } = await launchStage(createStage(null));
    await driveOnTime(500);
    await parkCar(60);
    expect((await loadRun()).worstS).toBeCloseTo(0);
  });
});

test('a wrong turn that is retraced in Reverse is removed from the review', async () => {
  const { services, driveOnTime, loadRun } = await launchStage();
  await driveOnTime(500);
  services.counters.setCountingMode('reverse');
  await driveOnTime(195);
  expect((await loadRun()).samples.at(-1)!.distanceM).toBeCloseTo(305);
});
