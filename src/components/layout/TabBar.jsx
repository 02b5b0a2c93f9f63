import { useTranslation } from 'react-i18next';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SIZE } from '../../config/theme';
import usePlatform from '../../hooks/usePlatform';
import useSpringValue from '../../hooks/useSpringValue';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

const TAB_HEIGHT = 62;
const INDICATOR_SIZE = 58;
const INDICATOR_RISE = 16;

// `tablist` has no iOS trait, so VoiceOver would read the tabs as plain text.
const TAB_LIST_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** React Navigation's `tabBar`. Each tab sets the option `iconName`; `accessory` floats above it. */
export default function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  accessory,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { haptics } = usePlatform();
  const tabWidth = useSafeAreaFrame().width / state.routes.length;
  const translateX = useSpringValue(
    (state.index + 0.5) * tabWidth - INDICATOR_SIZE / 2,
  );
  const paddingBottom = Math.max(insets.bottom - 4, 4);
  const accessoryBottom =
    paddingBottom + TAB_HEIGHT - SIZE.tabBarOverlap + SIZE.tabBarClearance;
  const activeRoute = state.routes[state.index];
  const getIconName = route => descriptors[route.key].options.iconName;

  function selectTab(route) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (route !== activeRoute && !event.defaultPrevented) {
      haptics.triggerFeedback('selection');
      navigation.navigate(route.name);
    }
  }

  return (
    <>
      {accessory && (
        <View style={[styles.accessory, { bottom: accessoryBottom }]}>
          {accessory}
        </View>
      )}
      <View
        {...TAB_LIST_PROPS}
        collapsable={false}
        style={[styles.bar, { paddingBottom }]}
      >
        {state.routes.map(route => (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${route.name}`)}
            aria-selected={route === activeRoute}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            {route !== activeRoute && (
              <Icon name={getIconName(route)} size={24} />
            )}
            <AppText
              variant="badge"
              color={route === activeRoute ? 'primary' : 'onSurfaceVariant'}
              maxFontSizeMultiplier={1.15}
              numberOfLines={1}
              style={route !== activeRoute && styles.inactiveLabel}
            >
              {t(`tabs.${route.name}`)}
            </AppText>
          </Touchable>
        ))}
        <Animated.View
          style={[styles.indicator, { transform: [{ translateX }] }]}
        >
          <View style={styles.indicatorCircle}>
            <Icon name={getIconName(activeRoute)} size={24} color="onPrimary" />
          </View>
        </Animated.View>
      </View>
    </>
  );
}

const createStyles = ({ colors, shadows }) =>
  StyleSheet.create({
    accessory: {
      position: 'absolute',
      left: SIZE.screenPadding,
      right: SIZE.screenPadding,
      pointerEvents: 'box-none',
    },
    bar: {
      flexDirection: 'row',
      marginTop: -SIZE.tabBarOverlap,
      borderTopLeftRadius: SIZE.tabBarOverlap,
      borderTopRightRadius: SIZE.tabBarOverlap,
      backgroundColor: colors.surface,
      boxShadow: shadows.sheet,
    },
    tab: {
      flex: 1,
      height: TAB_HEIGHT,
      alignItems: 'center',
      justifyContent: 'flex-end',
      gap: 4,
      paddingBottom: 4,
    },
    inactiveLabel: { fontWeight: '500' },
    indicator: {
      position: 'absolute',
      top: -INDICATOR_RISE,
      left: 0,
      width: INDICATOR_SIZE,
      height: INDICATOR_SIZE,
      padding: 5,
      borderRadius: INDICATOR_SIZE / 2,
      backgroundColor: colors.surface,
      pointerEvents: 'none',
    },
    indicatorCircle: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: INDICATOR_SIZE / 2,
      backgroundColor: colors.primary,
    },
  });
