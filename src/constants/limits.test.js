import { contract } from '../../dev/inMemoryApi/contract';
import { PHONE_PATTERN } from '../utils/phoneNumbers';
import { LIMITS } from './limits';

function getProperty(schemaName, propertyName) {
  return contract.components.schemas[schemaName].properties[propertyName];
}

test('every limit equals the one in openapi.yaml', () => {
  expect(LIMITS).toEqual({
    nameLength: getProperty('TeamCreation', 'name').maxLength,
    minimumTeamNameLength: getProperty('TeamCreation', 'name').minLength,
    emailLength: getProperty('SignInCodeRequest', 'email').maxLength,
    dayNoteLength: getProperty('NoteChange', 'text').maxLength,
    shiftNoteLength: getProperty('ShiftDetails', 'note').maxLength,
    members: getProperty('MemberCreationBatch', 'members').maxItems,
    phoneLength: getProperty('MemberUpdate', 'phone').maxLength,
    skills: getProperty('SkillList', 'skills').maxItems,
    shiftLimitCount: getProperty('ShiftLimit', 'maxCount').maximum,
    weeklyHoursTarget: getProperty('MemberUpdate', 'weeklyHoursTarget').maximum,
    requiredCount: getProperty('ShiftTypeUpdate', 'requiredCounts').items.maximum,
    cycleDays: getProperty('PatternCreation', 'cycle').maxItems,
    rosterWeeks: getProperty('RosterCreation', 'weeks').maximum,
    hourlyRate: getProperty('MemberUpdate', 'hourlyRate').maximum,
    weeklyBudget: getProperty('TeamUpdate', 'weeklyBudget').maximum,
  });
});

test.each([
  ['UserUpdate', 'displayName'],
  ['MemberCreation', 'displayName'],
  ['ShiftTypeCreation', 'name'],
  ['PatternCreation', 'name'],
])('%s.%s has the common name length', (schemaName, propertyName) => {
  expect(getProperty(schemaName, propertyName).maxLength).toBe(LIMITS.nameLength);
});

test.each(['MemberCreation', 'MemberUpdate'])('%s.phone has the app’s pattern', (schemaName) => {
  expect(getProperty(schemaName, 'phone').pattern).toBe(PHONE_PATTERN.source);
});
