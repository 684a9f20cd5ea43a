import { useTranslation } from 'react-i18next';

import { useRecordForm } from '../../hooks/api/useRecordForm';
import { useUpdateMember } from '../../hooks/staff/members';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useRetainedItems } from '../../hooks/ui/useRetainedItems';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { getNameRules } from '../../utils/formRules';
import { pickFields } from '../../utils/recordChanges';
import {
  Button,
  Card,
  ListCard,
  Screen,
  SectionHeader,
  TextField,
  UnsavedChangesDialog,
  WeekdaysField,
} from '../common';
import { AvailabilityRow } from './AvailabilityRow';
import { ContractFields } from './ContractFields';
import { LeaveRequestCard } from '../leave/LeaveRequestCard';
import { LinkRow } from './LinkRow';
import { MembershipMenu } from './MembershipMenu';
import { PatternRow } from './PatternRow';
import { RoleRow } from './RoleRow';
import { WorksShiftsCard } from './WorksShiftsCard';

const FIELD_NAMES = [
  'displayName',
  'contract',
  'weeklyHoursTarget',
  'fixedDays',
  'patternId',
  'patternOffsetDays',
  'worksShifts',
  'rowHidden',
];

/** The name of a member with an account is theirs to change. */
function getEditableValues({ displayName, ...workSettings }, member) {
  if (member.userId !== null) return workSettings;
  return { displayName: displayName.trim(), ...workSettings };
}

/** The `Screen` of an active member. `queries` holds the team's loaded resources by name. */
export function MemberEditor({ member, queries }) {
  const { t } = useTranslation();
  const isSelf = useSelectedTeam().membershipId === member.id;
  const { form, isSaving, saveRecord } = useRecordForm({
    record: member,
    toValues: (record) => pickFields(record, FIELD_NAMES),
    toFields: (values) => getEditableValues(values, member),
    updateMutation: useUpdateMember(),
  });
  const { control } = form;
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  const members = queries.members.data;
  const leave = queries.leave.data;
  const leaveRequests = useRetainedItems(leave, ({ status }) => status === 'requested');
  const ranges = queries.availability.data.filter(({ membershipId }) => membershipId === member.id);
  const isNameOnly = member.userId === null;

  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  return (
    <Screen
      title={member.displayName}
      queries={Object.values(queries)}
      actions={<MembershipMenu member={member} members={members} isSelf={isSelf} />}
      footer={
        <Button requiresConnection loading={isSaving} onPress={handleSave}>
          {t('common.save')}
        </Button>
      }
    >
      {leaveRequests.map((entry) => (
        <LeaveRequestCard key={entry.id} entry={entry} />
      ))}
      {isNameOnly && (
        <Card>
          <TextField
            control={control}
            name="displayName"
            label={t('staff.detail.name')}
            rules={getNameRules()}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
          />
        </Card>
      )}
      {member.role === 'manager' && <WorksShiftsCard form={form} />}
      <SectionHeader title={t('staff.contract')} />
      <Card>
        <ContractFields control={control} />
        <WeekdaysField control={control} name="fixedDays" label={t('staff.detail.fixedDays')} />
      </Card>
      <ListCard>
        <PatternRow
          control={control}
          patterns={queries.patterns.data}
          shiftTypes={queries.shiftTypes.data}
        />
        <AvailabilityRow membershipId={member.id} ranges={ranges} leave={leave} />
        {isNameOnly ? (
          <LinkRow member={member} members={members} />
        ) : (
          <RoleRow member={member} members={members} isSelf={isSelf} />
        )}
      </ListCard>
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
