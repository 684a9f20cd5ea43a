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
	if err := decodeValue(bytes.TrimSpace(content), reflect.ValueOf(target).Elem(), ""); err != nil {
		return err
	}
	return validateBody(target)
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
