package api_test

import (
	"encoding/json"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	standardwebhooks "github.com/standard-webhooks/standard-webhooks/libraries/go"
	"github.com/stretchr/testify/require"

	"backsoon/server/dev/testserver"
	"backsoon/server/internal/api/contract"
	"backsoon/server/internal/config"
	"backsoon/server/internal/model"
)

const webhookSecret = "whsec_dGhlIHNlY3JldCB0aGF0IHRoZSB0ZXN0cyBzaWduIHdpdGg="

func startWithBilling(t *testing.T, checkoutURL, secret string) *testserver.Server {
	return testserver.Start(t, testserver.WithConfig(func(settings *config.Config) {
		settings.Billing = config.Billing{
			Plans:         config.Plans{{ID: "family & pets", Interval: "month", Price: 4.99, Currency: "USD"}},
			CheckoutURL:   checkoutURL,
			WebhookSecret: secret,
		}
	}))
}

type billingDelivery struct {
	id       string
	secret   string
	signedAt time.Time
	body     testserver.Object
}

func newBillingDelivery(userID uuid.UUID, status string, occurredAt time.Time) billingDelivery {
	return billingDelivery{id: uuid.NewString(), secret: webhookSecret, signedAt: time.Now(), body: testserver.Object{
		"type": "subscription.updated", "timestamp": occurredAt, "data": testserver.Object{"userId": userID, "status": status},
	}}
}

func (d billingDelivery) post(t *testing.T, server *testserver.Server) *testserver.Response {
	body, err := json.Marshal(d.body)
	require.NoError(t, err)
	webhook, err := standardwebhooks.NewWebhook(d.secret)
	require.NoError(t, err)
	signature, err := webhook.Sign(d.id, d.signedAt, body)
	require.NoError(t, err)
	provider := server.NewClient()
	provider.Header.Set(standardwebhooks.HeaderWebhookID, d.id)
	provider.Header.Set(standardwebhooks.HeaderWebhookTimestamp, strconv.FormatInt(d.signedAt.Unix(), 10))
	provider.Header.Set(standardwebhooks.HeaderWebhookSignature, signature)
	return provider.Post("/billing/events", d.body)
}

func fetchIsEntitled(parent *testserver.Client) bool {
	return testserver.Decode[contract.User](parent.Get("/v1/me")).IsEntitled
}

func TestPlansComeFromConfiguration(t *testing.T) {
	parent := startWithBilling(t, "https://pay.example.com/{userId}", webhookSecret).CreateUser()

	actual := parent.Get("/v1/billing/plans").RequireStatus(http.StatusOK).Body

	require.JSONEq(t, `{"isCheckoutAvailable": true, "items": [{"id": "family & pets", "interval": "month", "price": 4.99, "currency": "USD"}]}`, string(actual))
}

func TestCheckoutURLNamesTheUserAndThePlan(t *testing.T) {
	parent := startWithBilling(t, "https://pay.example.com/?user={userId}&plan={planId}", webhookSecret).CreateUser()

	checkout := testserver.Decode[contract.Checkout](parent.Post("/v1/billing/checkout", testserver.Object{"planId": "family & pets"}))

	require.Equal(t, "https://pay.example.com/?user="+parent.UserID.String()+"&plan=family+%26+pets", checkout.URL)
}

func TestCheckoutRefusesAnUnknownPlan(t *testing.T) {
	parent := startWithBilling(t, "https://pay.example.com/{userId}", webhookSecret).CreateUser()

	parent.Post("/v1/billing/checkout", testserver.Object{"planId": "free"}).RequireError(http.StatusBadRequest, model.CodeInvalidRequest)
}

func TestCheckoutIsUnavailableWithoutAURL(t *testing.T) {
	parent := startWithBilling(t, "", "").CreateUser()

	require.False(t, testserver.Decode[contract.PlanList](parent.Get("/v1/billing/plans")).IsCheckoutAvailable)
	parent.Post("/v1/billing/checkout", testserver.Object{"planId": "family & pets"}).RequireError(http.StatusConflict, model.CodeStateConflict)
}

