// Package api holds the OpenAPI document. `go generate` derives package model and httpapi's routes from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config codegen-models.yaml openapi.yaml
//go:generate go tool oapi-codegen -config codegen-server.yaml openapi.yaml

// Document is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Document []byte
