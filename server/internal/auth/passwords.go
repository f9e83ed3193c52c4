package auth

import (
	"context"

	"gorm.io/gorm"
)

// ChangePassword sets newPassword and ends every session but that of identity.
func (s *Service) ChangePassword(ctx context.Context, identity Identity, currentPassword, newPassword string) error {
	passwordHash, err := s.hashPassword(newPassword)
	if err != nil {
		return err
	}
	if _, err := s.verifyCredentials(ctx, identity.Email, currentPassword); err != nil {
		return err
	}
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		return replacePassword(tx, identity.AccountID, passwordHash, identity.SessionID)
	})
}

// replacePassword also voids the account's reset code and its sessions, except keptSessionID.
func replacePassword(tx *gorm.DB, accountID string, passwordHash []byte, keptSessionID string) error {
	if err := tx.Model(&account{ID: accountID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	if err := tx.Delete(&passwordReset{AccountID: accountID}).Error; err != nil {
		return err
	}
	return tx.Exec("DELETE FROM sessions WHERE account_id = ? AND id::text <> ?", accountID, keptSessionID).Error
}
