import { Screen } from '../components/common';

export function AvailabilityScreen() {
  return <Screen />;
}
