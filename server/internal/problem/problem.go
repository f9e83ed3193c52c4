// Package problem defines the errors that the API reports to clients.
package problem

import (
	"fmt"
	"time"
)

// Code identifies a kind of error. Codes are part of the API and never change.
type Code string

// The error codes. The api package maps each one to an HTTP status.
const (
	InvalidRequest     Code = "invalid_request"
	InvalidEmail       Code = "invalid_email"
	InvalidPassword    Code = "invalid_password"
	InvalidRecord      Code = "invalid_record"
	InvalidCredentials Code = "invalid_credentials"
	Unauthorized       Code = "unauthorized"
	NotFound           Code = "not_found"
	MethodNotAllowed   Code = "method_not_allowed"
	RequestTimeout     Code = "request_timeout"
	EmailTaken         Code = "email_taken"
	TooLarge           Code = "too_large"
	InvalidCode        Code = "invalid_code"
	QuotaExceeded      Code = "quota_exceeded"
	UnsupportedMedia   Code = "unsupported_media"
	RateLimited        Code = "rate_limited"
	Internal           Code = "internal"
	Unavailable        Code = "unavailable"
)

// Error is an error whose detail is safe to send to the client.
type Error struct {
	Code   Code   `json:"code"`
	Detail string `json:"detail"`
	// RetryAfter is set when the same request may succeed after that time.
	RetryAfter time.Duration `json:"-"`
}

// New returns an Error with a formatted detail.
func New(code Code, format string, args ...any) *Error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, args...)}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}
