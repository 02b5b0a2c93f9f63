import { useTranslation } from 'react-i18next';
import AppText from '../common/AppText';

export default function StaleListNote({ style }) {
  const { t } = useTranslation('map');

  return (
    <AppText variant="caption" color="warning" style={style}>
      {t('staleList')}
    </AppText>
  );
}
