import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import useDiscardGuard from './useDiscardGuard';
import usePlatform from './usePlatform';
import useSchemaForm from './useSchemaForm';
import useToast from './useToast';

/**
 * The request and report forms. Both end with `chargeToken` in state `requested`; the screen closes
 * on that state, which also covers a reply that was lost.
 */
export default function useChargeTokenForm({
  chargeToken,
  schema,
  defaultValues,
  onValid,
  successMessage,
}) {
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const form = useSchemaForm({ schema, defaultValues, onValid });

  const isSent = chargeToken?.state === 'requested';
  const hasTypedAddress = Object.values(
    form.formState.dirtyFields.homeAddress ?? {},
  ).some(Boolean);
  const discardGuard = useDiscardGuard(hasTypedAddress && !isSent);

  useEffect(() => {
    if (isSent) {
      haptics.triggerFeedback('success');
      showToast(successMessage);
      navigation.goBack();
    }
  }, [haptics, isSent, navigation, showToast, successMessage]);

  return { ...form, discardGuard };
}
