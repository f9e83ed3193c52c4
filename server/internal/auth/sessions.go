package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ankura/server/internal/problem"
)

// Identity names the session, account and farm behind a token.
type Identity struct {
	SessionID string
	AccountID string
	FarmID    string
	Email     string
}

var errInvalidToken = problem.New(problem.Unauthorized, "token is missing, invalid or expired")

// Authenticate returns the identity of accessToken. It reads the session on every call,
// so the tokens of an ended session stop working at once.
func (s *Service) Authenticate(ctx context.Context, accessToken string) (Identity, error) {
	sessionID, err := s.parseAccessToken(accessToken)
	if err != nil {
		return Identity{}, errInvalidToken
	}
	return getIdentity(s.DB.WithContext(ctx), sessionID)
}

// Refresh issues a successor to token. The token stays valid until a successor is used,
// so a client that lost the reply can repeat the request.
func (s *Service) Refresh(ctx context.Context, token string) (Tokens, error) {
	hash := hashToken(token)
	var tokens Tokens
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var sessionID string
		err := tx.Raw("SELECT id FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE hash = ?) FOR UPDATE", hash).
			Scan(&sessionID).Error
		if err != nil {
			return err
		}
		renewal := tx.Model(&refreshToken{}).Where("hash = ? AND expires_at > ?", hash, s.Now()).
			Update("expires_at", s.Now().Add(refreshTokenTTL))
		if renewal.Error != nil {
			return renewal.Error
		}
		if renewal.RowsAffected == 0 {
			return errInvalidToken
		}
		err = tx.Delete(&refreshToken{}, "session_id = ? AND ? NOT IN (hash, parent_hash)", sessionID, hash).Error
		if err != nil {
			return err
		}
		tokens, err = s.issueTokens(tx, sessionID, hash)
		return err
	})
	return tokens, err
}

// Logout ends the session of token. An unknown token is not an error.
func (s *Service) Logout(ctx context.Context, token string) error {
	return s.DB.WithContext(ctx).
		Exec("DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE hash = ?)", hashToken(token)).Error
}

// DeleteExpired deletes expired reset codes and refresh tokens, and the sessions left without one.
func (s *Service) DeleteExpired(ctx context.Context) error {
	db := s.DB.WithContext(ctx)
	return errors.Join(
		db.Delete(&passwordReset{}, "expires_at <= ?", s.Now()).Error,
		db.Delete(&refreshToken{}, "expires_at <= ?", s.Now()).Error,
		db.Exec("DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id)").Error,
	)
}

// createSession fails if the password changed after verified was read.
func (s *Service) createSession(tx *gorm.DB, verified account) (Tokens, error) {
	sessionID := uuid.NewString()
	insertion := tx.Exec(`INSERT INTO sessions (id, account_id)
		SELECT ?, id FROM accounts WHERE id = ? AND password_hash = ? FOR SHARE`,
		sessionID, verified.ID, verified.PasswordHash)
	if insertion.Error != nil {
		return Tokens{}, insertion.Error
	}
	if insertion.RowsAffected == 0 {
		return Tokens{}, errInvalidCredentials
	}
	return s.issueTokens(tx, sessionID, "")
}

func getIdentity(db *gorm.DB, sessionID string) (Identity, error) {
	var identity Identity
	err := db.Table("sessions").
		Select("sessions.id AS session_id, account_id, farms.id AS farm_id, email").
		Joins("JOIN farms USING (account_id) JOIN accounts ON accounts.id = account_id").
		Take(&identity, "sessions.id = ?", sessionID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, errInvalidToken
	}
	return identity, err
}
