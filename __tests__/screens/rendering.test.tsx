import { act } from '@testing-library/react-native';
import * as textWidth from '../../components/ui/textWidth';
import { openScreen } from '../support/app';
import { launchRecordingApp, layOutViews } from '../support/dashboard';

afterEach(() => jest.restoreAllMocks());

test('a tick renders only the tiles whose text changed', async () => {
  const app = await launchRecordingApp();
  await app.driveAtSpeed(100, 180);
  layOutViews();
  // Every laid-out label and value estimates its width once per render.
  const estimateWidth = jest.spyOn(textWidth, 'estimateTextWidthEm');
  await app.advanceTime(100);
  expect(estimateWidth.mock.calls.map(([text]) => text)).toEqual(['0.11', '0.11']);
});

test('the readings do not tick while another screen is open', async () => {
  const app = await launchRecordingApp();
  await openScreen('Settings');
  const listener = jest.fn();
  app.services.stores.readings.subscribe(listener);
  await app.advanceTime(2000);
  expect(listener).not.toHaveBeenCalled();
});

test('the readings do not tick while the app is hidden', async () => {
  const app = await launchRecordingApp();
  await act(async () => app.platform.setLifecycleState('background'));
  const listener = jest.fn();
  app.services.stores.readings.subscribe(listener);
  await app.advanceTime(2000);
  expect(listener).not.toHaveBeenCalled();
});
