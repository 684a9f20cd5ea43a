import { Screen } from '../components/common';

export function RosterScreen() {
  return <Screen />;
}
