import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../common/ConfirmDialog';

/** The disclosure that the app stores require before a request for background location. */
export default function BackgroundLocationDialog(dialogProps) {
  const { t } = useTranslation('account');

  return (
    <ConfirmDialog
      icon="map-marker-radius-outline"
      title={t('backgroundLocation.disclosureTitle')}
      message={t('backgroundLocation.disclosure')}
      confirmLabel={t('common:actions.continue')}
      {...dialogProps}
    />
  );
}
