// Package worker sends the mail outbox through asynq.
//
// PostgreSQL holds every mail and its retry schedule. Redis holds only ids, so
// losing its data loses nothing: the next sweep enqueues the same ids again.
package worker

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"backsoon/server/internal/service"
)

const (
	sendMailTaskType = "mail:send"
	concurrency      = 4
	sweepInterval    = 2 * time.Second
	// An idle asynq server sleeps this long between polls, and its shutdown waits for the sleep.
	taskCheckInterval = 100 * time.Millisecond
	// uniqueTaskLifetime keeps every instance's sweep from enqueueing its own copy of a mail.
	uniqueTaskLifetime = 10 * time.Second
)

// Worker enqueues due mail and processes the queue.
type Worker struct {
	service      *service.Service
	redisOptions redis.Options
	logger       *slog.Logger
}

// New returns a Worker without contacting Redis.
func New(service *service.Service, redisOptions redis.Options, logger *slog.Logger) *Worker {
	return &Worker{service: service, redisOptions: redisOptions, logger: logger}
}

// Run works until ctx is done, then waits for the attempts in progress.
func (w *Worker) Run(ctx context.Context) error {
	redisClient := redis.NewClient(&w.redisOptions)
	defer redisClient.Close()

	server := asynq.NewServerFromRedisClient(redisClient, asynq.Config{
		Concurrency:       concurrency,
		TaskCheckInterval: taskCheckInterval,
		Logger:            asynqLogger{w.logger},
		LogLevel:          asynq.WarnLevel,
	})
	if err := server.Start(asynq.HandlerFunc(w.sendMail)); err != nil {
		return err
	}
	defer server.Shutdown()

	client := asynq.NewClientFromRedisClient(redisClient)
	ticker := time.NewTicker(sweepInterval)
	defer ticker.Stop()
	for {
		if err := w.enqueueDueMail(ctx, client); err != nil && ctx.Err() == nil {
			w.logger.Warn("mail sweep failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-ticker.C:
		case <-w.service.GetMailSignal():
		}
	}
}

func (w *Worker) enqueueDueMail(ctx context.Context, client *asynq.Client) error {
	mailIDs, err := w.service.ListDueMailIDs(ctx)
	if err != nil {
		return err
	}
	for _, mailID := range mailIDs {
		task := asynq.NewTask(sendMailTaskType, []byte(mailID.String()))
		_, err := client.EnqueueContext(ctx, task, asynq.MaxRetry(0), asynq.Unique(uniqueTaskLifetime))
		if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
			return err
		}
	}
	return nil
}

// sendMail completes its task after a failed attempt too, since the outbox schedules the retry.
func (w *Worker) sendMail(ctx context.Context, task *asynq.Task) error {
	mailID, err := uuid.ParseBytes(task.Payload())
	if err != nil {
		return err
	}
	if err := w.service.SendMail(ctx, mailID); err != nil {
		w.logger.Warn("mail attempt failed", "mailId", mailID, "error", err)
	}
	return nil
}
