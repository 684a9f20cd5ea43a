package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"slices"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"golang.org/x/crypto/bcrypt"

	"evenrota/internal/apperror"
	"evenrota/internal/mail"
	"evenrota/internal/model"
	"evenrota/internal/postgres"
)

const (
	codeLifetime = 10 * time.Minute
	// codeDeliveryTimeout bounds the work that continues after a client disconnects.
	codeDeliveryTimeout = 30 * time.Second
)

var errInvalidCode = apperror.New(model.ErrorCodeInvalidCode, "code is incorrect, used or expired")

type signInCode struct {
	ID                 int64
	CodeHash           []byte
	FailedAttemptCount int
	Used               bool
	CreatedAt          time.Time
}

// RequestCode e-mails a new code, which replaces the previous one. It behaves the same for known and
// unknown addresses. If the e-mail cannot be sent, the request is deleted and counts against no limit.
func (s *Service) RequestCode(ctx context.Context, email string) error {
	email = strings.ToLower(email)
	codeID, err := s.reserveCode(ctx, email)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), codeDeliveryTimeout)
	defer cancel()
	if err := s.sendCode(ctx, email, codeID); err != nil {
		_, deleteErr := s.pool.Exec(ctx, `DELETE FROM sign_in_codes WHERE id = $1`, codeID)
		return errors.Join(err, deleteErr)
	}
	return nil
}

// VerifyCode consumes the address's active code and starts a session. The first sign-in creates the user.
func (s *Service) VerifyCode(ctx context.Context, email, enteredCode string) (model.Session, error) {
	email = strings.ToLower(email)
	code, err := s.recordAttempt(ctx, email)
	if err != nil {
		return model.Session{}, err
	}
	digits := strings.Join(strings.Fields(enteredCode), "")
	if bcrypt.CompareHashAndPassword(code.CodeHash, []byte(digits)) != nil {
		return model.Session{}, errInvalidCode
	}

	return postgres.RunTransaction(ctx, s.pool, func(tx pgx.Tx) (model.Session, error) {
		result, err := tx.Exec(ctx, `
			UPDATE sign_in_codes SET used = true, failed_attempt_count = failed_attempt_count - 1
			WHERE id = $1 AND NOT used`, code.ID)
		if err != nil {
			return model.Session{}, fmt.Errorf("mark sign-in code with id %d as used: %w", code.ID, err)
		}
		if result.RowsAffected() == 0 {
			return model.Session{}, errInvalidCode
		}
		return s.CreateSession(ctx, tx, email)
	})
}

// reserveCode checks the rate limits and inserts the row that counts this request. Hashing and
// SMTP are slow, so they follow outside the transaction.
func (s *Service) reserveCode(ctx context.Context, email string) (int64, error) {
	return postgres.RunTransaction(ctx, s.pool, func(tx pgx.Tx) (int64, error) {
		codes, err := s.lockRecentCodes(ctx, tx, email)
		if err != nil {
			return 0, err
		}
		now := s.clock.Now()
		if delay := s.config.RateLimits.getRequestDelay(codes, now); delay > 0 {
			return 0, apperror.NewRateLimited(delay)
		}
		return postgres.QueryValue[int64](ctx, tx,
			`INSERT INTO sign_in_codes (email, created_at) VALUES ($1, $2) RETURNING id`, email, now)
	})
}

func (s *Service) sendCode(ctx context.Context, email string, codeID int64) error {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate code: %w", err)
	}
	digits := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(digits), s.config.CodeHashCost)
	if err != nil {
		return fmt.Errorf("hash code: %w", err)
	}
	if err := s.mailer.Send(ctx, composeCodeMessage(email, digits)); err != nil {
		return apperror.Wrap(err, model.ErrorCodeMailUnavailable, "the sign-in code could not be sent")
	}
	if _, err := s.pool.Exec(ctx, `UPDATE sign_in_codes SET code_hash = $2 WHERE id = $1`, codeID, codeHash); err != nil {
		return fmt.Errorf("store hash of sign-in code with id %d: %w", codeID, err)
	}
	return nil
}

// recordAttempt returns the active code after counting the attempt as failed, so that concurrent
// attempts cannot exceed the limits. VerifyCode decrements the count after a successful comparison.
func (s *Service) recordAttempt(ctx context.Context, email string) (signInCode, error) {
	return postgres.RunTransaction(ctx, s.pool, func(tx pgx.Tx) (signInCode, error) {
		codes, err := s.lockRecentCodes(ctx, tx, email)
		if err != nil {
			return signInCode{}, err
		}
		now, limits := s.clock.Now(), s.config.RateLimits
		if delay := limits.getAttemptDelay(codes, now); delay > 0 {
			return signInCode{}, apperror.NewRateLimited(delay)
		}
		latestSentIndex := slices.IndexFunc(codes, func(code signInCode) bool { return code.CodeHash != nil })
		if latestSentIndex < 0 {
			return signInCode{}, errInvalidCode
		}
		code := codes[latestSentIndex]
		if code.Used || code.FailedAttemptCount >= limits.AttemptsPerCode || now.Sub(code.CreatedAt) >= codeLifetime {
			return signInCode{}, errInvalidCode
		}
		_, err = tx.Exec(ctx, `UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE id = $1`, code.ID)
		return code, err
	})
}

// lockRecentCodes serializes the transactions of one address, which may have no row to lock yet,
// and returns the codes that its rate limits count, newest first.
func (s *Service) lockRecentCodes(ctx context.Context, tx pgx.Tx, email string) ([]signInCode, error) {
	if _, err := tx.Exec(ctx, `SELECT pg_advisory_xact_lock(hashtextextended($1, 0))`, email); err != nil {
		return nil, fmt.Errorf("lock e-mail address: %w", err)
	}
	return postgres.QueryAll[signInCode](ctx, tx, `
		SELECT id, code_hash, failed_attempt_count, used, created_at FROM sign_in_codes
		WHERE email = $1 AND created_at > $2 ORDER BY id DESC`, email, s.clock.Now().Add(-failedAttemptWindow))
}

func composeCodeMessage(email, digits string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: digits + " is your Evenrota sign-in code",
		Heading: "Your sign-in code",
		Paragraphs: []string{
			fmt.Sprintf("Enter this code in Evenrota. It works once, for the next %.0f minutes.", codeLifetime.Minutes()),
		},
		Code:     digits,
		Footnote: "If you didn't ask for a code, you can ignore this email. Nobody can sign in without it.",
	}
}
