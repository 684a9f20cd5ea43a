import { Screen } from '../components/common';

export function SetupScreen() {
  return <Screen />;
}
