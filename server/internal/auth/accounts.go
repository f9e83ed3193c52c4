// Package auth manages accounts, sessions and their tokens.
package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"ankura/server/internal/problem"
	"ankura/server/internal/ratelimit"
)

// Service implements the account and session operations.
type Service struct {
	DB             *gorm.DB
	Limiter        *ratelimit.Limiter
	Secret         []byte
	AccessTokenTTL time.Duration
	PasswordCost   int
	Now            func() time.Time
}

type account struct {
	ID           string
	Email        string
	PasswordHash []byte
	CreatedAt    time.Time
}

var (
	passwordPolicy        = ratelimit.Policy{Name: "password", Limit: 10, Window: 15 * time.Minute}
	errInvalidCredentials = problem.New(problem.InvalidCredentials, "email or password is incorrect")
)

// Register creates an account with its farm and starts a session.
func (s *Service) Register(ctx context.Context, email, password string) (Tokens, error) {
	email, err := parseEmail(email)
	if err != nil {
		return Tokens{}, err
	}
	passwordHash, err := s.hashPassword(password)
	if err != nil {
		return Tokens{}, err
	}
	created := account{ID: uuid.NewString(), Email: email, PasswordHash: passwordHash, CreatedAt: s.Now()}

	var tokens Tokens
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&created).Error; err != nil {
			return err
		}
		if err := tx.Exec("INSERT INTO farms (id, account_id) VALUES (?, ?)", uuid.NewString(), created.ID).Error; err != nil {
			return err
		}
		tokens, err = s.createSession(tx, created)
		return err
	})
	if errors.Is(err, gorm.ErrDuplicatedKey) {
		return Tokens{}, problem.New(problem.EmailTaken, "email is already used")
	}
	return tokens, err
}

// Login starts a session for an existing account.
func (s *Service) Login(ctx context.Context, email, password string) (Tokens, error) {
	verified, err := s.verifyCredentials(ctx, email, password)
	if err != nil {
		return Tokens{}, err
	}
	var tokens Tokens
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		tokens, err = s.createSession(tx, verified)
		return err
	})
	return tokens, err
}

// DeleteAccount deletes the account of identity with everything that it owns.
func (s *Service) DeleteAccount(ctx context.Context, identity Identity, email, password string) error {
	if email, _ := parseEmail(email); email != identity.Email {
		return errInvalidCredentials
	}
	verified, err := s.verifyCredentials(ctx, identity.Email, password)
	if err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Delete(&verified).Error
}

// verifyCredentials counts the attempt before it compares, so parallel guesses cannot pass the limit.
func (s *Service) verifyCredentials(ctx context.Context, email, password string) (account, error) {
	email, err := parseEmail(email)
	if err != nil {
		return account{}, errInvalidCredentials
	}
	if err := s.Limiter.RecordAttempt(ctx, passwordPolicy, email); err != nil {
		return account{}, err
	}
	stored, err := getAccount(s.DB.WithContext(ctx), email)
	if errors.Is(err, ErrUnknownEmail) {
		// Hashing takes as long as comparing, so the response time does not reveal unknown emails.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.PasswordCost)
		return account{}, errInvalidCredentials
	}
	if err != nil {
		return account{}, err
	}
	if !matchesPassword(stored.PasswordHash, password) {
		return account{}, errInvalidCredentials
	}
	return stored, s.Limiter.ResetAttempts(ctx, passwordPolicy, email)
}

func getAccount(db *gorm.DB, email string) (account, error) {
	var stored account
	err := db.Take(&stored, "email = ?", email).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return account{}, ErrUnknownEmail
	}
	return stored, err
}
