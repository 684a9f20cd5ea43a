import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/theme';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../layout/ListRow';
import { Sheet } from './Sheet';

/** A sheet of actions that closes when one is chosen. `items` holds `ListRow` props, or false. */
export function ActionSheet({ items, onDismiss, ...sheetProps }) {
  function handleItemPress(item) {
    onDismiss();
    item.onPress();
  }

  return (
    <Sheet onDismiss={onDismiss} {...sheetProps}>
      <View>
        {items.filter(Boolean).map((item) => (
          <ListRow
            key={item.title}
            showsChevron={false}
            {...item}
            onPress={() => handleItemPress(item)}
            style={styles.item}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** A header button that opens an `ActionSheet`. */
export function OverflowMenu({ title, items }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('common.moreOptions');
  return (
    <>
      <IconButton icon="dots-vertical" label={label} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={title}
        label={label}
        items={items}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  item: { minHeight: SIZES.button + SPACING.xs, paddingHorizontal: SPACING.xs, gap: SPACING.lg },
});
