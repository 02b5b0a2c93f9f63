import { useState } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A list's `refreshControl`. It spins for the user's own pull only, not for background refetches. */
export default function PullToRefresh({
  onRefresh,
  isOnHeader = false,
  style,
  ...controlProps
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={isOnHeader ? colors.onHeader : colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      progressViewOffset={isOnHeader ? insets.top : 0}
      style={[styles.control, style]}
      {...controlProps}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS the spinner would otherwise be behind the overscroll area of NavyHeader.
  control: { zIndex: 1 },
});
