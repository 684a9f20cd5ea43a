package postgres

import (
	"errors"

	"github.com/jackc/pgx/v5"
)

// DrainQueue passes each row from claimRow to processRow, until claimRow returns pgx.ErrNoRows or fails.
// An error from processRow does not stop the other rows. The result joins all errors.
func DrainQueue[Row any](claimRow func() (Row, error), processRow func(Row) error) error {
	var failures []error
	for {
		row, err := claimRow()
		if errors.Is(err, pgx.ErrNoRows) {
			return errors.Join(failures...)
		}
		if err != nil {
			return errors.Join(append(failures, err)...)
		}
		if err := processRow(row); err != nil {
			failures = append(failures, err)
		}
	}
}
