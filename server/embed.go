// Package server embeds the API definition and the SQL migrations in the binary.
package server

import "embed"

//go:generate go run github.com/oapi-codegen/oapi-codegen/v2/cmd/oapi-codegen@v2.9.0 -config oapi-codegen.yaml openapi.yaml

// OpenAPI is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPI []byte

// Migrations holds the migrations directory.
//
//go:embed migrations/*.sql
var Migrations embed.FS
