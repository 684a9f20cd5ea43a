import { useMemo, useState } from 'react';

import { suggestMapping } from '../../utils/names/columnMapping';
import { parsePastedTable } from '../../utils/names/pastedTable';

/**
 * Returns the `rows` of `text` and their `mapping`. A mapping passed to `setMapping` lasts while the
 * suggested one is unchanged: through the correction of a cell, but not a table of another layout.
 */
export function usePastedTable(text) {
  const rows = useMemo(() => parsePastedTable(text), [text]);
  const suggestedMapping = useMemo(() => suggestMapping(rows), [rows]);
  const layoutKey = JSON.stringify(suggestedMapping);
  const [choice, setChoice] = useState(null);

  if (choice && choice.layoutKey !== layoutKey) setChoice(null);

  return {
    rows,
    /** One column with a heading is a table too, so that the rows that it skips are shown. */
    isTable: suggestedMapping.roles.length > 1 || suggestedMapping.firstRowIndex > 0,
    mapping: choice?.layoutKey === layoutKey ? choice.mapping : suggestedMapping,
    setMapping: (mapping) => setChoice({ layoutKey, mapping }),
  };
}
