import type { Services } from '../../src/services/createServices';

export async function addSampleStage(services: Services): Promise<void> {}
