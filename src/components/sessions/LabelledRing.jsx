import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import ProgressRing from './ProgressRing';

const COMPACT_WINDOW_HEIGHT = 700;
const REGULAR_LAYOUT = {
  size: 244,
  energy: 'hero',
  timer: 'display',
  status: 'heading',
};
const COMPACT_LAYOUT = {
  size: 184,
  energy: 'display',
  timer: 'figure',
  status: 'label',
};

/** `kind` selects the type size of `value`. The ring cannot grow, so its text barely scales. */
export default function LabelledRing({
  kind,
  icon,
  color = 'accent',
  value,
  caption,
  ...ringProps
}) {
  const { height } = useWindowDimensions();
  const layout =
    height < COMPACT_WINDOW_HEIGHT ? COMPACT_LAYOUT : REGULAR_LAYOUT;

  return (
    <ProgressRing size={layout.size} color={color} {...ringProps}>
      <View accessible style={styles.content}>
        <Icon name={icon} size={layout.size / 8} color={color} />
        <AppText
          variant={layout[kind]}
          color="onHeader"
          align="center"
          maxFontSizeMultiplier={1}
          style={kind === 'status' && styles.status}
        >
          {value}
        </AppText>
        {Boolean(caption) && (
          <AppText
            color="onHeaderVariant"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.caption}
          >
            {caption}
          </AppText>
        )}
      </View>
    </ProgressRing>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', paddingBottom: 10 },
  status: { marginTop: 6, paddingHorizontal: '8%' },
  caption: { paddingHorizontal: 8 },
});
