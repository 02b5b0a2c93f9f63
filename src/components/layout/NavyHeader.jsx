import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE } from '../../config/theme';
import useThemedStyles from '../../hooks/useThemedStyles';
import AppText from '../common/AppText';
import HeaderCircle from './HeaderCircle';
import ProfileButton from './ProfileButton';

const OVERSCROLL_HEIGHT = 1000;

/** A tab passes `title`, a stack screen `topBar`. The next sibling covers `overlap` points of it. */
export default function NavyHeader({
  title,
  topBar,
  overlap = 0,
  style,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();

  return (
    <View style={{ marginBottom: -overlap }}>
      <View style={styles.overscroll} />
      <View style={{ paddingTop: insets.top + 4, paddingBottom: overlap + 18 }}>
        <View style={[StyleSheet.absoluteFill, styles.background]}>
          <HeaderCircle corner="topRight" />
          <HeaderCircle corner="bottomLeft" />
        </View>
        {topBar}
        <View style={[styles.content, style]}>
          {title && (
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                variant="title"
                color="onHeader"
                style={styles.title}
              >
                {title}
              </AppText>
              <ProfileButton isOnHeader />
            </View>
          )}
          {children}
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    // Fills the area that an iOS scroll view reveals when it bounces.
    overscroll: {
      position: 'absolute',
      top: -OVERSCROLL_HEIGHT,
      left: 0,
      right: 0,
      height: OVERSCROLL_HEIGHT,
      backgroundColor: colors.header,
    },
    background: {
      overflow: 'hidden',
      borderBottomLeftRadius: RADIUS.header,
      borderBottomRightRadius: RADIUS.header,
      backgroundColor: colors.header,
    },
    content: { gap: 12, paddingHorizontal: SIZE.screenPadding },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      marginRight: -4,
    },
    title: { flex: 1 },
  });
