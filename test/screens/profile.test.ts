import { screen } from '@testing-library/react-native';
import { stubError, stubResponse } from '../support/apiStub';
import { buildUser } from '../support/factories';
import { fillField, pressControls } from '../support/interactions';
import { renderApp } from '../support/renderApp';

async function openProfile() {
  const services = await renderApp({ user: buildUser() });
  await pressControls('Profile');
  return services;
}

async function submitPasswordChange() {
  await openProfile();
  await pressControls('Change password');
  await fillField('Current password', 'old-password');
  await fillField('New password', 'new-password');
  await pressControls('Save new password');
}

test('signing out deletes cached photos and PDFs', async () => {
  stubResponse('POST /auth/logout', '', 204);
  const services = await openProfile();

  await pressControls('Sign out', 'Sign out');

  expect(services.deleteCachedFiles).toHaveBeenCalled();
});

test('a saved display name appears on Profile', async () => {
  stubResponse('PATCH /me', buildUser({ displayName: 'calibre_12' }));
  await openProfile();
  await pressControls('Edit display name');
  await fillField('Display name', 'calibre_12');

  await pressControls('Save');

  expect(screen.getByText('calibre_12')).toBeOnTheScreen();
});

test('a password change returns to Profile without asking to discard', async () => {
  stubResponse('PUT /me/password', '', 204);

  await submitPasswordChange();

  expect(screen.getByText('Blocked accounts')).toBeOnTheScreen();
});

test('a wrong current password is explained', async () => {
  stubError('PUT /me/password', 403, 'wrong_password');

  await submitPasswordChange();

  expect(screen.getByText(/wrong_password/)).toBeOnTheScreen();
});
