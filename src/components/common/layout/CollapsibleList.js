import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../controls/Button';

const COLLAPSED_COUNT = 3;
const PAGE_SIZE = 25;

/**
 * Renders the first few `items`, then a button that reveals a page at a time, so that a list of
 * hundreds never mounts at once.
 */
export function CollapsibleList({ items, getKey, renderItem, separator }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(COLLAPSED_COUNT);
  // One remaining item takes no more room than the button that would reveal it.
  const visibleItems = items.length <= limit + 1 ? items : items.slice(0, limit);
  const hiddenCount = items.length - visibleItems.length;

  return (
    <>
      {visibleItems.map((item, index) => (
        <Fragment key={getKey(item, index)}>
          {index > 0 && separator}
          {renderItem(item, index)}
        </Fragment>
      ))}
      {hiddenCount > 0 && (
        <Button
          mode="text"
          compact
          icon="chevron-down"
          onPress={() => setLimit(limit + PAGE_SIZE)}
          style={styles.button}
        >
          {hiddenCount > PAGE_SIZE + 1
            ? t('common.showMoreOfTotal', { count: PAGE_SIZE, total: hiddenCount })
            : t('common.showMore', { count: hiddenCount })}
        </Button>
      )}
      {hiddenCount === 0 && items.length > COLLAPSED_COUNT + 1 && (
        <Button
          mode="text"
          compact
          icon="chevron-up"
          onPress={() => setLimit(COLLAPSED_COUNT)}
          style={styles.button}
        >
          {t('common.showFewer')}
        </Button>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At full width, a second tap could reach the trailing button of the row that replaces it.
  button: { alignSelf: 'center' },
});
