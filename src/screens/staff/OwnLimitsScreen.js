import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, ToneText } from '../../components/common';
import { RuleList } from '../../components/setup/rules/RuleList';
import { MissingMember } from '../../components/staff/MissingMember';
import { ShiftLimitList } from '../../components/staff/profile/ShiftLimitList';
import { SPACING } from '../../constants/theme';
import { useShiftTypes } from '../../hooks/setup/shiftTypes';
import { useMembers, useUpdateMember } from '../../hooks/staff/members';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { getFirstName } from '../../scheduling/shifts/labels';
import { listActiveShiftTypes } from '../../scheduling/shifts/shifts';
import { buildUpdate } from '../../utils/recordChanges';

function OwnLimits({ member, shiftTypes, initialSetting }) {
  const { t } = useTranslation();
  const team = useSelectedTeam();
  const updateMember = useUpdateMember();

  function saveFields(fields, options) {
    const update = buildUpdate(member, fields);
    if (update) updateMember.mutate({ id: member.id, ...update }, options);
    else options.onSuccess();
  }

  return (
    <>
      <ToneText variant="bodyMedium" style={styles.intro}>
        {t('staff.limits.intro', { name: getFirstName(member.displayName) })}
      </ToneText>
      <RuleList
        rules={member.rules}
        inheritedRules={team.rules}
        initialSetting={initialSetting}
        isSaving={updateMember.isPending}
        onChange={(setting, value, options) =>
          saveFields({ rules: { ...member.rules, [setting]: value } }, options)
        }
      />
      {shiftTypes.length > 0 && (
        <ShiftLimitList
          shiftLimits={member.shiftLimits}
          shiftTypes={shiftTypes}
          isSaving={updateMember.isPending}
          onChange={(shiftLimits, options) => saveFields({ shiftLimits }, options)}
        />
      )}
    </>
  );
}

/** A member's own working rules and shift limits. The `setting` parameter opens that rule. */
export function OwnLimitsScreen({ route }) {
  const { membershipId, setting } = route.params;
  const { t } = useTranslation();
  const membersQuery = useMembers();
  const shiftTypesQuery = useShiftTypes();
  const member = membersQuery.data?.find(({ id }) => id === membershipId);

  return (
    <Screen title={t('staff.limits.title')} queries={[membersQuery, shiftTypesQuery]}>
      {() =>
        member ? (
          <OwnLimits
            member={member}
            shiftTypes={listActiveShiftTypes(shiftTypesQuery.data)}
            initialSetting={setting}
          />
        ) : (
          <MissingMember />
        )
      }
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { paddingHorizontal: SPACING.xs },
});
