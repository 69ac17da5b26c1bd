package repository

import (
	"context"

	"gorm.io/gorm"

	"pinstep/api/internal/contract"
)

// GetRemoteConfig returns the configuration that the app reads.
func (r *Repository) GetRemoteConfig(ctx context.Context) (contract.RemoteConfig, error) {
	var remoteConfig contract.RemoteConfig
	err := r.runQuery(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Table("remote_config").Take(&remoteConfig)
	})
	return remoteConfig, err
}

// SetFreePlans sets the lifetime number of plans that a user gets without Pro.
func (r *Repository) SetFreePlans(ctx context.Context, planCount int) error {
	return r.runQuery(ctx, func(db *gorm.DB) *gorm.DB {
		return db.Table("remote_config").Where("is_singleton").Update("free_plans", planCount)
	})
}
