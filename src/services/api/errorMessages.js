import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';

import { formatDate, formatDateRange } from '../../utils/format/formatDates';

const LISTED_CELL_COUNT = 3;

/** Returns what went wrong in the user's words. It accepts any error. */
export function getErrorMessage(error) {
  if (error.limit) {
    return t(`errors.limits.${error.limit.name}`, { maximum: error.limit.maximum });
  }
  if (error.leave) {
    const { type, status, startDate, endDate } = error.leave;
    const dates = formatDateRange(startDate, endDate);
    return t(`errors.leaveOverlap.${status === 'requested' ? status : type}`, { dates });
  }
  if (error.retryAfterSeconds) {
    return t('errors.retryAfter', { delay: formatDelay(error.retryAfterSeconds) });
  }
  if (error.patternNames?.length > 0) {
    const { patternNames } = error;
    return t('errors.usedByPatterns', {
      count: patternNames.length,
      names: patternNames.join(', '),
    });
  }

  const message = t([`errors.codes.${error.code}`, 'errors.unknown']);
  return error.cells?.length > 0 ? `${message} ${describeCells(error.cells)}` : message;
}

/**
 * @param {import('./schema').FieldError} fieldError
 * @param {unknown} value The refused value. `min` and `max` limit a string's length.
 */
export function getFieldErrorMessage({ rule, parameter }, value) {
  return t([`errors.fields.${rule}`, 'errors.fields.invalid'], {
    context: typeof value === 'string' ? 'text' : undefined,
    parameter,
  });
}

function formatDelay(seconds) {
  if (seconds < secondsInMinute) return t('errors.delay.seconds', { count: seconds });
  if (seconds <= secondsInHour) {
    return t('errors.delay.minutes', { count: Math.ceil(seconds / secondsInMinute) });
  }
  return t('errors.delay.hours', { count: Math.ceil(seconds / secondsInHour) });
}

function describeCells(cells) {
  const listedCells = cells
    .slice(0, LISTED_CELL_COUNT)
    .map(({ displayName, date }) => t('errors.cell', { name: displayName, date: formatDate(date) }))
    .join(', ');
  const count = Math.max(cells.length - LISTED_CELL_COUNT, 0);
  return t('errors.cells', { listedCells, count });
}
