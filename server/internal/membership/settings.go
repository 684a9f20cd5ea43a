package membership

import (
	"reflect"
	"slices"

	"github.com/google/uuid"

	"evenrota/internal/model"
	"evenrota/internal/team"
	"evenrota/internal/terms"
)

// mergeSettings returns nameOnlyMember with joiner's value of each work setting that still has its default.
func mergeSettings(nameOnlyMember, joiner model.Member) model.Member {
	defaults := model.Member{Contract: model.ContractFullTime, Terms: terms.NewHistory(0)}
	return replaceSettings(nameOnlyMember, defaults, joiner)
}

// splitSettings reverses mergeSettings. A setting of linkedMember that has changed since the link stays.
func splitSettings(linkedMember, nameOnlyMember, joiner model.Member) model.Member {
	return replaceSettings(linkedMember, mergeSettings(nameOnlyMember, joiner), nameOnlyMember)
}

// replaceSettings returns member with replacement's value of each work setting that has its value in
// expected. Each skill, shift limit and rule is a setting of its own.
func replaceSettings(member, expected, replacement model.Member) model.Member {
	result := member
	result.Contract = replaceValue(member.Contract, expected.Contract, replacement.Contract)
	result.Phone = replaceValue(member.Phone, expected.Phone, replacement.Phone)
	result.Terms = terms.ReplaceMatching(member.Terms, expected.Terms, replacement.Terms)
	result.Rules = replaceFields(member.Rules, expected.Rules, replacement.Rules)
	result.SkillIDs = replaceItems(member.SkillIDs, expected.SkillIDs, replacement.SkillIDs,
		func(skillID uuid.UUID) uuid.UUID { return skillID })
	result.ShiftLimits = replaceItems(member.ShiftLimits, expected.ShiftLimits, replacement.ShiftLimits,
		func(limit model.ShiftLimit) uuid.UUID { return limit.ShiftTypeID })
	if reflect.DeepEqual(member.PatternID, expected.PatternID) && !reflect.DeepEqual(member.PatternID, replacement.PatternID) {
		result.PatternID, result.PatternOffsetDays = replacement.PatternID, replacement.PatternOffsetDays
	}
	result.StartDate = replaceValue(member.StartDate, expected.StartDate, replacement.StartDate)
	result.EndDate = replaceValue(member.EndDate, expected.EndDate, replacement.EndDate)
	if !team.HasOrderedDates(result) {
		result.StartDate, result.EndDate = member.StartDate, member.EndDate
	}
	return result
}

func replaceValue[Value any](value, expected, replacement Value) Value {
	if reflect.DeepEqual(value, expected) {
		return replacement
	}
	return value
}

// replaceFields applies replaceValue to each field of a struct.
func replaceFields[Struct any](value, expected, replacement Struct) Struct {
	for field, fieldValue := range reflect.ValueOf(&value).Elem().Fields() {
		if reflect.DeepEqual(fieldValue.Interface(), reflect.ValueOf(expected).FieldByIndex(field.Index).Interface()) {
			fieldValue.Set(reflect.ValueOf(replacement).FieldByIndex(field.Index))
		}
	}
	return value
}

// replaceItems applies replaceValue to the item, or the absence of one, that each id has in the lists.
func replaceItems[Item any](items, expected, replacement []Item, getID func(Item) uuid.UUID) []Item {
	result := []Item{}
	for _, candidate := range slices.Concat(items, replacement) {
		findItem := func(list []Item) *Item {
			if index := slices.IndexFunc(list, func(item Item) bool { return getID(item) == getID(candidate) }); index >= 0 {
				return &list[index]
			}
			return nil
		}
		if item := replaceValue(findItem(items), findItem(expected), findItem(replacement)); item != nil && findItem(result) == nil {
			result = append(result, *item)
		}
	}
	return result
}
