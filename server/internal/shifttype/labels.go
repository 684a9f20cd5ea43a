package shifttype

import (
	"regexp"
	"slices"
	"strconv"
	"strings"

	"evenrota/internal/model"
)

// MaximumLabelLength is in the unit of CountCharacters.
const MaximumLabelLength = 3

// characterPattern matches a base character with its combining marks, so that no script is cut inside a letter.
var characterPattern = regexp.MustCompile(`\PM\pM*`)

// CountCharacters does not count combining marks.
func CountCharacters(text string) int {
	return len(characterPattern.FindAllString(text, -1))
}

// FillDefaults sets the fields that the shift types of a version 1.0.0 snapshot lack.
func FillDefaults(shiftTypes []model.ShiftType) {
	FillLabels(shiftTypes)
	for index := range shiftTypes {
		if shiftTypes[index].SkillMinimums == nil {
			shiftTypes[index].SkillMinimums = []model.SkillMinimum{}
		}
	}
}

// FillLabels gives a unique label to each of shiftTypes that has none: "M", or "Mo" and "Mi" where initials
// collide. Archived ones choose last, so that they never lengthen the label of one in use.
func FillLabels(shiftTypes []model.ShiftType) {
	isTaken := map[string]bool{}
	for _, isArchived := range []bool{false, true} {
		var unlabelled []*model.ShiftType
		for index, shiftType := range shiftTypes {
			switch {
			case shiftType.Archived != isArchived:
			case shiftType.Label == "":
				unlabelled = append(unlabelled, &shiftTypes[index])
			default:
				isTaken[strings.ToLower(shiftType.Label)] = true
			}
		}
		assignLabels(unlabelled, isTaken)
	}
}

// assignLabels gives each shift type the first of its candidates that nothing else has or asks for, or else
// a number. isTaken holds labels in lower case, and receives the new ones.
func assignLabels(shiftTypes []*model.ShiftType, isTaken map[string]bool) {
	assignIfFree := func(shiftType *model.ShiftType, label string) {
		if key := strings.ToLower(label); !isTaken[key] {
			shiftType.Label, isTaken[key] = label, true
		}
	}
	for _, getCandidate := range []func(name string) string{getInitial, getTwoCharacterLabel, getThreeCharacterLabel} {
		countsByCandidate := map[string]int{}
		for _, shiftType := range shiftTypes {
			countsByCandidate[strings.ToLower(getCandidate(shiftType.Name))]++
		}
		for _, shiftType := range shiftTypes {
			if candidate := getCandidate(shiftType.Name); countsByCandidate[strings.ToLower(candidate)] == 1 {
				assignIfFree(shiftType, candidate)
			}
		}
		shiftTypes = slices.DeleteFunc(shiftTypes, func(shiftType *model.ShiftType) bool { return shiftType.Label != "" })
	}
	for _, shiftType := range shiftTypes {
		for number := 1; shiftType.Label == ""; number++ {
			assignIfFree(shiftType, getInitial(shiftType.Name)+strconv.Itoa(number))
		}
	}
}

func takeCharacters(text string, count int) string {
	return strings.Join(characterPattern.FindAllString(text, count), "")
}

func getInitial(name string) string {
	return strings.ToUpper(takeCharacters(name, 1))
}

func getTwoCharacterLabel(name string) string {
	if words := strings.Fields(name); len(words) > 1 {
		return getInitial(words[0]) + getInitial(words[len(words)-1])
	}
	return takeCharacters(name, 2)
}

func getThreeCharacterLabel(name string) string {
	return takeCharacters(name, MaximumLabelLength)
}
