import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZE } from '../../config/theme';
import PullToRefresh from '../common/PullToRefresh';
import Screen from './Screen';

/** A form or detail screen. `topBar` and `footer` are pinned; `header`, a NavyHeader, scrolls. */
export default function ScrollScreen({
  topBar,
  header,
  footer,
  onRefresh,
  bottomInset,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const paddingBottom = (bottomInset ?? (footer ? 0 : insets.bottom)) + 12;

  return (
    <Screen variant={header ? 'navy' : 'plain'} footer={footer}>
      {topBar}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={
          onRefresh && (
            <PullToRefresh onRefresh={onRefresh} isOnHeader={Boolean(header)} />
          )
        }
        contentContainerStyle={styles.scrollContent}
      >
        {header}
        <View
          style={[
            styles.content,
            header && styles.contentBelowHeader,
            { paddingBottom },
            contentStyle,
          ]}
        >
          {children}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: 12,
    paddingHorizontal: SIZE.screenPadding,
    paddingTop: 4,
  },
  contentBelowHeader: { paddingTop: 14 },
});
