import { useTranslation } from 'react-i18next';
import { createFormatters } from '../utils/formatters';

export default function useFormatters() {
  const { i18n } = useTranslation();
  return createFormatters(i18n.language);
}
