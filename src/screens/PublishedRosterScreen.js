import { Screen } from '../components/common';

export function PublishedRosterScreen() {
  return <Screen />;
}
