package roster

import (
	"crypto/sha256"
	"encoding/json"
	"fmt"
	"strings"
)

// ConditionalResult is the result of a read with If-None-Match.
type ConditionalResult[Body any] struct {
	ETag string
	// Body is nil if the caller's copy is current.
	Body *Body
}

// loadIfModified calls loadBody unless ifNoneMatch lists the ETag of sources, which must determine the body.
func loadIfModified[Body any](ifNoneMatch string, sources any, loadBody func() (Body, error)) (ConditionalResult[Body], error) {
	content, err := json.Marshal(sources)
	etag := fmt.Sprintf(`"%x"`, sha256.Sum256(content))
	if err != nil || strings.Contains(ifNoneMatch, etag) {
		return ConditionalResult[Body]{ETag: etag}, err
	}
	body, err := loadBody()
	return ConditionalResult[Body]{ETag: etag, Body: &body}, err
}
