import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZE } from '../../config/theme';
import Card from './Card';
import Skeleton from './Skeleton';

export default function ListSkeleton({ rowCount = 4, style }) {
  const { t } = useTranslation();

  return (
    <Card
      accessible
      hasDividers
      role="progressbar"
      aria-label={t('loading')}
      style={style}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton
            width={SIZE.iconTile}
            height={SIZE.iconTile}
            radius={RADIUS.tile}
          />
          <View style={styles.texts}>
            <Skeleton width="70%" />
            <Skeleton width="45%" height={11} />
          </View>
          <Skeleton width={52} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  texts: { flex: 1, gap: 8 },
});
