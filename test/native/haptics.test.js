import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from '../../native/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('plays %s as %s', (name, expectedType) => {
  haptics.triggerFeedback(name);

  expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});
