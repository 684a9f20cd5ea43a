import { useTranslation } from 'react-i18next';

import { useMemberForm } from '../../hooks/staff/useMemberForm';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { useTeamToday } from '../../hooks/time/useTeamToday';
import { useRetainedItems } from '../../hooks/ui/useRetainedItems';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { listTermsChanges } from '../../scheduling/members/termsChanges';
import { getFirstName } from '../../scheduling/shifts/labels';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { getNameRules } from '../../utils/formRules';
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
import { FormerMember } from './FormerMember';
import { LinkRow } from './LinkRow';
import { MembershipMenu } from './MembershipMenu';
import { PatternRow } from './PatternRow';
import { EffectiveDateDialog } from './profile/EffectiveDateDialog';
import { OwnLimitsRow } from './profile/OwnLimitsRow';
import { PrivateDetailsCard } from './profile/PrivateDetailsCard';
import { ShiftTypesField } from './profile/ShiftTypesField';
import { SkillsField } from './profile/SkillsField';
import { TermsChangeList } from './profile/TermsChangeList';
import { RoleRow } from './RoleRow';
import { WorksShiftsCard } from './WorksShiftsCard';

function WorkSections({ form, member, queries, shiftTypes, upcomingChanges, isSelf }) {
  const { t } = useTranslation();
  const { control } = form;
  const members = queries.members.data;
  const leave = queries.leave.data;
  const leaveRequests = useRetainedItems(leave, ({ status }) => status === 'requested');
  const ranges = queries.availability.data.filter(({ membershipId }) => membershipId === member.id);
  const isNameOnly = member.userId === null;

  return (
    <>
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
      <TermsChangeList member={member} changes={upcomingChanges} />
      <SectionHeader
        title={t('staff.detail.canWork', { name: getFirstName(member.displayName) })}
      />
      <Card>
        <SkillsField form={form} skills={queries.skills.data} />
        {shiftTypes.length > 1 && (
          <ShiftTypesField
            control={control}
            member={member}
            shiftTypes={shiftTypes}
            skills={queries.skills.data}
          />
        )}
      </Card>
      <ListCard>
        <PatternRow
          control={control}
          patterns={queries.patterns.data}
          shiftTypes={queries.shiftTypes.data}
        />
        <AvailabilityRow membershipId={member.id} ranges={ranges} leave={leave} />
        <OwnLimitsRow member={member} shiftTypes={shiftTypes} />
        {isNameOnly ? (
          <LinkRow member={member} members={members} />
        ) : (
          <RoleRow member={member} members={members} isSelf={isSelf} />
        )}
      </ListCard>
    </>
  );
}

/** A member's `Screen`. `queries` holds the team's loaded resources by name. */
export function MemberEditor({ member, queries }) {
  const { t } = useTranslation();
  const isSelf = useSelectedTeam().membershipId === member.id;
  const today = useTeamToday();
  const skills = queries.skills.data;
  const shiftTypes = listActiveShiftTypes(queries.shiftTypes.data);
  const { form, isSaving, saveRecord, pendingUpdate, confirmUpdate, cancelUpdate } = useMemberForm(
    member,
    { skills, shiftTypes },
  );
  const guard = useUnsavedChangesGuard(form.formState.isDirty);

  const members = queries.members.data;
  const termsChanges = listTermsChanges(member);
  const upcomingChanges = termsChanges.filter(({ effectiveDate }) => effectiveDate > today);
  const pastChanges = termsChanges.slice(upcomingChanges.length);

  const handleSave = () => saveRecord({ onSuccess: guard.leaveScreen });

  return (
    <Screen
      title={member.displayName}
      queries={Object.values(queries)}
      actions={
        member.active && <MembershipMenu member={member} members={members} isSelf={isSelf} />
      }
      footer={
        (member.active || form.formState.isDirty) && (
          <Button requiresConnection loading={isSaving} onPress={handleSave}>
            {t('common.save')}
          </Button>
        )
      }
    >
      {member.active ? (
        <WorkSections
          form={form}
          member={member}
          queries={queries}
          shiftTypes={shiftTypes}
          upcomingChanges={upcomingChanges}
          isSelf={isSelf}
        />
      ) : (
        <FormerMember member={member} />
      )}
      <PrivateDetailsCard control={form.control} isActive={member.active} />
      {pastChanges.length > 0 && <SectionHeader title={t('staff.terms.history')} />}
      <TermsChangeList member={member} changes={pastChanges} />
      {pendingUpdate && (
        <EffectiveDateDialog
          member={member}
          update={pendingUpdate}
          onConfirm={confirmUpdate}
          onDismiss={cancelUpdate}
        />
      )}
      <UnsavedChangesDialog guard={guard} />
    </Screen>
  );
}
