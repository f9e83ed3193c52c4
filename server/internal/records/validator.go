package records

import (
	"encoding/json"
	"errors"
	"fmt"
	"regexp"
	"strings"
	"time"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"

	"ankura/server"
)

const maxDataBytes = 64 << 10

// escapePattern matches JSON escapes from left to right. Its group captures the ones that
// jsonb refuses: U+0000 and a surrogate without its pair.
var escapePattern = regexp.MustCompile(
	`\\(?i:ud[89ab][0-9a-f]{2}\\ud[c-f][0-9a-f]{2}|(u0000|ud[89a-f][0-9a-f]{2})|.)`)

// Validator checks pushed records against the schemas of openapi.yaml.
type Validator struct {
	envelopeSchema *openapi3.Schema
	dataSchemas    openapi3.Schemas
}

type pushedRecord struct {
	Type         string          `json:"type"`
	ID           string          `json:"id"`
	CreatedAt    time.Time       `json:"createdAt"`
	UpdatedAt    time.Time       `json:"updatedAt"`
	Deleted      bool            `json:"deleted"`
	Generated    bool            `json:"generated"`
	Data         json.RawMessage `json:"data"`
	BaseRevision string          `json:"baseRevision"`
}

// NewValidator loads the embedded API definition.
func NewValidator() (*Validator, error) {
	document, err := openapi3.NewLoader().LoadFromData(server.OpenAPI)
	if err != nil {
		return nil, fmt.Errorf("load openapi.yaml: %w", err)
	}
	// Validating the document also compiles and caches its patterns.
	if err := document.Validate(openapi3.NewLoader().Context); err != nil {
		return nil, fmt.Errorf("validate openapi.yaml: %w", err)
	}
	schemas := document.Components.Schemas
	return &Validator{
		envelopeSchema: schemas["PushedRecord"].Value,
		dataSchemas:    schemas["RecordDataByType"].Value.Properties,
	}, nil
}

// parseRecord decodes and validates raw. With an error, the result still holds the id if raw has one.
func (v *Validator) parseRecord(raw json.RawMessage) (pushedRecord, error) {
	var record pushedRecord
	var fields map[string]any
	err := json.Unmarshal(raw, &fields)
	record.ID, _ = fields["id"].(string)
	if err != nil {
		return record, errors.New("record must be a JSON object with finite numbers")
	}
	if !isStorableText(raw) {
		return record, errors.New("text must be valid Unicode without U+0000")
	}
	if err := validateValue(v.envelopeSchema, "record", fields); err != nil {
		return record, err
	}
	if err := json.Unmarshal(raw, &record); err != nil || !isStorableTime(record.CreatedAt) || !isStorableTime(record.UpdatedAt) {
		return record, errors.New("createdAt and updatedAt must be RFC 3339 instants in the years 1 to 9998")
	}
	// encoding/json also matches keys in another case, which the schema did not check.
	if record.ID != fields["id"] || record.Type != fields["type"] {
		return record, errors.New("id and type must each occur once")
	}
	if record.Data, err = json.Marshal(fields["data"]); err != nil {
		return record, err
	}
	if err := validateDataSize(record.Type, record.Data); err != nil {
		return record, err
	}
	return record, validateValue(v.dataSchemas[record.Type].Value, "data", fields["data"])
}

func validateDataSize(recordType string, data json.RawMessage) error {
	limit := maxDataBytes
	if recordType == historyType {
		limit *= 2 // It wraps the data of another record.
	}
	if len(data) > limit {
		return fmt.Errorf("data has %d bytes, the limit is %d", len(data), limit)
	}
	return nil
}

func validateValue(schema *openapi3.Schema, name string, value any) error {
	err := schema.VisitJSON(value)
	if err == nil {
		return nil
	}
	path, reason := []string{name}, "does not match its schema"
	var schemaError *openapi3.SchemaError
	for errors.As(err, &schemaError) {
		if len(path) == 1 {
			path = append(path, schemaError.JSONPointer()...)
		}
		reason, err = schemaError.Reason, schemaError.Origin
	}
	return fmt.Errorf("%s: %s", strings.Join(path, "."), reason)
}

func isStorableText(raw []byte) bool {
	for _, match := range escapePattern.FindAllSubmatch(raw, -1) {
		if match[1] != nil {
			return false
		}
	}
	return utf8.Valid(raw)
}

func isStorableTime(instant time.Time) bool {
	year := instant.UTC().Year()
	return year >= 1 && year <= 9998
}
