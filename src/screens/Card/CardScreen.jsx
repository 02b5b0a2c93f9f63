import { useTranslation } from 'react-i18next';
import NavyHeader from '../../components/layout/NavyHeader';
import ScrollScreen from '../../components/layout/ScrollScreen';

export default function CardScreen() {
  const { t } = useTranslation();
  return <ScrollScreen header={<NavyHeader title={t('tabs.Card')} />} />;
}
