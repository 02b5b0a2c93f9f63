import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SERVICE_ICONS } from '../../config/services';
import useFormatters from '../../hooks/useFormatters';
import Card from '../common/Card';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import StatusBadge from '../common/StatusBadge';
import SubmitButton from '../common/SubmitButton';
import ActivateTokenSheet from './ActivateTokenSheet';
import ChargeTokenProgress from './ChargeTokenProgress';

function ReportedTokenRow({ token }) {
  const { t } = useTranslation('card');
  const { formatDate } = useFormatters();
  return (
    <ListRow
      accessible
      title={token.printedNumber}
      subtitle={t(`token.reported.${token.reason}`, {
        date: formatDate(token.reportedAt),
      })}
      badge={<StatusBadge icon="lock" tone="error" label={t('card.blocked')} />}
    />
  );
}

export default function ChargeTokenCard({ chargeToken }) {
  const { t } = useTranslation('card');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const [isActivationVisible, setIsActivationVisible] = useState(false);
  const { deliveryAddress, printedNumber, replacedToken, shippedAt, state } =
    chargeToken;
  const isReplacement = replacedToken?.state === 'reported_lost';

  return (
    <>
      <Card hasDividers>
        <View style={styles.summary}>
          <ListRow
            accessible
            icon={SERVICE_ICONS.charge}
            tone="charge"
            title={t(`token.${state}.title`, {
              context: isReplacement ? 'replacement' : undefined,
            })}
            subtitle={t(`token.${state}.subtitle`, {
              ...deliveryAddress,
              printedNumber,
              date: shippedAt && formatDate(shippedAt),
            })}
            style={styles.summaryRow}
          />
          {state === 'none' ? (
            <SubmitButton
              variant="tonal"
              size="small"
              label={t('request.submit')}
              onPress={() => navigation.navigate('ChargeTokenRequest')}
            />
          ) : (
            <ChargeTokenProgress state={state} />
          )}
          {state === 'shipped' && (
            <SubmitButton
              variant="tonal"
              size="small"
              label={t('activation.open')}
              onPress={() => setIsActivationVisible(true)}
            />
          )}
        </View>
        {isReplacement && <ReportedTokenRow token={replacedToken} />}
        {['shipped', 'active'].includes(state) && (
          <ListRow
            leading={<Icon name="alert-circle-outline" color="error" />}
            title={t('report.title')}
            titleColor="error"
            hasChevron
            onPress={() => navigation.navigate('ChargeTokenReport')}
          />
        )}
      </Card>
      <ActivateTokenSheet
        isVisible={isActivationVisible && state === 'shipped'}
        onDismiss={() => setIsActivationVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 12, paddingHorizontal: 16, paddingVertical: 14 },
  summaryRow: { paddingHorizontal: 0, paddingVertical: 0 },
});
