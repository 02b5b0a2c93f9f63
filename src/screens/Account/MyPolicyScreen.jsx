import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../components/layout/ScrollScreen';
import TopBar from '../../components/layout/TopBar';

export default function MyPolicyScreen() {
  const { t } = useTranslation('account');
  return <ScrollScreen topBar={<TopBar title={t('policy.title')} />} />;
}
