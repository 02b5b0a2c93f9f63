import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListLicensePlatesQuery } from '../../api/generated/api';
import useStartSession from '../../hooks/useStartSession';
import AppText from '../common/AppText';
import Divider from '../common/Divider';
import Skeleton from '../common/Skeleton';
import ValueRow from '../common/ValueRow';
import EndTimePicker, { NO_END_TIME } from './EndTimePicker';
import LicensePlate from './LicensePlate';
import LicensePlateSheet from './LicensePlateSheet';
import OtherZoneNotice from './OtherZoneNotice';
import PaidHoursRow from './PaidHoursRow';
import ReminderRow from './ReminderRow';
import StartPanel from './StartPanel';

export default function ParkingPanel({ location, header, navigateButton }) {
  const { t } = useTranslation('sessions');
  const platesQuery = useListLicensePlatesQuery();
  const { startSession, isStarting, error } = useStartSession();
  const [chosenPlate, setChosenPlate] = useState(null);
  const [isPlateSheetVisible, setIsPlateSheetVisible] = useState(false);
  const [endTime, setEndTime] = useState(NO_END_TIME);

  const savedPlates = platesQuery.currentData?.items ?? [];
  const plate = chosenPlate ?? savedPlates[0];
  const { status, nextChange } = location.openingState;
  const openPlateSheet = () => setIsPlateSheetVisible(true);

  const startParking = () =>
    startSession({
      type: 'park',
      locationId: location.id,
      licensePlate: plate.licensePlate,
      licensePlateCountryCode: plate.countryCode,
      endsAt: endTime.endsAt,
    });

  const missingPlate = platesQuery.isLoading ? (
    <Skeleton width={116} height={30} radius={6} />
  ) : (
    <AppText variant="bodyStrong" color="primary">
      {t('plates.add')}
    </AppText>
  );

  return (
    <>
      <StartPanel
        type="park"
        header={header}
        navigateButton={navigateButton}
        isStarting={isStarting}
        error={error}
        onStart={plate ? startParking : openPlateSheet}
      >
        <Divider />
        <ValueRow label={t('plates.label')} onPress={openPlateSheet}>
          {plate ? <LicensePlate plate={plate} /> : missingPlate}
        </ValueRow>
        <OtherZoneNotice zone={location} />
        <Divider />
        <EndTimePicker
          value={endTime}
          paidUntil={status === 'open' ? nextChange : null}
          onChange={setEndTime}
        />
        <Divider />
        <PaidHoursRow periods={location.openingHours} />
        <Divider />
        <ReminderRow />
      </StartPanel>
      <LicensePlateSheet
        isVisible={isPlateSheetVisible}
        plates={savedPlates}
        selectedPlate={plate}
        onSelect={setChosenPlate}
        onDismiss={() => setIsPlateSheetVisible(false)}
      />
    </>
  );
}
