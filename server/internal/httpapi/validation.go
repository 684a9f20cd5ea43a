package httpapi

import (
	"errors"
	"reflect"
	"regexp"
	"strings"
	"time"
	"unicode"

	"github.com/go-playground/validator/v10"
	"github.com/oapi-codegen/nullable"

	"evenrota/internal/apperror"
	"evenrota/internal/civil"
	"evenrota/internal/model"
)

// maximumFieldErrorCount keeps the response to a large invalid batch small.
const maximumFieldErrorCount = 20

var (
	// Dates in this range keep a four-digit year after any roster arithmetic.
	earliestDate = civil.NewDate(1970, time.January, 1)
	latestDate   = civil.NewDate(2199, time.December, 31)

	clockTimePattern = regexp.MustCompile(`^([01][0-9]|2[0-3]):[0-5][0-9]$`)
	phonePattern     = regexp.MustCompile(`^[+( ]*([0-9][ ()./-]*){3,17}((x|ext\.?) ?[0-9]+)?$`)
	timeZonePattern  = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)

	bodyValidator = newBodyValidator()
)

// newBodyValidator adds the rules that the binding tags in api/openapi.yaml use beside the built-in ones.
func newBodyValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.SetTagName("binding")
	validate.RegisterTagNameFunc(getJSONName)
	validate.RegisterStructValidation(checkDateRange, civil.Date{})
	validate.RegisterCustomTypeFunc(unwrapNullable[int], nullable.Nullable[int]{})
	validate.RegisterCustomTypeFunc(unwrapNullable[float64], nullable.Nullable[float64]{})
	validate.RegisterCustomTypeFunc(unwrapNullable[string], nullable.Nullable[string]{})
	validate.RegisterCustomTypeFunc(unwrapNullable[model.ShiftDetails], nullable.Nullable[model.ShiftDetails]{})
	validate.RegisterCustomTypeFunc(unwrapNullable[civil.Date], nullable.Nullable[civil.Date]{})
	for tag, isValid := range map[string]func(string) bool{
		"clocktime":  clockTimePattern.MatchString,
		"phone":      phonePattern.MatchString,
		"singleline": isSingleLine,
		"nonul":      func(text string) bool { return !strings.ContainsRune(text, 0) },
		"timezone":   isTimeZone,
	} {
		err := validate.RegisterValidation(tag, func(field validator.FieldLevel) bool { return isValid(field.Field().String()) })
		if err != nil {
			panic(err)
		}
	}
	return validate
}

// unwrapNullable makes a nullable field validate as a pointer, which is nil if the field is absent or null.
func unwrapNullable[Value any](field reflect.Value) any {
	value, err := field.Interface().(nullable.Nullable[Value]).Get()
	if err != nil {
		return (*Value)(nil)
	}
	return &value
}

func getJSONName(field reflect.StructField) string {
	name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
	return name
}

func validateBody(body any) error {
	err := bodyValidator.Struct(body)
	failures, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	var fieldErrors []model.FieldError
	for _, failure := range failures[:min(len(failures), maximumFieldErrorCount)] {
		// The namespace starts with the Go type's name, and ends with a dot for checkDateRange.
		_, path, _ := strings.Cut(strings.TrimSuffix(failure.Namespace(), "."), ".")
		fieldErrors = append(fieldErrors, apperror.NewFieldError(path, failure.Tag(), failure.Param()))
	}
	return apperror.NewInvalidFields(fieldErrors)
}

func checkDateRange(level validator.StructLevel) {
	date := level.Current().Interface().(civil.Date)
	if date.Before(earliestDate) {
		level.ReportError(date, "", "", "not_before", earliestDate.String())
	} else if date.After(latestDate) {
		level.ReportError(date, "", "", "not_after", latestDate.String())
	}
}

// isSingleLine rejects control characters, and text that is not empty but renders as nothing.
func isSingleLine(text string) bool {
	return text == "" || strings.ContainsFunc(text, isVisible) && !strings.ContainsFunc(text, isControlOrLineBreak)
}

func isVisible(character rune) bool {
	const blankBraillePattern = '\u2800'
	return character != blankBraillePattern &&
		!unicode.In(character, unicode.White_Space, unicode.Cf, unicode.M, unicode.Other_Default_Ignorable_Code_Point)
}

func isControlOrLineBreak(character rune) bool {
	return unicode.In(character, unicode.Cc, unicode.Zl, unicode.Zp)
}

// isTimeZone replaces the built-in rule, which accepts any file of the host's zoneinfo directory,
// such as "localtime", "posix/UTC" or "Factory". The app's Intl API throws on those.
func isTimeZone(name string) bool {
	if !timeZonePattern.MatchString(name) || name == "Local" || name == "Factory" {
		return false
	}
	_, err := civil.LoadLocation(name)
	return err == nil
}
