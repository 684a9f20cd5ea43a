import { Screen } from '../components/common';

export function TeamScreen() {
  return <Screen />;
}
