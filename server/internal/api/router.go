// Package api serves the JSON routes of openapi.yaml. A handler decodes the
// request, calls a service and encodes the result.
package api

import (
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"
	"github.com/labstack/echo/v5"
	"github.com/labstack/echo/v5/middleware"

	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/config"
	"backsoon/server/internal/service"
)

const requestTimeout = 20 * time.Second

var echoPathReplacer = strings.NewReplacer("{", ":", "}", "")

// handlers holds what the handler methods of this package share.
type handlers struct {
	service *service.Service
	config  config.Config
}

// Router registers the operations of openapi.yaml on Echo.
type Router struct {
	// Echo takes the routes that the contract does not describe.
	Echo *echo.Echo

	handlers      *handlers
	specification *openapi3.T
	// uploadRoutes holds the method and path of each route that streams a file.
	uploadRoutes map[[2]string]bool
}

// NewRouter returns a Router with the shared middleware and every route of this package.
func NewRouter(service *service.Service, settings config.Config, logger *slog.Logger) (*Router, error) {
	specification, err := contract.LoadSpecification()
	if err != nil {
		return nil, fmt.Errorf("load the embedded openapi.yaml: %w", err)
	}
	h := &handlers{service: service, config: settings}
	router := &Router{
		Echo: echo.NewWithConfig(echo.Config{
			Logger:             logger,
			HTTPErrorHandler:   handleError,
			IPExtractor:        newIPExtractor(settings.TrustedProxies),
			FormParseMaxMemory: maximumBodyByteCount,
		}),
		handlers:      h,
		specification: specification,
		uploadRoutes:  map[[2]string]bool{},
	}
	router.Echo.Use(logRequests(logger), middleware.Recover(), setDefaultHeaders, router.limitRequests)

	registerHealthRoutes(router, h)
	registerAuthenticationRoutes(router, h)
	registerAccountRoutes(router, h)
	registerGuideRoutes(router, h)
	registerSharingRoutes(router, h)
	return router, nil
}

// Handle registers handler for an operation, given by its method and path in openapi.yaml.
// The operation itself says whether it needs a token and a subscription, and what input it takes.
func (r *Router) Handle(method, path string, handler echo.HandlerFunc) {
	pathItem := r.specification.Paths.Value(path)
	if pathItem == nil || pathItem.GetOperation(method) == nil {
		panic(fmt.Sprintf("openapi.yaml has no operation %s %s", method, path))
	}
	operation := pathItem.GetOperation(method)
	echoPath := echoPathReplacer.Replace(path)

	var guards []echo.MiddlewareFunc
	if isPublic := operation.Security != nil && len(*operation.Security) == 0; !isPublic {
		guards = append(guards, r.handlers.requireToken())
	}
	if operation.Responses.Status(http.StatusPaymentRequired) != nil {
		guards = append(guards, r.handlers.requireSubscription)
	}
	if operation.RequestBody != nil && operation.RequestBody.Value.Content[echo.MIMEMultipartForm] != nil {
		r.uploadRoutes[[2]string{method, echoPath}] = true
	} else {
		route := &routers.Route{Spec: r.specification, Path: path, PathItem: pathItem, Method: method, Operation: operation}
		guards = append(guards, validateRequests(route))
	}
	r.Echo.Add(method, echoPath, handler, guards...)
}

// limitRequests bounds a request's size and duration. An upload sets its own
// size limit, and a WebSocket stays open.
func (r *Router) limitRequests(next echo.HandlerFunc) echo.HandlerFunc {
	withTimeout := middleware.ContextTimeout(requestTimeout)(next)
	return func(c *echo.Context) error {
		if r.uploadRoutes[[2]string{c.Request().Method, c.Path()}] {
			return next(c)
		}
		if err := bufferBody(c); err != nil {
			return err
		}
		if c.IsWebSocket() {
			return next(c)
		}
		return withTimeout(c)
	}
}

func setDefaultHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// newIPExtractor believes X-Forwarded-For only from trustedProxies. Echo's default trusts every private network.
func newIPExtractor(trustedProxies []netip.Prefix) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, prefix := range trustedProxies {
		address := prefix.Masked().Addr()
		network := net.IPNet{IP: address.AsSlice(), Mask: net.CIDRMask(prefix.Bits(), address.BitLen())}
		options = append(options, echo.TrustIPRange(&network))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}
