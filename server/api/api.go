// Package api holds the OpenAPI document. `go generate` derives package model and httpapi's routes from it.
package api

import (
	_ "embed"
	"fmt"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config codegen-models.yaml openapi.yaml
//go:generate go tool oapi-codegen -config codegen-server.yaml openapi.yaml

//go:embed openapi.yaml
var documentYAML []byte

// LoadDocument parses openapi.yaml once, and panics if it is invalid. Callers must not modify the result.
var LoadDocument = sync.OnceValue(func() *openapi3.T {
	document, err := openapi3.NewLoader().LoadFromData(documentYAML)
	if err != nil {
		panic(fmt.Errorf("load openapi.yaml: %w", err))
	}
	return document
})
