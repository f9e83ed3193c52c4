package records

import (
	"context"

	"gorm.io/gorm"
)

// ResetEpochs gives every farm a new epoch, so that its phones send all their records again.
func ResetEpochs(ctx context.Context, db *gorm.DB) error {
	return db.WithContext(ctx).Exec("UPDATE farms SET epoch = gen_random_uuid()").Error
}
