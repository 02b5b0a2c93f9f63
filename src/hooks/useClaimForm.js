import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch } from 'react-redux';
import { editDraft, submitDraft } from '../services/claimDrafts';
import { claimSchema } from '../utils/claimSchema';
import usePlatform from './usePlatform';
import useToast from './useToast';

/** The form of a claim draft. Every change is stored, so leaving the form loses nothing. */
export default function useClaimForm({ id, values }) {
  const { t } = useTranslation('claims');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, formState, handleSubmit, watch } = useForm({
    resolver: yupResolver(claimSchema),
    defaultValues: values,
    mode: 'onChange',
  });

  useEffect(() => {
    const subscription = watch((changedValues, { type }) => {
      if (type === 'change') {
        dispatch(editDraft(id, { ...changedValues }));
      }
    });
    return subscription.unsubscribe;
  }, [dispatch, id, watch]);

  async function sendOrSave() {
    Keyboard.dismiss();
    setHasSaveFailed(false);
    try {
      const isSavedForLater = await dispatch(submitDraft(id));
      if (isSavedForLater && navigation.isFocused()) {
        haptics.triggerFeedback('success');
        showToast(t('toasts.savedAsDraft'));
        navigation.popTo('Tabs', { screen: 'Expenses' });
      }
    } catch {
      haptics.triggerFeedback('error');
      setHasSaveFailed(true);
    }
  }

  function reportInvalidField(errors) {
    haptics.triggerFeedback('error');
    // An invalid amount receives the focus. Any other field may be outside the viewport.
    if (!errors.amount) {
      showToast(t(Object.values(errors)[0].message), 'error');
    }
  }

  return {
    control,
    hasErrors: Object.keys(formState.errors).length > 0,
    isSubmitting: formState.isSubmitting,
    hasSaveFailed,
    submitForm: handleSubmit(sendOrSave, reportInvalidField),
  };
}
