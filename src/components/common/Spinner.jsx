import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** The label is on a View, because ActivityIndicator ignores `aria-label` on a phone. */
export default function Spinner({ color = 'primary', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View accessible aria-label={t('loading')} style={style}>
      <ActivityIndicator color={colors[color]} />
    </View>
  );
}
