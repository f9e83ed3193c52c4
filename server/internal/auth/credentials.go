package auth

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"ankura/server/internal/problem"
)

const (
	maxEmailBytes         = 254
	minPasswordCharacters = 8
	maxPasswordBytes      = 72 // bcrypt ignores the bytes after these.
)

func parseEmail(input string) (string, error) {
	email := strings.ToLower(strings.TrimSpace(input))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || len(email) > maxEmailBytes {
		return "", problem.New(problem.InvalidEmail, "email must be an address of at most %d bytes", maxEmailBytes)
	}
	return email, nil
}

func (s *Service) hashPassword(password string) ([]byte, error) {
	if utf8.RuneCountInString(password) < minPasswordCharacters || len(password) > maxPasswordBytes {
		return nil, problem.New(problem.InvalidPassword,
			"password must have at least %d characters and at most %d bytes", minPasswordCharacters, maxPasswordBytes)
	}
	return bcrypt.GenerateFromPassword([]byte(password), s.PasswordCost)
}

func matchesPassword(hash []byte, password string) bool {
	return len(password) <= maxPasswordBytes && bcrypt.CompareHashAndPassword(hash, []byte(password)) == nil
}
