package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"gorm.io/gorm"
)

const refreshTokenTTL = 180 * 24 * time.Hour

// Tokens is the result of starting or refreshing a session.
type Tokens struct {
	Identity
	AccessToken  string
	RefreshToken string
}

type refreshToken struct {
	Hash       string `gorm:"primaryKey"`
	SessionID  string
	ParentHash string // Empty for the first token of a session.
	ExpiresAt  time.Time
}

type accessClaims struct {
	jwt.RegisteredClaims
	SessionID string `json:"sid"`
}

func (s *Service) issueTokens(tx *gorm.DB, sessionID, parentHash string) (Tokens, error) {
	identity, err := getIdentity(tx, sessionID)
	if err != nil {
		return Tokens{}, err
	}
	accessToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, accessClaims{
		SessionID: sessionID,
		RegisteredClaims: jwt.RegisteredClaims{
			ID:        rand.Text(),
			Subject:   identity.AccountID,
			IssuedAt:  jwt.NewNumericDate(s.Now()),
			ExpiresAt: jwt.NewNumericDate(s.Now().Add(s.AccessTokenTTL)),
		},
	}).SignedString(s.Secret)
	if err != nil {
		return Tokens{}, err
	}
	tokens := Tokens{Identity: identity, AccessToken: accessToken, RefreshToken: rand.Text() + rand.Text()}
	return tokens, tx.Create(&refreshToken{
		Hash:       hashToken(tokens.RefreshToken),
		SessionID:  sessionID,
		ParentHash: parentHash,
		ExpiresAt:  s.Now().Add(refreshTokenTTL),
	}).Error
}

func (s *Service) parseAccessToken(accessToken string) (sessionID string, err error) {
	var claims accessClaims
	_, err = jwt.ParseWithClaims(accessToken, &claims,
		func(*jwt.Token) (any, error) { return s.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.Now),
	)
	return claims.SessionID, err
}

func hashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}
