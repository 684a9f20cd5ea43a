package model

import (
	"bytes"

	"github.com/google/uuid"
)

// CompareIDs orders ids as PostgreSQL orders its uuid type.
func CompareIDs(first, second uuid.UUID) int { return bytes.Compare(first[:], second[:]) }
