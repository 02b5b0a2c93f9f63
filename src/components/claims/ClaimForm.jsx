import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { MAX_CLAIM_NOTE_LENGTH } from '../../config/claims';
import useBudget from '../../hooks/useBudget';
import useClaimForm from '../../hooks/useClaimForm';
import useDraftErrorMessage from '../../hooks/useDraftErrorMessage';
import useDuplicateWarning from '../../hooks/useDuplicateWarning';
import useIsOnline from '../../hooks/useIsOnline';
import { removeDraft } from '../../services/claimDrafts';
import Button from '../common/Button';
import ConfirmDialog from '../common/ConfirmDialog';
import FormDateField from '../common/FormDateField';
import FormTextField from '../common/FormTextField';
import IconButton from '../common/IconButton';
import Notice from '../common/Notice';
import OfflineNotice from '../common/OfflineNotice';
import ScrollScreen from '../layout/ScrollScreen';
import TopBar from '../layout/TopBar';
import AmountField from './AmountField';
import CategoryField from './CategoryField';
import ReceiptField from './ReceiptField';

export default function ClaimForm({ draft }) {
  const { t } = useTranslation('claims');
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const availableCents = useBudget('expense')?.availableCents;
  const { control, hasErrors, isSubmitting, hasSaveFailed, submitForm } =
    useClaimForm(draft);
  const refusalMessage = useDraftErrorMessage(draft);
  const duplicateWarning = useDuplicateWarning(draft);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  // Offline, the stored budget may be last month's.
  const isBudgetExhausted = isOnline && !isSubmitting && availableCents <= 0;
  const errorMessage = [
    hasSaveFailed && t('form.saveFailed'),
    isBudgetExhausted && t('errors:budget_exhausted'),
    refusalMessage,
  ].find(Boolean);
  const fieldProps = { control, disabled: isSubmitting };

  return (
    <ScrollScreen
      topBar={
        <TopBar
          title={t(draft.rejectReason ? 'form.correctionTitle' : 'form.title')}
          navigationIcon="close"
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={t('deleteDraft.action')}
              color="onSurfaceVariant"
              disabled={isSubmitting}
              onPress={() => setIsDeleteDialogVisible(true)}
              style={styles.deleteButton}
            />
          }
        />
      }
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          <Button
            label={t(isOnline ? 'form.submit' : 'form.saveDraft')}
            isLoading={isSubmitting}
            disabled={hasErrors || isBudgetExhausted}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <OfflineNotice message={t('form.offline')} />
      {draft.rejectReason && (
        <Notice
          tone="error"
          message={t('rejectedBecause', { reason: draft.rejectReason })}
        />
      )}
      <ReceiptField {...fieldProps} />
      <AmountField {...fieldProps} availableCents={availableCents} />
      {duplicateWarning && (
        <Notice icon="content-duplicate" message={duplicateWarning} />
      )}
      <FormDateField {...fieldProps} name="date" label={t('form.date')} />
      <CategoryField {...fieldProps} />
      <FormTextField
        multiline
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        maxLength={MAX_CLAIM_NOTE_LENGTH}
        readOnly={isSubmitting}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDeleteDialogVisible}
        icon="trash-can-outline"
        title={t('deleteDraft.title')}
        message={t('deleteDraft.message')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={() => {
          setIsDeleteDialogVisible(false);
          dispatch(removeDraft(draft.id));
        }}
        onDismiss={() => setIsDeleteDialogVisible(false)}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  deleteButton: { marginRight: -10 },
});
