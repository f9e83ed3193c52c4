// Package jobs defines the server's background work.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"ankura/server/internal/auth"
	"ankura/server/internal/mail"
)

const (
	resetMailType  = "mail:password-reset"
	sweepType      = "maintenance:sweep"
	sweepInterval  = time.Minute
	enqueueTimeout = 2 * time.Second
)

// Queue carries tasks to a handler.
type Queue interface {
	EnqueueTask(ctx context.Context, task *asynq.Task) error
	// ProcessTasks blocks until ctx ends.
	ProcessTasks(ctx context.Context, handler asynq.Handler) error
}

// ResetCodeCreator issues password reset codes.
type ResetCodeCreator interface {
	CreateResetCode(ctx context.Context, email string) (string, error)
}

// Service enqueues and handles the jobs.
type Service struct {
	Queue  Queue
	Mailer mail.Mailer
	Codes  ResetCodeCreator
	// Sweepers find their work in PostgreSQL, so a lost task only delays it.
	Sweepers []func(context.Context) error
	Logger   *slog.Logger
}

// resetMailPayload holds no code: the job creates it, so that no secret is stored in Redis.
type resetMailPayload struct {
	Email    string
	Language string
}

// Run handles tasks and schedules sweeps until ctx ends.
func (s *Service) Run(ctx context.Context) error {
	go func() {
		for {
			s.EnqueueSweep(ctx)
			select {
			case <-ctx.Done():
				return
			case <-time.After(sweepInterval):
			}
		}
	}()
	mux := asynq.NewServeMux()
	mux.HandleFunc(resetMailType, s.sendResetMail)
	mux.HandleFunc(sweepType, s.runSweepers)
	return s.Queue.ProcessTasks(ctx, mux)
}

// EnqueueResetMail schedules a mail with a reset code, which is dropped if email has no account.
func (s *Service) EnqueueResetMail(ctx context.Context, email, language string) {
	payload, _ := json.Marshal(resetMailPayload{Email: email, Language: language}) // Strings always encode.
	s.enqueueTask(ctx, asynq.NewTask(resetMailType, payload, asynq.MaxRetry(4)))
}

// EnqueueSweep schedules the removal of deleted files and expired tokens.
func (s *Service) EnqueueSweep(ctx context.Context) {
	s.enqueueTask(ctx, asynq.NewTask(sweepType, nil, asynq.MaxRetry(0)))
}

// enqueueTask only logs a failure, so that requests succeed while Redis is down.
func (s *Service) enqueueTask(ctx context.Context, task *asynq.Task) {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if err := s.Queue.EnqueueTask(ctx, task); err != nil {
		s.Logger.Error("enqueue failed", "task_type", task.Type(), "error", err)
	}
}

func (s *Service) sendResetMail(ctx context.Context, task *asynq.Task) error {
	var payload resetMailPayload
	if err := json.Unmarshal(task.Payload(), &payload); err != nil {
		return err
	}
	code, err := s.Codes.CreateResetCode(ctx, payload.Email)
	if errors.Is(err, auth.ErrUnknownEmail) {
		return nil
	}
	if err != nil {
		return err
	}
	return s.Mailer.SendMessage(ctx, mail.ComposeResetMessage(payload.Email, payload.Language, code, auth.ResetCodeTTL))
}

func (s *Service) runSweepers(ctx context.Context, _ *asynq.Task) (err error) {
	for _, sweep := range s.Sweepers {
		err = errors.Join(err, sweep(ctx))
	}
	return err
}
