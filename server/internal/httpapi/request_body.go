package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"reflect"
	"strings"
	"unicode"

	"github.com/gin-gonic/gin"
	"golang.org/x/text/unicode/norm"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
)

var errMalformedBody = apperror.New(model.ErrorCodeMalformedRequest, "request body is not a complete JSON object")

// bindBody decodes the JSON body into the struct that target points to, normalizes its strings and checks
// its binding tags. On failure it sends the error and returns false.
func bindBody(c *gin.Context, target any) bool {
	err := decodeBody(c.Request.Body, target)
	if err != nil {
		respondWithError(c, err)
	}
	return err == nil
}

func decodeBody(body io.Reader, target any) error {
	content, err := io.ReadAll(body)
	if tooLarge, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return apperror.New(model.ErrorCodeBodyTooLarge, "request body exceeds %d bytes", tooLarge.Limit)
	}
	if err != nil || !json.Valid(content) {
		return errMalformedBody
	}
	if err := checkStructure(bytes.TrimSpace(content), reflect.TypeOf(target).Elem(), ""); err != nil {
		return err
	}
	if json.Unmarshal(content, target) != nil {
		return errMalformedBody
	}
	normalizeStrings(reflect.ValueOf(target))
	return validateBody(target)
}

// normalizeStrings trims every string in value and composes its accents (NFC), so that text that looks
// the same compares and counts the same.
func normalizeStrings(value reflect.Value) {
	switch value.Kind() {
	case reflect.String:
		value.SetString(norm.NFC.String(strings.TrimFunc(value.String(), isInvisible)))
	case reflect.Pointer:
		normalizeStrings(value.Elem())
	case reflect.Slice:
		for index := range value.Len() {
			normalizeStrings(value.Index(index))
		}
	case reflect.Struct:
		for _, field := range value.Fields() {
			if field.CanSet() {
				normalizeStrings(field)
			}
		}
	}
}

// isInvisible matches white space and the zero-width characters that come with text pasted from chats and spreadsheets.
func isInvisible(character rune) bool {
	const zeroWidthSpace, byteOrderMark = '\u200B', '\uFEFF'
	return unicode.In(character, unicode.White_Space, unicode.Bidi_Control) ||
		character == zeroWidthSpace || character == byteOrderMark
}
