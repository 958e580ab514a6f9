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
  await preview.settle();
}

defineTour('The permission screen', async (preview, inspect) => {
  await preview.open({ isFirstLaunch: true });
  await inspect('permission-request');
  for (const [problem, settings] of Object.entries(PROBLEM_SETTINGS)) {
    await changeAccess(preview, settings);
    await inspect(`permission-${problem}`);
  }
});

defineTour('The background explanation', async (preview, inspect) => {
  await preview.open();
  await changeAccess(preview, { backgroundPermission: 'undetermined' });
  await preview.press(preview.t('dashboard.start'));
  await inspect('background-dialog');
});

defineTour(
  'The dashboard with a location problem',
  async (preview, inspect) => {
    await preview.open({ settings: { hasSeenBackgroundExplanation: true } });
    for (const [problem, settings] of Object.entries(PROBLEM_SETTINGS)) {
      await changeAccess(preview, settings);
      await inspect(`notice-${problem}`);
    }

    await changeAccess(preview, { backgroundPermission: 'denied' });
    await preview.press(preview.t('dashboard.start'));
    await preview.drive(300);
    await inspect('notice-background');
    await changeAccess(preview, { permission: 'denied' });
    await inspect('notice-revoked');
  },
  { scalesFonts: false },
);

defineTour('The background row in Settings', async (preview, inspect) => {
  await preview.open();
  await changeAccess(preview, { backgroundPermission: 'blocked' });
  await preview.openScreen('settings');
  await inspect('background-row');
  // Each change between the tablet and phone layouts resets the scroll offset.
  await preview
    .getControl(preview.t('location.openSettings'))
    .evaluate((button) => button.scrollIntoView({ block: 'center' }));
  await inspect('background-row-scrolled', { isPhoneOnly: true });
});
