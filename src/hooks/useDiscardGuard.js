import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** Intercepts leaving the screen while `isDirty`. Returns the props of the ConfirmDialog that asks. */
export default function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  return {
    isVisible: blockedAction !== null,
    onConfirm: () => {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
    onDismiss: () => setBlockedAction(null),
  };
}
