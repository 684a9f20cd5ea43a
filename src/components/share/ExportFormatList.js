import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { SPACING } from '../../constants/theme';
import { ListRow, Note, ShiftIcon } from '../common';

/** The rows of a share sheet. Each of `formats` is `{ icon, colour, title, hint, shareContent }`. */
export function ExportFormatList({ formats, onShared }) {
  const { t } = useTranslation();
  const [pendingTitle, setPendingTitle] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);

  async function handleShare({ title, shareContent }) {
    setPendingTitle(title);
    setHasFailed(false);
    try {
      await shareContent();
      onShared();
    } catch {
      setHasFailed(true);
      setPendingTitle(null);
    }
  }

  return (
    <>
      {hasFailed && <Note tone="error" message={t('share.failed')} />}
      <View>
        {formats.map((format) => (
          <ListRow
            key={format.title}
            leading={<ShiftIcon shiftType={{ colour: format.colour }} icon={format.icon} />}
            title={format.title}
            subtitle={format.hint}
            trailing={format.title === pendingTitle && <ActivityIndicator />}
            disabled={pendingTitle !== null}
            onPress={() => handleShare(format)}
            style={styles.row}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.xxs },
});
