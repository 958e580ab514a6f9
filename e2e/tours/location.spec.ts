import type { FakeLocationSettings } from '../../dev/fakes/fakeLocationSource';
import type { Preview } from '../support/preview';
import { defineTour } from '../support/tour';

const PROBLEM_SETTINGS: Record<string, Partial<FakeLocationSettings>> = {
  denied: { permission: 'denied' },
  blocked: { permission: 'blocked' },
  approximate: { permission: 'approximate' },
  disabled: { permission: 'granted', isLocationEnabled: false },
};

async function changeAccess(preview: Preview, changes: Partial<FakeLocationSettings>) {
  await preview.page.evaluate(async (settings) => {
    Object.assign(etapaDev.location.settings, { isLocationEnabled: true }, settings);
    await etapaDev.services.location.refreshAccess();
  }, changes);
  await preview.flushUpdates();
}

defineTour('The permission screen', async (preview, inspectState) => {
  await preview.openApp({ isFirstLaunch: true });
  await inspectState('permission-request');
  for (const [problem, settings] of Object.entries(PROBLEM_SETTINGS)) {
    await changeAccess(preview, settings);
    await inspectState(`permission-${problem}`);
  }
});

defineTour('The background explanation', async (preview, inspectState) => {
  await preview.openApp();
  await changeAccess(preview, { backgroundPermission: 'undetermined' });
  await preview.pressControl(preview.t('dashboard.start'));
  await inspectState('background-dialog');
});

defineTour(
  'The dashboard with a location problem',
  async (preview, inspectState) => {
    await preview.openApp({ settings: { hasSeenBackgroundExplanation: true } });
    for (const [problem, settings] of Object.entries(PROBLEM_SETTINGS)) {
      await changeAccess(preview, settings);
      await inspectState(`notice-${problem}`);
    }

    await changeAccess(preview, { backgroundPermission: 'denied' });
    await preview.pressControl(preview.t('dashboard.start'));
    await preview.driveDistance(300);
    await inspectState('notice-background');
    await changeAccess(preview, { permission: 'denied' });
    await inspectState('notice-revoked');
  },
  { scalesFonts: false },
);

defineTour('The background row in Settings', async (preview, inspectState) => {
  await preview.openApp();
  await changeAccess(preview, { backgroundPermission: 'blocked' });
  await preview.openScreen('settings');
  await inspectState('background-row');
  // Each change between the tablet and phone layouts resets the scroll offset.
  await preview
    .getControl(preview.t('location.openSettings'))
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await inspectState('background-row-scrolled', { isPhoneOnly: true });
});
