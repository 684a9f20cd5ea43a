import { contract } from '../../dev/inMemoryApi/contract';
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
    members: getProperty('MemberCreationBatch', 'members').maxItems,
    weeklyHoursTarget: getProperty('MemberUpdate', 'weeklyHoursTarget').maximum,
    requiredCount: getProperty('ShiftTypeUpdate', 'requiredCounts').items.maximum,
    cycleDays: getProperty('PatternCreation', 'cycle').maxItems,
    rosterWeeks: getProperty('RosterCreation', 'weeks').maximum,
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
