package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/hibiken/asynq"
)

// RedisQueue is a Queue that replicas share through Redis.
type RedisQueue struct {
	client *asynq.Client
	server *asynq.Server
}

// NewRedisQueue returns a queue at redisURL. It does not connect yet, so Redis may be down.
func NewRedisQueue(redisURL string, logger *slog.Logger) (*RedisQueue, error) {
	connection, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's error repeats the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must be a redis:// or rediss:// URL")
	}
	return &RedisQueue{
		client: asynq.NewClient(connection),
		server: asynq.NewServer(connection, asynq.Config{
			Concurrency: 4,
			Logger:      queueLogger{logger},
			ErrorHandler: asynq.ErrorHandlerFunc(func(_ context.Context, task *asynq.Task, err error) {
				logger.Error("task failed", "task_type", task.Type(), "error", err)
			}),
		}),
	}, nil
}

// EnqueueTask implements Queue.
func (q *RedisQueue) EnqueueTask(ctx context.Context, task *asynq.Task) error {
	_, err := q.client.EnqueueContext(ctx, task)
	return err
}

// ProcessTasks implements Queue.
func (q *RedisQueue) ProcessTasks(ctx context.Context, handler asynq.Handler) error {
	if err := q.server.Start(handler); err != nil {
		return err
	}
	<-ctx.Done()
	q.server.Shutdown()
	return q.client.Close()
}

// queueLogger adapts slog to asynq.Logger.
type queueLogger struct {
	logger *slog.Logger
}

func (l queueLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l queueLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l queueLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l queueLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
func (l queueLogger) Fatal(args ...any) { l.logger.Error(fmt.Sprint(args...)) }
