import { useTranslation } from 'react-i18next';
import { Icon } from 'react-native-paper';

// On a phone, the operating system draws and translates this button.
const LABELS = { en: 'Add to wallet', nl: 'Voeg toe aan wallet' };

export default function WalletButton({ onPress }) {
  const { i18n } = useTranslation();
  const label = LABELS[i18n.language];

  return (
    <button className="wallet-button" aria-label={label} onClick={onPress}>
      <Icon source="wallet-outline" size={22} color="white" />
      {label}
    </button>
  );
}
