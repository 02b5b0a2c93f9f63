import { StyleSheet, View } from 'react-native';
import { formatLicensePlate } from '../../utils/licensePlates';
import AppText from '../common/AppText';

// The colours of a real plate, in both themes.
const PLATE_COLORS = {
  band: '#0B3FB3',
  dutch: '#FFC917',
  foreign: '#F1F3F9',
  text: '#111111',
};
const MAX_FONT_SCALE = 1.4;

export default function LicensePlate({ plate }) {
  return (
    <View
      style={[styles.plate, plate.countryCode === 'NL' && styles.dutchPlate]}
    >
      <View style={styles.band}>
        <AppText
          variant="badge"
          color="onSolid"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.country}
        >
          {plate.countryCode}
        </AppText>
      </View>
      <AppText
        variant="label"
        color={PLATE_COLORS.text}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.characters}
      >
        {formatLicensePlate(plate)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: PLATE_COLORS.foreign,
  },
  dutchPlate: { backgroundColor: PLATE_COLORS.dutch },
  band: {
    justifyContent: 'flex-end',
    paddingHorizontal: 4,
    backgroundColor: PLATE_COLORS.band,
  },
  country: { fontSize: 9 },
  characters: {
    paddingHorizontal: 9,
    paddingVertical: 5,
    fontWeight: '700',
    letterSpacing: 1,
  },
});
