import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SIZE } from '../../config/theme';
import useAnnouncement from '../../hooks/useAnnouncement';
import Button from '../common/Button';
import ListRow from '../common/ListRow';

/** An empty or error state that is low enough for the half-open sheet. */
export default function SheetMessage({
  icon,
  tone = 'neutral',
  title,
  message,
  onRetry,
}) {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <View>
      <ListRow icon={icon} tone={tone} title={title} subtitle={message} />
      {onRetry && (
        <Button
          variant="tonal"
          icon="refresh"
          label={t('actions.retry')}
          onPress={() => onRetry()}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SIZE.screenPadding },
});
