import { CoverEditorScreen } from '../../screens/CoverEditorScreen';
import { PatternEditorScreen } from '../../screens/PatternEditorScreen';
import { PatternMembersScreen } from '../../screens/PatternMembersScreen';
import { ReadyMadePatternsScreen } from '../../screens/ReadyMadePatternsScreen';
import { ReadyMadeShiftsScreen } from '../../screens/ReadyMadeShiftsScreen';
import { ShiftTypeEditorScreen } from '../../screens/ShiftTypeEditorScreen';

export const setupRoutes = [
  { name: 'ShiftTypeEditor', component: ShiftTypeEditorScreen },
  { name: 'CoverEditor', component: CoverEditorScreen },
  { name: 'PatternEditor', component: PatternEditorScreen },
  { name: 'PatternMembers', component: PatternMembersScreen },
  { name: 'ReadyMadeShifts', component: ReadyMadeShiftsScreen },
  { name: 'ReadyMadePatterns', component: ReadyMadePatternsScreen },
];
