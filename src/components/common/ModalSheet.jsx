import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../../config/theme';
import useDragToDismiss from '../../hooks/useDragToDismiss';
import useSpringValue from '../../hooks/useSpringValue';
import useThemedStyles from '../../hooks/useThemedStyles';
import ScreenFooter from '../layout/ScreenFooter';
import AppText from './AppText';
import IconButton from './IconButton';
import ModalBackdrop from './ModalBackdrop';
import SheetHandle from './SheetHandle';

const SLIDE_DISTANCE = 240;

export default function ModalSheet({
  isVisible,
  onDismiss,
  title,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const slideOffset = useSpringValue(isVisible ? 0 : SLIDE_DISTANCE, {
    initialValue: SLIDE_DISTANCE,
    overshootClamping: true,
  });
  const { dragOffset, panHandlers } = useDragToDismiss(onDismiss);

  return (
    <ModalBackdrop
      isVisible={isVisible}
      onDismiss={onDismiss}
      style={styles.layer}
    >
      <Animated.View
        style={[
          styles.sheet,
          {
            transform: [
              { translateY: slideOffset },
              { translateY: dragOffset },
            ],
          },
        ]}
      >
        <View {...panHandlers}>
          <SheetHandle />
          {title && (
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                variant="heading"
                maxFontSizeMultiplier={1.4}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton
                icon="close"
                label={t('actions.close')}
                color="onSurfaceVariant"
                onPress={onDismiss}
              />
            </View>
          )}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        <ScreenFooter>{footer}</ScreenFooter>
      </Animated.View>
    </ModalBackdrop>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    layer: { justifyContent: 'flex-end' },
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: RADIUS.sheet,
      borderTopRightRadius: RADIUS.sheet,
      backgroundColor: colors.surface,
    },
    titleRow: {
      flexDirection: 'row',
      alignItems: 'center',
      marginTop: -6,
      paddingLeft: SIZE.screenPadding,
      paddingRight: 4,
    },
    title: { flex: 1 },
    content: {
      gap: 12,
      paddingHorizontal: SIZE.screenPadding,
      paddingVertical: 6,
    },
  });
