import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { QueryState, Skeleton, SkeletonBlock } from '../common';
import { ApprovalNotes } from './ApprovalNotes';
import { ApproveButton } from './ApproveButton';
import { BackOutButton, DeclineButton } from './RequestButtons';

/** What approving `request` would do, above its buttons. `previewer` is from `useApprovalPreviewer`. */
export function ApprovalActions({ request, previewer }) {
  const { context, quota, previewApproval, queries } = previewer;
  const preview = useMemo(() => previewApproval?.([request]), [previewApproval, request]);
  const isColleague = useSelectedTeam().membershipId === request.colleague?.id;

  if (!preview) {
    const skeleton = (
      <Skeleton>
        <SkeletonBlock height={SIZES.touchTarget} />
        <SkeletonBlock height={SIZES.touchTarget} />
      </Skeleton>
    );
    return (
      <QueryState inline queries={queries} skeleton={skeleton}>
        {skeleton}
      </QueryState>
    );
  }

  return (
    <>
      <ApprovalNotes context={context} preview={preview} />
      <View style={styles.buttons}>
        <View style={styles.decline}>
          {isColleague ? <BackOutButton request={request} /> : <DeclineButton request={request} />}
        </View>
        <View style={styles.approve}>
          <ApproveButton compact requests={[request]} quota={quota} disabled={preview.isBlocked} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.md },
  decline: { flexGrow: 1 },
  approve: { flexGrow: 3 },
});
