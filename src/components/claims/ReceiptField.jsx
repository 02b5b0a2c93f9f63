import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetDraftFileUriQuery } from '../../api/claimsApi';
import useHasLargeText from '../../hooks/useHasLargeText';
import useReceiptCapture from '../../hooks/useReceiptCapture';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import ReceiptThumbnail from './ReceiptThumbnail';

const ADDED = {
  icon: 'check-circle',
  color: 'success',
  titleKey: 'receipt.added',
  messageKey: 'receipt.checkLegibility',
  cameraKey: 'receipt.retake',
};
const MISSING = {
  icon: 'alert-circle',
  color: 'error',
  titleKey: 'receipt.missing',
  messageKey: 'validation.receiptRequired',
  cameraKey: 'receipt.takePhoto',
};

export default function ReceiptField({ control, disabled }) {
  const { t } = useTranslation('claims');
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { field } = useController({ control, name: 'receiptPath' });
  const { currentData: uri, isError } = useGetDraftFileUriQuery(
    field.value ?? skipToken,
  );
  const { captureReceipt, activeSource } = useReceiptCapture(field.onChange);
  const state = field.value === null || isError ? MISSING : ADDED;

  const getButtonProps = source => ({
    variant: hasLargeText ? 'tonal' : 'text',
    size: 'small',
    isLoading: activeSource === source,
    disabled,
    onPress: () => captureReceipt(source),
    style: !hasLargeText && styles.inlineButton,
  });

  return (
    <Card style={[styles.card, !hasLargeText && styles.inlineCard]}>
      <Touchable
        aria-label={t('receipt.view')}
        disabled={!uri}
        onPress={() => navigation.navigate('ReceiptViewer', { uri })}
      >
        <ReceiptThumbnail
          uri={uri}
          style={[styles.photo, hasLargeText && styles.widePhoto]}
        />
      </Touchable>
      <View style={!hasLargeText && styles.inlineTexts}>
        <View style={styles.titleRow}>
          <Icon name={state.icon} size={18} color={state.color} />
          <AppText
            variant="bodyStrong"
            color={state.color}
            style={styles.title}
          >
            {t(state.titleKey)}
          </AppText>
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {t(state.messageKey)}
        </AppText>
        <View
          style={hasLargeText ? styles.stackedButtons : styles.inlineButtons}
        >
          <Button
            icon="camera-retake-outline"
            label={t(state.cameraKey)}
            {...getButtonProps('camera')}
          />
          <Button
            icon="image-outline"
            label={t('receipt.choose')}
            {...getButtonProps('library')}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12 },
  inlineCard: { flexDirection: 'row', alignItems: 'center' },
  photo: { width: 84, height: 106 },
  widePhoto: { width: '100%' },
  inlineTexts: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: 2,
  },
  title: { flexShrink: 1 },
  stackedButtons: { gap: 8, marginTop: 8 },
  inlineButtons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 14,
    marginBottom: -8,
  },
  inlineButton: { paddingHorizontal: 0 },
});
