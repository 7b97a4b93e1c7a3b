package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"backsoon/server/internal/model"
)

// reportMigration has nothing left to do, since every command migrates first.
func reportMigration(context.Context, invocation) error {
	fmt.Println("the database is up to date")
	return nil
}

func grantSubscription(ctx context.Context, call invocation) error {
	if len(call.arguments) == 1 {
		return setSubscription(ctx, call, model.SubscriptionActive, nil)
	}
	endDate, err := time.Parse(time.DateOnly, call.arguments[1])
	if err != nil || !endDate.After(call.app.Service.Now()) {
		return fmt.Errorf("DATE must be a future date in the form YYYY-MM-DD, got %q", call.arguments[1])
	}
	return setSubscription(ctx, call, model.SubscriptionActive, &endDate)
}

func endSubscription(ctx context.Context, call invocation) error {
	return setSubscription(ctx, call, model.SubscriptionExpired, nil)
}

func setSubscription(ctx context.Context, call invocation, status model.SubscriptionStatus, renewsAt *time.Time) error {
	email := call.arguments[0]
	err := call.app.Service.SetSubscription(ctx, email, status, renewsAt)
	if errors.Is(err, model.ErrNotFound) {
		return fmt.Errorf("no account has the address %q", email)
	}
	if err != nil {
		return err
	}
	fmt.Printf("%s: subscription %s\n", email, status)
	return nil
}

func reencryptColumns(ctx context.Context, call invocation) error {
	columns, err := call.app.Store.ListEncryptedColumns(ctx)
	if err != nil {
		return err
	}
	var totalCount int64
	for _, column := range columns {
		rowCount, err := call.app.Store.ReencryptColumn(ctx, column)
		if err != nil {
			return err
		}
		fmt.Printf("%s.%s: %d\n", column.TableName, column.ColumnName, rowCount)
		totalCount += rowCount
	}
	fmt.Printf("re-encrypted %d values\n", totalCount)
	return nil
}
