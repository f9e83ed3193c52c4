package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ankura/server/internal/problem"
	"ankura/server/internal/ratelimit"
)

// ResetCodeTTL is how long a reset code works.
const ResetCodeTTL = 15 * time.Minute

const maxCodeGuesses = 5

var (
	resetRequestPolicy = ratelimit.Policy{Name: "reset", Limit: 5, Window: time.Hour}
	errInvalidCode     = problem.New(problem.InvalidCode, "code is incorrect, used or expired")
)

// ErrUnknownEmail means that no account has the email. It is never shown to a client.
var ErrUnknownEmail = errors.New("no account has this email")

type passwordReset struct {
	AccountID  string `gorm:"primaryKey"`
	CodeHash   []byte
	GuessCount int
	ExpiresAt  time.Time
}

// AdmitResetRequest returns the normalized email, unless it is invalid or was requested too often.
func (s *Service) AdmitResetRequest(ctx context.Context, email string) (string, error) {
	email, err := parseEmail(email)
	if err != nil {
		return "", err
	}
	return email, s.Limiter.RecordAttempt(ctx, resetRequestPolicy, email)
}

// CreateResetCode returns a new code for the account of email, and voids its previous one.
func (s *Service) CreateResetCode(ctx context.Context, email string) (string, error) {
	db := s.DB.WithContext(ctx)
	stored, err := getAccount(db, email)
	if err != nil {
		return "", err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%08d", number)
	reset := passwordReset{AccountID: stored.ID, CodeHash: s.hashCode(code), ExpiresAt: s.Now().Add(ResetCodeTTL)}
	return code, db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&reset).Error
}

// ResetPassword sets password if code is the account's current one, and ends every session.
func (s *Service) ResetPassword(ctx context.Context, email, code, password string) error {
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return err
	}
	if email, err = parseEmail(email); err != nil {
		return err
	}
	// A wrong guess must commit, so the transaction reports it through isCorrect.
	var isCorrect bool
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var reset passwordReset
		err := tx.Raw(`UPDATE password_resets SET guess_count = guess_count + 1
			WHERE account_id = (SELECT id FROM accounts WHERE email = ?) AND guess_count < ? AND expires_at > ?
			RETURNING *`, email, maxCodeGuesses, s.Now()).Scan(&reset).Error
		isCorrect = hmac.Equal(reset.CodeHash, s.hashCode(strings.Join(strings.Fields(code), "")))
		if err != nil || !isCorrect {
			return err
		}
		return replacePassword(tx, reset.AccountID, passwordHash, "")
	})
	if err != nil {
		return err
	}
	if !isCorrect {
		return errInvalidCode
	}
	return s.Limiter.ResetAttempts(ctx, passwordPolicy, email)
}

// hashCode is keyed, because a plain hash of 8 digits can be reversed by trying them all.
func (s *Service) hashCode(code string) []byte {
	mac := hmac.New(sha256.New, s.Secret)
	mac.Write([]byte("password-reset:" + code))
	return mac.Sum(nil)
}
