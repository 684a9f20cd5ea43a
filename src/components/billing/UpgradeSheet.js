import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useOffer, useUpgrade } from '../../hooks/teams/billing';
import { useSelectedTeam } from '../../hooks/teams/selectedTeam';
import { getErrorMessage } from '../../services/api/errorMessages';
import { useServices } from '../../services/ServicesContext';
import { showToast } from '../../services/toast';
import { Button, Note, Sheet } from '../common';
import { LegalLinks } from './LegalLinks';
import { ProOffer } from './ProOffer';

const TONES_BY_FAILURE_CODE = {
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  unconfirmed: 'warning',
  storeFailed: 'error',
  refused: 'error',
};

function FailureNote({ code, error }) {
  const { t } = useTranslation();
  return (
    <Note
      tone={TONES_BY_FAILURE_CODE[code]}
      title={t(`billing.failures.${code}.title`)}
      message={error ? getErrorMessage(error) : t(`billing.failures.${code}.message`)}
    />
  );
}

function OpenUpgradeSheet({ reason, onDismiss, onUpgraded }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { name, plan, proUntil } = useSelectedTeam();
  // A cached team can still read `pro` after its subscription has expired.
  const [initialProUntil] = useState(proUntil);
  const offerQuery = useOffer();
  const { upgradeTeam, pendingSource, failure } = useUpgrade();

  const handleUpgraded = useEffectEvent(() => {
    haptics.playSuccess();
    showToast({ type: 'success', message: t('billing.upgraded', { name }) });
    onDismiss();
    onUpgraded?.();
  });

  // The plan also changes when a kept receipt is resent, or when another manager pays.
  useEffect(() => {
    if (plan === 'pro' && proUntil !== initialProUntil) handleUpgraded();
  }, [plan, proUntil, initialProUntil]);

  function getButtonProps(source) {
    return {
      requiresConnection: true,
      loading: pendingSource === source,
      disabled: pendingSource !== null && pendingSource !== source,
      onPress: () => upgradeTeam(source),
    };
  }

  const purchaseButton = offerQuery.data && (
    <Button {...getButtonProps('purchase')}>{t('billing.upgrade')}</Button>
  );

  const footer = (
    <>
      {failure && <FailureNote {...failure} />}
      {failure?.code === 'unconfirmed' ? (
        <Button {...getButtonProps('unconfirmed')}>{t('common.retry')}</Button>
      ) : (
        purchaseButton
      )}
      <View style={styles.links}>
        <Button mode="text" compact {...getButtonProps('restore')}>
          {t('billing.restore')}
        </Button>
        <LegalLinks />
      </View>
    </>
  );

  return (
    <Sheet label={t('billing.title')} footer={footer} onDismiss={onDismiss}>
      {reason && <Note tone="warning" message={reason} />}
      <ProOffer teamName={name} offerQuery={offerQuery} />
    </Sheet>
  );
}

/**
 * The payment sheet for the selected team. `reason` tells the user why it opened. After an upgrade
 * it closes and calls `onUpgraded`.
 */
export function UpgradeSheet({ visible = true, ...props }) {
  return visible && <OpenUpgradeSheet {...props} />;
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
