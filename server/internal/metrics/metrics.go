// Package metrics reports the server's health to Prometheus. No label holds user data.
package metrics

import (
	"context"
	"math"
	"net/http"
	"strconv"
	"time"

	"github.com/labstack/echo/v5"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"backsoon/server/internal/ratelimit"
	"backsoon/server/internal/storage"
)

const queryTimeout = 2 * time.Second

// Collector holds the metrics of one instance.
type Collector struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// New returns a Collector that reads store and limiter on each scrape.
func New(store *storage.Store, limiter *ratelimit.Limiter) *Collector {
	collector := &Collector{
		registry: prometheus.NewRegistry(),
		requestDuration: prometheus.NewHistogramVec(prometheus.HistogramOpts{
			Name: "backsoon_http_request_duration_seconds",
			Help: "Time to answer a request, by route pattern and status.",
		}, []string{"method", "route", "status"}),
	}
	collector.registry.MustRegister(
		collector.requestDuration,
		newPendingMailGauge(store),
		newLimiterGauge(limiter),
		store.NewPoolCollector(),
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
	)
	return collector
}

// MeasureRequests is middleware for Echo's Pre, where it sees the final status of every request.
func (m *Collector) MeasureRequests(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c *echo.Context) error {
		startedAt := time.Now()
		err := next(c)
		_, status := echo.ResolveResponseStatus(c.Response(), err)
		// A WebSocket's duration is not a latency.
		if c.IsWebSocket() && status < http.StatusBadRequest {
			return err
		}
		// The route's method, not the request's, so that a client cannot invent label values.
		route := c.RouteInfo()
		m.requestDuration.WithLabelValues(route.Method, route.Path, strconv.Itoa(status)).Observe(time.Since(startedAt).Seconds())
		return err
	}
}

// NewHandler serves GET /metrics.
func (m *Collector) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{}))
	return mux
}

func newPendingMailGauge(store *storage.Store) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "backsoon_mail_pending",
		Help: "Mails in the outbox that are not yet sent. NaN while the database is unreachable.",
	}, func() float64 {
		ctx, cancel := context.WithTimeout(context.Background(), queryTimeout)
		defer cancel()
		pendingCount, err := store.CountPendingMail(ctx)
		if err != nil {
			return math.NaN()
		}
		return float64(pendingCount)
	})
}

func newLimiterGauge(limiter *ratelimit.Limiter) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{
		Name: "backsoon_rate_limits_suspended",
		Help: "1 while per-minute limits are skipped because Redis is unreachable.",
	}, func() float64 {
		if limiter.IsSuspended() {
			return 1
		}
		return 0
	})
}
