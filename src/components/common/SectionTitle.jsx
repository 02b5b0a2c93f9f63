import { StyleSheet, View } from 'react-native';
import AppText from './AppText';

export default function SectionTitle({ title, detail, style }) {
  return (
    <View style={[styles.row, style]}>
      <AppText role="heading" variant="captionStrong" color="onSurfaceVariant">
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="captionStrong" color="onSurfaceVariant">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 4,
    paddingTop: 6,
  },
});
