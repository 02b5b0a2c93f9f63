import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

/**
 * A form of text fields that is validated by a yup `schema`. `submitForm` calls `onValid` with the
 * cast values, and ignores a second tap or return key while that call runs.
 */
export default function useSchemaForm({ schema, defaultValues, onValid }) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);

  async function submitForm() {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(values => {
        Keyboard.dismiss();
        return onValid(values);
      })();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { ...form, submitForm, isSubmitting: form.formState.isSubmitting };
}
