// Package contract holds the types and the specification generated from openapi.yaml.
package contract

import "sync"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../openapi.yaml

// LoadSpecification parses the embedded openapi.yaml once for the whole process.
var LoadSpecification = sync.OnceValues(GetSpec)
