package api

import (
	"context"
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"ankura/server/internal/auth"
	"ankura/server/internal/problem"
)

// AccountManager changes passwords and deletes accounts.
type AccountManager interface {
	AdmitResetRequest(ctx context.Context, email string) (normalizedEmail string, err error)
	ResetPassword(ctx context.Context, email, code, password string) error
	ChangePassword(ctx context.Context, identity auth.Identity, currentPassword, newPassword string) error
	DeleteAccount(ctx context.Context, identity auth.Identity, email, password string) error
}

// JobScheduler starts background work.
type JobScheduler interface {
	EnqueueResetMail(ctx context.Context, email, language string)
	EnqueueSweep(ctx context.Context)
}

// RequestPasswordReset handles POST /auth/password-reset. A refused email gets the same reply.
func (h *Handlers) RequestPasswordReset(c *gin.Context) {
	var body PasswordResetRequest
	if !readJSON(c, maxAuthBodyBytes, &body) {
		return
	}
	email, err := h.Accounts.AdmitResetRequest(c.Request.Context(), body.Email)
	if err == nil {
		h.Jobs.EnqueueResetMail(c.Request.Context(), email, string(body.Language))
	} else if _, isRefusal := errors.AsType[*problem.Error](err); isRefusal {
		err = nil
	}
	writeResult(c, http.StatusAccepted, nil, err)
}

// ConfirmPasswordReset handles POST /auth/password-reset/confirm.
func (h *Handlers) ConfirmPasswordReset(c *gin.Context) {
	var body PasswordResetConfirmation
	if readJSON(c, maxAuthBodyBytes, &body) {
		err := h.Accounts.ResetPassword(c.Request.Context(), body.Email, body.Code, body.Password)
		writeResult(c, http.StatusNoContent, nil, err)
	}
}

// ChangePassword handles POST /auth/password-change.
func (h *Handlers) ChangePassword(c *gin.Context) {
	var body PasswordChangeRequest
	if identity, ok := h.requireIdentity(c); ok && readJSON(c, maxAuthBodyBytes, &body) {
		err := h.Accounts.ChangePassword(c.Request.Context(), identity, body.CurrentPassword, body.NewPassword)
		writeResult(c, http.StatusNoContent, nil, err)
	}
}

// DeleteAccount handles DELETE /account.
func (h *Handlers) DeleteAccount(c *gin.Context) {
	var body Credentials
	if identity, ok := h.requireIdentity(c); ok && readJSON(c, maxAuthBodyBytes, &body) {
		err := h.Accounts.DeleteAccount(c.Request.Context(), identity, body.Email, body.Password)
		if err == nil {
			h.Jobs.EnqueueSweep(c.Request.Context())
		}
		writeResult(c, http.StatusNoContent, nil, err)
	}
}
