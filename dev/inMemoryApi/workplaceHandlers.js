import { buildSpecialDate } from '../testing/schedulingBuilders';
import {
  buildListHandler,
  checkExpected,
  deleteRecord,
  findRecord,
  insertRecord,
  updateRecord,
  upsertRecord,
} from './records';

function changeHolders(members, skillId, addedIds = [], removedIds = []) {
  for (const id of [...addedIds, ...removedIds]) {
    const member = findRecord(members, id);
    const otherSkillIds = member.skillIds.filter((otherId) => otherId !== skillId);
    member.skillIds = addedIds.includes(id) ? [...otherSkillIds, skillId] : otherSkillIds;
  }
}

function deleteSpecialDate(data, { parameters }) {
  data.specialDates = data.specialDates.filter(({ date }) => date !== parameters.date);
}

export const workplaceHandlers = {
  listSkills: buildListHandler('skills'),
  createSkill({ skills, members }, { body: { membershipIds, ...skill } }) {
    changeHolders(members, skill.id, membershipIds);
    return upsertRecord(skills, skill);
  },
  createSkills: ({ skills }, { body }) => ({
    skills: body.names.map(
      (name) =>
        skills.find((skill) => skill.name.toLowerCase() === name.toLowerCase()) ??
        insertRecord(skills, { id: name.toLowerCase(), name }),
    ),
  }),
  updateSkill({ skills, members }, { parameters: { skillId }, body }) {
    const { addedMembershipIds, removedMembershipIds, ...update } = body;
    const skill = updateRecord(findRecord(skills, skillId), update);
    changeHolders(members, skillId, addedMembershipIds, removedMembershipIds);
    return skill;
  },
  updateSkillOrder(data, { body }) {
    checkExpected({ skillIds: data.skills.map(({ id }) => id) }, body);
    data.skills = body.skillIds.map((id) => findRecord(data.skills, id));
  },
  deleteSkill({ skills, members }, { parameters: { skillId } }) {
    const membershipIds = members.map(({ id }) => id);
    changeHolders(members, skillId, [], membershipIds);
    deleteRecord(skills, skillId);
  },

  updateWorkingRules: ({ teams }, { parameters, body: { rules, expected } }) =>
    updateRecord(findRecord(teams, parameters.teamId).rules, { ...rules, expected }),

  listSpecialDates: ({ specialDates }, { parameters: { startDate, endDate } }) => ({
    specialDates: specialDates
      .filter(({ date }) => (startDate ?? date) <= date && date <= (endDate ?? date))
      .sort((first, second) => first.date.localeCompare(second.date)),
  }),
  updateSpecialDate(data, request) {
    const { date } = request.parameters;
    const stored = data.specialDates.find((entry) => entry.date === date);
    const specialDate = updateRecord(stored ?? buildSpecialDate({ date }), request.body);
    if (!stored) data.specialDates.push(specialDate);
    return specialDate;
  },
  deleteSpecialDate,
};
