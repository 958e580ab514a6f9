import type { Services } from '../../src/services/createServices';

export async function addSampleTrips(services: Services): Promise<void> {}
