import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListCompanyUsersQuery } from '../../api/generated/api';
import useCurrentUser from '../../hooks/useCurrentUser';
import ModalSheet from '../common/ModalSheet';
import PickerField from '../common/PickerField';
import DriverList from './DriverList';

/** Lets an admin choose whose policy is shown. A freelancer has nobody to choose. */
export default function DriverPicker({ driver, onChange }) {
  const { t } = useTranslation('account');
  const currentUser = useCurrentUser();
  const [isOpen, setIsOpen] = useState(false);
  const { currentData, isError } = useListCompanyUsersQuery({ search: '' });
  // After an error, the sheet offers the retry.
  const isVisible = currentData ? currentData.items.length > 1 : isError;

  const getDriverName = ({ id, name, email }) =>
    id === currentUser.id ? t('driverPicker.self', { name }) : (name ?? email);

  function selectDriver(selectedDriver) {
    setIsOpen(false);
    onChange(selectedDriver);
  }

  if (!isVisible) {
    return null;
  }
  return (
    <>
      <PickerField
        label={t('driverPicker.label')}
        value={getDriverName(driver)}
        onPress={() => setIsOpen(true)}
      />
      <ModalSheet
        isVisible={isOpen}
        title={t('driverPicker.title')}
        onDismiss={() => setIsOpen(false)}
      >
        <DriverList
          selectedId={driver.id}
          getDriverName={getDriverName}
          onSelect={selectDriver}
        />
      </ModalSheet>
    </>
  );
}
