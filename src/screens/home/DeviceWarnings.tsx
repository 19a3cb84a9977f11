import { Banner } from '../../components';
import { selectIsClockWrong } from '../../features/connectivity/connectivitySlice';
import { selectIsStorageFull } from '../../features/records/recordsSlice';
import { useAppSelector } from '../../hooks/useAppSelector';

export function DeviceWarnings() {
  const isStorageFull = useAppSelector(selectIsStorageFull);
  const isClockWrong = useAppSelector(selectIsClockWrong);
  return (
    <>
      {isStorageFull && (
        <Banner
          tone="danger"
          icon="database-alert-outline"
          title="This device's storage is full"
          message="Free up some space so that new work can be saved."
        />
      )}
      {isClockWrong && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title="This device's clock is wrong"
          message="Turn on automatic date and time in the device's settings."
        />
      )}
    </>
  );
}
