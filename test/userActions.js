import { screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

export const getButton = name => screen.getByRole('button', { name });

/** Presses the control, then renders the reply to its request and the refetch that follows. */
export async function pressControl(user, role, name) {
  await user.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
  await advanceTime(0);
}

export const pressButton = (user, name) => pressControl(user, 'button', name);
