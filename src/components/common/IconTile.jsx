import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SIZE } from '../../config/theme';
import Icon from './Icon';

export default function IconTile({ icon, tone = 'primary' }) {
  const { dark, tones } = useTheme();
  const { text, container, solid } = tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: dark ? solid : container }]}>
      <Icon name={icon} color={dark ? 'onSolid' : text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: SIZE.iconTile,
    height: SIZE.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
