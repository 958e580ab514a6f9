import type { Services } from '../../src/services/createServices';

export async function addSampleStage({ stages }: Services): Promise<void> {
  await stages.createStage({
    name: 'Fafe, stage 3',
    unit: 'km',
    rows: [
      { endDistance: 5, speed: 31, pauseS: 0 },
      { endDistance: 10, speed: 29, pauseS: 0 },
      { endDistance: 12, speed: 17, pauseS: 0 },
    ],
  });
}
