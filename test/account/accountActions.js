import { screen } from '@testing-library/react-native';
import { triggerEvent } from '../renderApp';
import { pressButton } from '../userActions';

export async function fillField(user, label, text) {
  await user.paste(await screen.findByLabelText(label), text);
}

export async function signInWithPassword(
  user,
  email = 'sanne@voorbeeld.nl',
  password = 'correct horse',
) {
  await fillField(user, 'E-mail address', email);
  await fillField(user, 'Password', password);
  await pressButton(user, 'Sign in');
}

export async function openMyPolicy(user) {
  await pressButton(user, 'Profile');
  await pressButton(user, /My policy/);
}

/** Returns the URL of a valid magic link, as if the server had e-mailed it. */
export function createMagicLink(api, purpose = 'sign_in') {
  api.state.magicLinks.push({
    code: 'valid-code',
    email: api.state.user.email,
    purpose,
  });
  return getLatestMagicLink(api);
}

export const getLatestMagicLink = api =>
  `https://api.ritpas.test/sign-in?code=${api.state.magicLinks.at(-1).code}`;

export const openLink = (platform, url) =>
  triggerEvent(() => platform.controls.openLink(url));

export const findMapTab = () =>
  screen.findByRole('tab', { name: 'Map', selected: true });
