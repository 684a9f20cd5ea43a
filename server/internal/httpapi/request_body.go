package httpapi

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"strings"
	"unicode"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"
	"golang.org/x/text/unicode/norm"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
)

var errMalformedBody = apperror.New(model.ErrorCodeMalformedRequest, "request body is not a complete JSON object")

// bindBody decodes the JSON body into the struct that target points to, normalizes its strings and checks
// its binding tags. On failure it sends the error and returns false.
func bindBody(c *gin.Context, target any) bool {
	err := decodeBody(c.Request.Body, getBodyDefinition(c).structure, target)
	if err != nil {
		respondWithError(c, err)
	}
	return err == nil
}

// decodeBody fills target from the normalized and checked object, never from the request's own text, so a
// repeated key cannot carry a second value past the checks.
func decodeBody(reader io.Reader, structure *openapi3.Schema, target any) error {
	body, err := readObject(reader)
	if err != nil {
		return err
	}
	normalizeProperties(body, structure)
	if err := checkStructure(body, structure); err != nil {
		return err
	}
	if err := convertObject(body, target); err != nil {
		return err
	}
	return validateBody(target)
}

func readObject(reader io.Reader) (map[string]any, error) {
	content, err := io.ReadAll(reader)
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return nil, newBodyTooLargeError(tooLarge.Limit)
	}
	if err != nil {
		return nil, errMalformedBody
	}
	if err := checkValueCount(content); err != nil {
		return nil, err
	}
	var object map[string]any
	if json.Unmarshal(content, &object) != nil || object == nil {
		return nil, errMalformedBody
	}
	return object, nil
}

func convertObject(object map[string]any, target any) error {
	content, err := json.Marshal(object)
	if err != nil {
		return fmt.Errorf("encode the body for %T: %w", target, err)
	}
	err = json.Unmarshal(content, target)
	// The schema's integer has no range, unlike Go's int.
	if typeError, ok := errors.AsType[*json.UnmarshalTypeError](err); ok {
		return apperror.NewInvalidField(typeError.Field, "format", "")
	}
	return err
}

// normalizeProperties normalizes the strings in object. It deletes each null that structure does not
// allow, and each undeclared key, which json.Unmarshal would match to a field in any letter case.
func normalizeProperties(object map[string]any, structure *openapi3.Schema) {
	for name, value := range object {
		property, isDeclared := structure.Properties[name]
		if isDeclared && (value != nil || property.Value.Nullable) {
			object[name] = normalizeValue(value, property.Value)
		} else {
			delete(object, name)
		}
	}
}

// normalizeValue leaves a free-form object, and an array or object of the wrong type, unchanged.
func normalizeValue(value any, structure *openapi3.Schema) any {
	switch value := value.(type) {
	case string:
		return normalizeText(value)
	case map[string]any:
		if len(structure.Properties) > 0 {
			normalizeProperties(value, structure)
		}
	case []any:
		if structure.Items != nil {
			for index, item := range value {
				value[index] = normalizeValue(item, structure.Items.Value)
			}
		}
	}
	return value
}

// normalizeText trims text and composes its accents (NFC), so that text that looks the same compares and
// counts the same.
func normalizeText(text string) string {
	return norm.NFC.String(strings.TrimFunc(text, isInvisible))
}

// isInvisible matches white space and the zero-width characters that come with text pasted from chats and spreadsheets.
func isInvisible(character rune) bool {
	const zeroWidthSpace, byteOrderMark = '\u200B', '\uFEFF'
	return unicode.In(character, unicode.White_Space, unicode.Bidi_Control) ||
		character == zeroWidthSpace || character == byteOrderMark
}
