import HapticFeedback from 'react-native-haptic-feedback';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
};

export const haptics = {
  triggerFeedback: name => HapticFeedback.trigger(FEEDBACK_TYPES[name]),
};
