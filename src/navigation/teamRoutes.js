import { AvailabilityScreen } from '../screens/availability/AvailabilityScreen';
import { StaffAvailabilityScreen } from '../screens/availability/StaffAvailabilityScreen';
import { MyShiftsScreen } from '../screens/myShifts/MyShiftsScreen';
import { ShiftDetailScreen } from '../screens/myShifts/ShiftDetailScreen';
import { ShiftRequestsScreen } from '../screens/requests/ShiftRequestsScreen';
import { SwapShiftScreen } from '../screens/requests/SwapShiftScreen';
import { AcknowledgmentsScreen } from '../screens/review/AcknowledgmentsScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { AutoFillScreen } from '../screens/roster/AutoFillScreen';
import { DayNoteScreen } from '../screens/roster/DayNoteScreen';
import { NewRosterScreen } from '../screens/roster/NewRosterScreen';
import { CoverEditorScreen } from '../screens/setup/CoverEditorScreen';
import { PatternEditorScreen } from '../screens/setup/PatternEditorScreen';
import { PatternMembersScreen } from '../screens/setup/PatternMembersScreen';
import { ReadyMadePatternsScreen } from '../screens/setup/ReadyMadePatternsScreen';
import { ReadyMadeShiftsScreen } from '../screens/setup/ReadyMadeShiftsScreen';
import { ShiftTypeEditorScreen } from '../screens/setup/ShiftTypeEditorScreen';
import { AddStaffScreen } from '../screens/staff/AddStaffScreen';
import { StaffDetailScreen } from '../screens/staff/StaffDetailScreen';
import { TeamSettingsScreen } from '../screens/teams/TeamSettingsScreen';
import { WorkingRulesScreen } from '../screens/workplace/WorkingRulesScreen';

/** Screens that act on the selected team. */
export const TEAM_ROUTES = [
  { name: 'Availability', component: AvailabilityScreen },
  { name: 'StaffAvailability', component: StaffAvailabilityScreen },
  { name: 'MyShifts', component: MyShiftsScreen },
  { name: 'ShiftDetail', component: ShiftDetailScreen },
  { name: 'ShiftRequests', component: ShiftRequestsScreen },
  { name: 'SwapShift', component: SwapShiftScreen },
  { name: 'Acknowledgments', component: AcknowledgmentsScreen },
  { name: 'Review', component: ReviewScreen },
  { name: 'AutoFill', component: AutoFillScreen },
  { name: 'DayNote', component: DayNoteScreen },
  { name: 'NewRoster', component: NewRosterScreen },
  { name: 'CoverEditor', component: CoverEditorScreen },
  { name: 'PatternEditor', component: PatternEditorScreen },
  { name: 'PatternMembers', component: PatternMembersScreen },
  { name: 'ReadyMadePatterns', component: ReadyMadePatternsScreen },
  { name: 'ReadyMadeShifts', component: ReadyMadeShiftsScreen },
  { name: 'ShiftTypeEditor', component: ShiftTypeEditorScreen },
  { name: 'AddStaff', component: AddStaffScreen },
  { name: 'StaffDetail', component: StaffDetailScreen },
  { name: 'TeamSettings', component: TeamSettingsScreen },
  { name: 'WorkingRules', component: WorkingRulesScreen },
];
