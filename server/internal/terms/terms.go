// Package terms reads and changes the history of a member's hours target, fixed days and hourly rate.
// A history is in date order, and only its first entry has no effective date.
package terms

import (
	"reflect"
	"slices"

	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// A Field copies one of the dated values from source to target.
type Field func(target *model.Terms, source model.Terms)

// The dated fields. Each changes independently of the others.
var (
	WeeklyHoursTarget Field = func(target *model.Terms, source model.Terms) { target.WeeklyHoursTarget = source.WeeklyHoursTarget }
	FixedDays         Field = func(target *model.Terms, source model.Terms) { target.FixedDays = source.FixedDays }
	HourlyRate        Field = func(target *model.Terms, source model.Terms) { target.HourlyRate = source.HourlyRate }
)

func (copyField Field) isEqual(first, second model.Terms) bool {
	changed := first
	copyField(&changed, second)
	return reflect.DeepEqual(changed, first)
}

// NewHistory returns the history of a member who has always had weeklyHoursTarget, and no fixed days or rate.
func NewHistory(weeklyHoursTarget float64) []model.Terms {
	return []model.Terms{{WeeklyHoursTarget: weeklyHoursTarget, FixedDays: []int{}}}
}

// GetOnDate returns the entry of history that is in effect on date.
func GetOnDate(history []model.Terms, date civil.Date) model.Terms {
	return history[findIndex(history, date)]
}

// Change gives field the value that it has in source, from effectiveDate until the field's next change.
func Change(history []model.Terms, field Field, source model.Terms, effectiveDate civil.Date) []model.Terms {
	changed := splitAt(history, effectiveDate)
	previous := GetOnDate(changed, effectiveDate)
	for index := findIndex(changed, effectiveDate); index < len(changed) && field.isEqual(changed[index], previous); index++ {
		field(&changed[index], source)
	}
	return slices.CompactFunc(changed, haveEqualValues)
}

// Correct replaces the value that field has today, for the whole period in which it has that value.
func Correct(history []model.Terms, field Field, source model.Terms, today civil.Date) []model.Terms {
	index := findIndex(history, today)
	for index > 0 && field.isEqual(history[index-1], history[index]) {
		index--
	}
	return Change(history, field, source, getStartDate(history[index]))
}

// ReplaceMatching gives each field its values in replacement, if history and expected agree on it at all dates.
func ReplaceMatching(history, expected, replacement []model.Terms) []model.Terms {
	for _, entry := range slices.Concat(expected, replacement) {
		history = splitAt(history, getStartDate(entry))
	}
	for _, field := range []Field{WeeklyHoursTarget, FixedDays, HourlyRate} {
		isUnexpected := func(entry model.Terms) bool { return !field.isEqual(entry, GetOnDate(expected, getStartDate(entry))) }
		if slices.ContainsFunc(history, isUnexpected) {
			continue
		}
		for index, entry := range history {
			field(&history[index], GetOnDate(replacement, getStartDate(entry)))
		}
	}
	return slices.CompactFunc(history, haveEqualValues)
}

// getStartDate returns the zero Date for the first entry.
func getStartDate(entry model.Terms) civil.Date {
	return model.GetOrDefault(entry.EffectiveDate, civil.Date{})
}

func findIndex(history []model.Terms, date civil.Date) int {
	index := len(history) - 1
	for index > 0 && getStartDate(history[index]).After(date) {
		index--
	}
	return index
}

// splitAt returns a copy of history in which an entry starts on date.
func splitAt(history []model.Terms, date civil.Date) []model.Terms {
	index := findIndex(history, date)
	entry := history[index]
	if getStartDate(entry) == date {
		return slices.Clone(history)
	}
	entry.EffectiveDate = &date
	return slices.Insert(slices.Clone(history), index+1, entry)
}

func haveEqualValues(first, second model.Terms) bool {
	first.EffectiveDate = second.EffectiveDate
	return reflect.DeepEqual(first, second)
}
