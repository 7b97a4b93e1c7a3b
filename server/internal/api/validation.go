package api

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/labstack/echo/v5"

	"backsoon/server/internal/model"
)

const invalidValueMessage = "This isn't a value we can use."

var validationOptions = &openapi3filter.Options{
	KeepValidatedValue:         true,
	MultiError:                 true,
	ExcludeReadOnlyValidations: true,
	SkipSettingDefaults:        true,
	SchemaValidationOptions: []openapi3.SchemaValidationOption{
		openapi3.WithStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate)),
	},
}

// validateRequests checks the query and the body against route. Echo has already
// matched the route, so no second router runs, and GetPathID deals with the path.
func validateRequests(route *routers.Route) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c *echo.Context) error {
			ctx := c.Request().Context()
			input := &openapi3filter.RequestValidationInput{Request: c.Request(), Route: route, Options: validationOptions}
			problems := model.FieldErrors{}
			for _, parameter := range route.Operation.Parameters {
				// An empty optional parameter, as in "?after=", counts as omitted.
				isOmitted := !parameter.Value.Required && c.QueryParam(parameter.Value.Name) == ""
				if !isOmitted && openapi3filter.ValidateParameter(ctx, input, parameter.Value) != nil {
					problems.Add(parameter.Value.Name, invalidValueMessage)
				}
			}
			if body := route.Operation.RequestBody; body != nil {
				// Every validated body is JSON, also when `curl -d` or fetch labels it otherwise.
				c.Request().Header.Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
				err := openapi3filter.ValidateRequestBody(ctx, input, body.Value)
				collectSchemaProblems(problems, err)
				if err != nil && len(problems) == 0 {
					return errUnreadableRequest
				}
				if validated, isValid := c.Request().Body.(interface{ ValidatedValue() any }); isValid {
					schema := body.Value.Content.Get(echo.MIMEApplicationJSON).Schema.Value
					checkFieldNameCase(problems, schema, validated.ValidatedValue())
				}
			}
			if err := problems.ToError(); err != nil {
				return err
			}
			return next(c)
		}
	}
}

// collectSchemaProblems walks the validator's tree of errors, whose own texts quote the input.
func collectSchemaProblems(problems model.FieldErrors, err error) {
	switch node := err.(type) { //nolint:errorlint // errors.As would stop at the first leaf.
	case *openapi3filter.RequestError:
		collectSchemaProblems(problems, node.Err)
	case openapi3.MultiError:
		for _, child := range node {
			collectSchemaProblems(problems, child)
		}
	case *openapi3.SchemaError:
		if path := node.JSONPointer(); len(path) > 0 {
			problems.Add(strings.Join(path, "."), describeSchemaError(node))
		}
	}
}

func describeSchemaError(err *openapi3.SchemaError) string {
	schema := err.Schema
	switch {
	case err.SchemaField == "required", err.SchemaField == "minLength":
		return model.RequiredMessage
	case err.SchemaField == "maxLength":
		return model.FormatTooLongMessage(int(*schema.MaxLength))
	case err.SchemaField == "maxItems":
		return fmt.Sprintf("List at most %d.", *schema.MaxItems)
	case err.SchemaField == "enum":
		return "Choose one of the options."
	case schema.Format == "date":
		return model.InvalidDateMessage
	case schema.Min != nil && schema.Max != nil && schema.Type.Is(openapi3.TypeInteger):
		return fmt.Sprintf("Enter a whole number from %g to %g.", *schema.Min, *schema.Max)
	case schema.Min != nil && schema.Max != nil:
		return fmt.Sprintf("Enter a number from %g to %g.", *schema.Min, *schema.Max)
	}
	return invalidValueMessage
}

// checkFieldNameCase refuses a key such as "NAME". The validator skips it as an
// unknown field, but encoding/json would decode it, unchecked, into the field "name".
func checkFieldNameCase(problems model.FieldErrors, schema *openapi3.Schema, value any) {
	switch typed := value.(type) {
	case []any:
		for _, element := range typed {
			checkFieldNameCase(problems, schema.Items.Value, element)
		}
	case map[string]any:
		for key, element := range typed {
			if property := schema.Properties[key]; property != nil {
				checkFieldNameCase(problems, property.Value, element)
				continue
			}
			for name := range schema.Properties {
				if strings.EqualFold(name, key) {
					problems.Add(key, fmt.Sprintf("This field is spelled %q.", name))
				}
			}
		}
	}
}
