import { Screen } from '../components/common';

export function MyShiftsScreen() {
  return <Screen />;
}
