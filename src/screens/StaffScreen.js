import { Screen } from '../components/common';

export function StaffScreen() {
  return <Screen />;
}
