package storage

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"
)

const reencryptionBatchSize = 500

// EncryptedColumn is a column named encrypted_*, whose associated data is its row's id.
type EncryptedColumn struct {
	TableName  string
	ColumnName string
}

type encryptedRow struct {
	ID         uuid.UUID
	Ciphertext []byte
}

// ListEncryptedColumns reads the schema, so that a new column cannot be missed.
func (s *Store) ListEncryptedColumns(ctx context.Context) (columns []EncryptedColumn, err error) {
	err = s.db.WithContext(ctx).Raw(`
		SELECT table_name, column_name FROM information_schema.columns
		WHERE table_schema = current_schema() AND starts_with(column_name, 'encrypted_')
		ORDER BY table_name, column_name`).Scan(&columns).Error
	return columns, err
}

// ReencryptColumn rewrites under the current key every value that has another.
// It holds no lock between rows, and can be interrupted and run again.
func (s *Store) ReencryptColumn(ctx context.Context, column EncryptedColumn) (rowCount int64, err error) {
	prefix := s.keyring.CurrentPrefix()
	quotedColumn := clause.Column{Name: column.ColumnName}
	for firstID := uuid.Nil; ; {
		var rows []encryptedRow
		err := s.db.WithContext(ctx).Table(column.TableName).Select("id, ? AS ciphertext", quotedColumn).
			Where("id >= ? AND substr(?, 1, ?) <> ?", firstID, quotedColumn, len(prefix), prefix).
			Order("id").Limit(reencryptionBatchSize).Scan(&rows).Error
		if err != nil || len(rows) == 0 {
			return rowCount, err
		}
		for _, row := range rows {
			updatedRowCount, err := s.reencryptRow(ctx, column, row)
			if err != nil {
				return rowCount, fmt.Errorf("re-encrypt %s.%s of row %s: %w", column.TableName, column.ColumnName, row.ID, err)
			}
			rowCount += updatedRowCount
		}
		firstID = rows[len(rows)-1].ID
	}
}

// reencryptRow leaves a row that was edited after it was read, so no edit is lost.
func (s *Store) reencryptRow(ctx context.Context, column EncryptedColumn, row encryptedRow) (rowCount int64, err error) {
	plaintext, err := s.keyring.Decrypt(row.Ciphertext, row.ID[:])
	if err != nil {
		return 0, err
	}
	result := s.db.WithContext(ctx).Table(column.TableName).
		Where("id = ? AND ? = ?", row.ID, clause.Column{Name: column.ColumnName}, row.Ciphertext).
		UpdateColumn(column.ColumnName, s.keyring.Encrypt(plaintext, row.ID[:]))
	return result.RowsAffected, result.Error
}