func TestBillingEventEntitlesUntilTheRenewalTime(t *testing.T) {
	server := startWithBilling(t, "", webhookSecret)
	parent := server.CreateUser()
	delivery := newBillingDelivery(parent.UserID, "active", time.Now())
	delivery.body["data"].(testserver.Object)["renewsAt"] = time.Now().Add(time.Hour)

	delivery.post(t, server).RequireStatus(http.StatusNoContent)

	require.True(t, fetchIsEntitled(parent))
	server.Clock.Advance(time.Hour)
	require.False(t, fetchIsEntitled(parent))
}

func TestInvalidBillingEventsChangeNothing(t *testing.T) {
	server := startWithBilling(t, "", webhookSecret)
	for name, testCase := range map[string]struct {
		change         func(*billingDelivery)
		expectedStatus int
	}{
		"another secret":   {func(d *billingDelivery) { d.secret = "b3RoZXI=" }, http.StatusUnauthorized},
		"an old signature": {func(d *billingDelivery) { d.signedAt = time.Now().Add(-time.Hour) }, http.StatusUnauthorized},
		"no id":            {func(d *billingDelivery) { d.id = "" }, http.StatusUnauthorized},
		"no data":          {func(d *billingDelivery) { delete(d.body, "data") }, http.StatusBadRequest},
		"a future date":    {func(d *billingDelivery) { d.body["timestamp"] = time.Now().AddDate(1, 0, 0) }, http.StatusBadRequest},
		"another type":     {func(d *billingDelivery) { d.body["type"] = "invoice.paid" }, http.StatusNoContent},
		"an unknown user":  {func(d *billingDelivery) { *d = newBillingDelivery(uuid.New(), "active", time.Now()) }, http.StatusNoContent},
	} {
		parent := server.CreateUser()
		delivery := newBillingDelivery(parent.UserID, "active", time.Now())
		testCase.change(&delivery)

		require.Equal(t, testCase.expectedStatus, delivery.post(t, server).Status, name)
		require.False(t, fetchIsEntitled(parent), name)
	}
}

func TestBillingEventsAreRefusedWithoutASecret(t *testing.T) {
	server := startWithBilling(t, "", "")

	newBillingDelivery(server.CreateUser().UserID, "active", time.Now()).post(t, server).RequireStatus(http.StatusUnauthorized)
}

func TestReplayedBillingEventChangesNothing(t *testing.T) {
	server := startWithBilling(t, "", webhookSecret)
	parent, now := server.CreateUser(), time.Now()
	purchase := newBillingDelivery(parent.UserID, "active", now)
	purchase.post(t, server).RequireStatus(http.StatusNoContent)
	newBillingDelivery(parent.UserID, "expired", now).post(t, server).RequireStatus(http.StatusNoContent)

	purchase.post(t, server).RequireStatus(http.StatusNoContent)

	require.False(t, fetchIsEntitled(parent))
}

func TestNewestBillingEventWinsInAnyDeliveryOrder(t *testing.T) {
	server := startWithBilling(t, "", webhookSecret)
	statuses := []string{"none", "expired", "active"}
	for _, order := range [][]int{{0, 1, 2}, {0, 2, 1}, {1, 0, 2}, {1, 2, 0}, {2, 0, 1}, {2, 1, 0}} {
		parent, start := server.CreateUser(), time.Now().Add(-time.Hour)
		for _, index := range order {
			occurredAt := start.Add(time.Duration(index) * time.Minute)
			newBillingDelivery(parent.UserID, statuses[index], occurredAt).post(t, server).RequireStatus(http.StatusNoContent)
		}

		require.True(t, fetchIsEntitled(parent), order)
	}
}

func TestLateBillingEventDoesNotUndoAnOperatorsGrant(t *testing.T) {
	server := startWithBilling(t, "", webhookSecret)
	parent := server.CreateUser()
	require.NoError(t, server.Application.Service.SetSubscription(t.Context(), parent.Email, model.SubscriptionActive, nil))

	newBillingDelivery(parent.UserID, "expired", time.Now().Add(-time.Hour)).post(t, server).RequireStatus(http.StatusNoContent)

	require.True(t, fetchIsEntitled(parent))
}
