// Package ratelimit counts attempts in PostgreSQL, so replicas share the counts without Redis.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ankura/server/internal/problem"
)

// Policy allows Limit attempts per subject in a Window that starts with the first one.
type Policy struct {
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter applies policies.
type Limiter struct {
	DB  *gorm.DB
	Now func() time.Time
}

// RecordAttempt counts one attempt by subject, and returns a problem when it exceeds the policy.
func (l *Limiter) RecordAttempt(ctx context.Context, policy Policy, subject string) error {
	now := l.Now()
	var window struct {
		AttemptCount int
		ExpiresAt    time.Time
	}
	err := l.DB.WithContext(ctx).Raw(`
		INSERT INTO rate_limits AS stored (key, attempt_count, expires_at) VALUES (?, 1, ?)
		ON CONFLICT (key) DO UPDATE SET
			attempt_count = CASE WHEN stored.expires_at > ? THEN stored.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > ? THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING attempt_count, expires_at`,
		buildKey(policy, subject), now.Add(policy.Window), now, now).Scan(&window).Error
	if err != nil || window.AttemptCount <= policy.Limit {
		return err
	}
	refusal := problem.New(problem.RateLimited, "more than %d attempts in %s", policy.Limit, policy.Window)
	refusal.RetryAfter = window.ExpiresAt.Sub(now)
	return refusal
}

// ResetAttempts deletes the count of subject.
func (l *Limiter) ResetAttempts(ctx context.Context, policy Policy, subject string) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE key = ?", buildKey(policy, subject)).Error
}

// DeleteExpired deletes the counts whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.DB.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.Now()).Error
}

func buildKey(policy Policy, subject string) string {
	return fmt.Sprintf("%s:%x", policy.Name, sha256.Sum256([]byte(subject)))
}
