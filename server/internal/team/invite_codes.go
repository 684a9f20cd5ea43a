package team

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const (
	inviteCodeLength = 6
	// inviteCodeAlphabet omits 0, O, 1, I and L, which look alike.
	inviteCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
)

// RegenerateInviteCode replaces the team's invite code. The old one stops working at once.
func (s *Service) RegenerateInviteCode(ctx context.Context, userID, teamID uuid.UUID) (model.TeamDetail, error) {
	err := ExecLocked(ctx, s, userID, teamID, ManagersOnly, func(tx pgx.Tx, _ Access) error {
		return ReplaceInviteCode(ctx, tx, teamID)
	})
	if err != nil {
		return model.TeamDetail{}, err
	}
	return s.Get(ctx, userID, teamID)
}

// ReplaceInviteCode gives the team a new invite code. tx must hold the team's lock.
func ReplaceInviteCode(ctx context.Context, tx pgx.Tx, teamID uuid.UUID) error {
	inviteCode, err := generateUnusedInviteCode(ctx, tx)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE teams SET invite_code = $2 WHERE id = $1`, teamID, inviteCode)
	return err
}

func generateUnusedInviteCode(ctx context.Context, tx pgx.Tx) (string, error) {
	for {
		code := make([]byte, inviteCodeLength)
		for position := range code {
			index, err := rand.Int(rand.Reader, big.NewInt(int64(len(inviteCodeAlphabet))))
			if err != nil {
				return "", fmt.Errorf("generate invite code: %w", err)
			}
			code[position] = inviteCodeAlphabet[index.Int64()]
		}
		isUsed, err := postgres.QueryValue[bool](ctx, tx, `SELECT EXISTS (SELECT FROM teams WHERE invite_code = $1)`, string(code))
		if err != nil {
			return "", fmt.Errorf("look up invite code: %w", err)
		}
		if !isUsed {
			return string(code), nil
		}
	}
}

// normalizeInviteCode drops spaces and hyphens and converts to upper case.
func normalizeInviteCode(typedCode string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash) {
			return -1
		}
		return unicode.ToUpper(character)
	}, typedCode)
}
