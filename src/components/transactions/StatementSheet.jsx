import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequestStatementMutation } from '../../api/generated/api';
import useFormatters from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import { getAmsterdamDate } from '../../utils/dates';
import { getPreviousQuarter } from '../../utils/statementPeriods';
import AppText from '../common/AppText';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ModalSheet from '../common/ModalSheet';
import SubmitButton from '../common/SubmitButton';
import WriteNotice from '../common/WriteNotice';
import PeriodPicker from './PeriodPicker';

export default function StatementSheet({ isVisible, onDismiss }) {
  const { t } = useTranslation('transactions');
  const { formatMonthName } = useFormatters();
  const { haptics } = usePlatform();
  const [selectedPeriod, setSelectedPeriod] = useState(null);
  const period = selectedPeriod ?? getPreviousQuarter(getAmsterdamDate());
  const [requestStatement, { data: statement, error, isLoading, reset }] =
    useRequestStatementMutation();
  const periodName = period.quarter
    ? t('statement.quarterName', period)
    : `${formatMonthName(period.id)} ${period.year}`;

  async function handleSend() {
    const result = await requestStatement({
      statementRequest: { period: period.id },
    });
    haptics.triggerFeedback(result.error ? 'error' : 'success');
  }

  function handleDismiss() {
    onDismiss();
    reset();
  }

  if (statement) {
    return (
      <ModalSheet
        isVisible={isVisible}
        onDismiss={handleDismiss}
        footer={
          <Button label={t('common:actions.done')} onPress={handleDismiss} />
        }
      >
        <EmptyState
          isCompact
          icon="email-fast-outline"
          tone="success"
          title={t('statement.sentTitle')}
          message={t('statement.sentMessage', {
            period: periodName,
            email: statement.email,
          })}
        />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      onDismiss={handleDismiss}
      title={t('statement.title')}
      footer={
        <>
          <WriteNotice error={error} />
          <SubmitButton
            icon="email-outline"
            label={t('statement.send', { period: periodName })}
            isLoading={isLoading}
            onPress={handleSend}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{t('statement.description')}</AppText>
      <PeriodPicker
        selectedPeriod={period}
        disabled={isLoading}
        onSelect={setSelectedPeriod}
      />
    </ModalSheet>
  );
}
