import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../config/theme';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';

const NAVIGATION_BUTTONS = {
  back: { icon: 'chevron-left', labelKey: 'actions.back' },
  close: { icon: 'close', labelKey: 'actions.close' },
  collapse: { icon: 'chevron-down', labelKey: 'actions.close' },
};

export default function TopBar({
  title,
  navigationIcon = 'back',
  onNavigate,
  trailing,
  isOnHeader = false,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const button = NAVIGATION_BUTTONS[navigationIcon];
  const color = isOnHeader ? 'onHeader' : 'onSurface';

  return (
    <View style={[styles.bar, !isOnHeader && { marginTop: insets.top + 4 }]}>
      {button && (
        <IconButton
          icon={button.icon}
          label={t(button.labelKey)}
          color={color}
          onPress={onNavigate ?? (() => navigation.goBack())}
          style={styles.navigationButton}
        />
      )}
      <View style={styles.title}>
        {Boolean(title) && (
          <AppText
            role="heading"
            variant="subheading"
            color={color}
            maxFontSizeMultiplier={1.5}
            numberOfLines={2}
          >
            {title}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZE.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: SIZE.screenPadding,
  },
  navigationButton: { marginLeft: -10 },
  title: { flex: 1 },
});
