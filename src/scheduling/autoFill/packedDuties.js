// Duty counts are packed into one integer, a byte for each of DUTIES, so that one addition or
// subtraction updates them all.
import { DUTIES, isDuty } from '../fairness/duties';

export const BITS_PER_DUTY = 8;
export const DUTY_COUNT_MASK = 0xff;

/** Returns the packed counts of a single shift: 1 for each duty that it is. */
export function packDuties(shift) {
  return DUTIES.reduce(
    (packed, duty, dutyIndex) =>
      isDuty(shift, duty) ? packed | (1 << (dutyIndex * BITS_PER_DUTY)) : packed,
    0,
  );
}

export function getDutyCount(packedDuties, dutyIndex) {
  return (packedDuties >> (dutyIndex * BITS_PER_DUTY)) & DUTY_COUNT_MASK;
}
