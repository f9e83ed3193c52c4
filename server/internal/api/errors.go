package api

import (
	"errors"
	"math"
	"net/http"
	"os"
	"strconv"

	"github.com/gin-gonic/gin"

	"ankura/server/internal/problem"
)

var statusByCode = map[problem.Code]int{
	problem.InvalidRequest:     http.StatusBadRequest,
	problem.InvalidEmail:       http.StatusBadRequest,
	problem.InvalidPassword:    http.StatusBadRequest,
	problem.InvalidCredentials: http.StatusUnauthorized,
	problem.Unauthorized:       http.StatusUnauthorized,
	problem.NotFound:           http.StatusNotFound,
	problem.MethodNotAllowed:   http.StatusMethodNotAllowed,
	problem.RequestTimeout:     http.StatusRequestTimeout,
	problem.EmailTaken:         http.StatusConflict,
	problem.TooLarge:           http.StatusRequestEntityTooLarge,
	problem.InvalidCode:        http.StatusBadRequest,
	problem.QuotaExceeded:      http.StatusRequestEntityTooLarge,
	problem.UnsupportedMedia:   http.StatusUnsupportedMediaType,
	problem.RateLimited:        http.StatusTooManyRequests,
	problem.Internal:           http.StatusInternalServerError,
	problem.Unavailable:        http.StatusServiceUnavailable,
}

// writeError replies with err as problem+json. An unknown error is logged and masked.
func writeError(c *gin.Context, err error) {
	var known *problem.Error
	if !errors.As(err, &known) {
		_ = c.Error(err)
		known = problem.New(problem.Internal, "the request failed on the server")
	}
	if known.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(known.RetryAfter.Seconds()))))
	}
	status := statusByCode[known.Code]
	c.Header("Content-Type", "application/problem+json")
	c.AbortWithStatusJSON(status, Problem{
		Title:  http.StatusText(status),
		Status: status,
		Code:   string(known.Code),
		Detail: known.Detail,
	})
}

// writeResult replies with err if there is one, and otherwise with status and the optional body.
func writeResult(c *gin.Context, status int, body any, err error) {
	switch {
	case err != nil:
		writeError(c, err)
	case body == nil:
		c.Status(status)
	default:
		c.JSON(status, body)
	}
}

// convertBodyError explains why a request body in expectedFormat could not be read.
func convertBodyError(err error, expectedFormat string) error {
	var tooLarge *http.MaxBytesError
	switch {
	case errors.As(err, &tooLarge):
		return problem.New(problem.TooLarge, "request body exceeds %d bytes", tooLarge.Limit)
	case errors.Is(err, os.ErrDeadlineExceeded):
		return problem.New(problem.RequestTimeout, "request body was not received in time")
	default:
		return problem.New(problem.InvalidRequest, "request body must be %s with the documented fields", expectedFormat)
	}
}
