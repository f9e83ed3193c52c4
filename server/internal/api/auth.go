package api

import (
	"context"
	"net/http"

	"github.com/gin-gonic/gin"

	"ankura/server/internal/auth"
)

// Authenticator starts, checks and ends sessions.
type Authenticator interface {
	Register(ctx context.Context, email, password string) (auth.Tokens, error)
	Login(ctx context.Context, email, password string) (auth.Tokens, error)
	Refresh(ctx context.Context, refreshToken string) (auth.Tokens, error)
	Logout(ctx context.Context, refreshToken string) error
	Authenticate(ctx context.Context, accessToken string) (auth.Identity, error)
}

// Register handles POST /auth/register.
func (h *Handlers) Register(c *gin.Context) {
	var body Credentials
	if readJSON(c, maxAuthBodyBytes, &body) {
		tokens, err := h.Auth.Register(c.Request.Context(), body.Email, body.Password)
		writeResult(c, http.StatusCreated, toAuthResponse(tokens), err)
	}
}

// Login handles POST /auth/login.
func (h *Handlers) Login(c *gin.Context) {
	var body Credentials
	if readJSON(c, maxAuthBodyBytes, &body) {
		tokens, err := h.Auth.Login(c.Request.Context(), body.Email, body.Password)
		writeResult(c, http.StatusOK, toAuthResponse(tokens), err)
	}
}

// Refresh handles POST /auth/refresh.
func (h *Handlers) Refresh(c *gin.Context) {
	var body RefreshRequest
	if readJSON(c, maxAuthBodyBytes, &body) {
		tokens, err := h.Auth.Refresh(c.Request.Context(), body.RefreshToken)
		writeResult(c, http.StatusOK, toAuthResponse(tokens), err)
	}
}

// Logout handles POST /auth/logout.
func (h *Handlers) Logout(c *gin.Context) {
	var body RefreshRequest
	if readJSON(c, maxAuthBodyBytes, &body) {
		writeResult(c, http.StatusNoContent, nil, h.Auth.Logout(c.Request.Context(), body.RefreshToken))
	}
}

func toAuthResponse(tokens auth.Tokens) AuthResponse {
	return AuthResponse{
		AccessToken:  tokens.AccessToken,
		RefreshToken: tokens.RefreshToken,
		AccountId:    tokens.AccountID,
		FarmId:       tokens.FarmID,
	}
}
