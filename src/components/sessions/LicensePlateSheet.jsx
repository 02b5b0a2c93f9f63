import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useDeleteLicensePlateMutation,
  useSaveLicensePlateMutation,
} from '../../api/generated/api';
import useIsOnline from '../../hooks/useIsOnline';
import useSchemaForm from '../../hooks/useSchemaForm';
import { licensePlateSchema } from '../../utils/licensePlates';
import ModalSheet from '../common/ModalSheet';
import SubmitButton from '../common/SubmitButton';
import WriteNotice from '../common/WriteNotice';
import LicensePlateFields from './LicensePlateFields';
import SavedPlateRow from './SavedPlateRow';

/** Selects, adds and deletes saved plates. Deleting the selected plate calls `onSelect(null)`. */
export default function LicensePlateSheet({
  isVisible,
  plates,
  selectedPlate,
  onSelect,
  onDismiss,
}) {
  const { t } = useTranslation('sessions');
  const isOnline = useIsOnline();
  const [saveLicensePlate, saveResult] = useSaveLicensePlateMutation();
  const [deleteLicensePlate, deleteResult] = useDeleteLicensePlateMutation();
  const { control, reset, submitForm, isSubmitting } = useSchemaForm({
    schema: licensePlateSchema,
    defaultValues: { licensePlate: '', countryCode: 'NL' },
    onValid: addPlate,
  });

  function selectPlate(plate) {
    onSelect(plate);
    onDismiss();
  }

  async function addPlate(licensePlateRequest) {
    const { data } = await saveLicensePlate({ licensePlateRequest });
    if (data) {
      reset();
      selectPlate(data);
    }
  }

  async function deletePlate(plate) {
    const { error } = await deleteLicensePlate({ plateId: plate.id });
    if (!error && plate.id === selectedPlate.id) {
      onSelect(null);
    }
  }

  return (
    <ModalSheet
      isVisible={isVisible}
      title={t('plates.title')}
      onDismiss={onDismiss}
      footer={
        <SubmitButton
          label={t('plates.save')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {plates.length > 0 && (
        <View role="radiogroup" aria-label={t('plates.title')}>
          {plates.map(plate => (
            <SavedPlateRow
              key={plate.id}
              plate={plate}
              isSelected={plate.id === selectedPlate.id}
              canDelete={isOnline && !deleteResult.isLoading}
              onSelect={() => selectPlate(plate)}
              onDelete={() => deletePlate(plate)}
            />
          ))}
        </View>
      )}
      <LicensePlateFields
        control={control}
        autoFocus={plates.length === 0}
        onSubmit={submitForm}
      />
      <WriteNotice error={saveResult.error ?? deleteResult.error} />
    </ModalSheet>
  );
}
