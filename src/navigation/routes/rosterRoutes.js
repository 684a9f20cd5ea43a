import { DayNoteScreen } from '../../screens/DayNoteScreen';
import { NewRosterScreen } from '../../screens/NewRosterScreen';

export const rosterRoutes = [
  { name: 'NewRoster', component: NewRosterScreen },
  { name: 'DayNote', component: DayNoteScreen },
];
