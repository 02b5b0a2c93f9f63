import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../common/Chip';
import ChipGroup from '../common/ChipGroup';
import FieldMessage from '../common/FieldMessage';
import FormDateField from '../common/FormDateField';
import SectionTitle from '../common/SectionTitle';

const REASON_ICONS = {
  lost: 'help-circle-outline',
  stolen: 'shield-alert-outline',
};

export default function IncidentFields({ control }) {
  const { t } = useTranslation('card');
  const { field, fieldState } = useController({ control, name: 'reason' });

  return (
    <>
      <SectionTitle title={t('report.reason')} />
      <View>
        <ChipGroup label={t('report.reason')}>
          {Object.entries(REASON_ICONS).map(([reason, icon]) => (
            <Chip
              key={reason}
              icon={icon}
              label={t(`report.reasons.${reason}`)}
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipGroup>
        <FieldMessage
          errorText={fieldState.error && t(fieldState.error.message)}
        />
      </View>
      <FormDateField
        control={control}
        name="incidentDate"
        label={t('report.date')}
      />
    </>
  );
}
