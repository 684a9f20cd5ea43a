package team

import (
	"context"
	"fmt"
	"slices"
	"strconv"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"evenrota/internal/apperror"
	"evenrota/internal/model"
	"evenrota/internal/money"
	"evenrota/internal/postgres"
)

// payRecords holds every amount that a team stores. A link keeps the terms of both members for an unlink.
type payRecords struct {
	WeeklyBudget                            *int
	MemberTerms, JoinedTerms, NameOnlyTerms map[string][]model.Terms
}

func (r payRecords) listAmounts() []*int {
	amounts := []*int{r.WeeklyBudget}
	for _, termsByID := range []map[string][]model.Terms{r.MemberTerms, r.JoinedTerms, r.NameOnlyTerms} {
		for _, history := range termsByID {
			for _, entry := range history {
				amounts = append(amounts, entry.HourlyRate)
			}
		}
	}
	return slices.DeleteFunc(amounts, func(amount *int) bool { return amount == nil })
}

// ConvertAmounts keeps the decimal value of the budget and of every past and present rate when the team's
// currency changes. It returns a field error if one of them would have to be rounded.
func ConvertAmounts(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, oldCurrency, newCurrency string) error {
	records, err := postgres.QueryOne[payRecords](ctx, tx, `
		SELECT (SELECT weekly_budget FROM teams WHERE id = $1),
			(SELECT jsonb_object_agg(id, terms) FROM memberships WHERE team_id = $1) AS member_terms,
			jsonb_object_agg(joined_membership_id, joined_row -> 'terms') AS joined_terms,
			jsonb_object_agg(joined_membership_id, name_only_row -> 'terms') AS name_only_terms
		FROM membership_links WHERE team_id = $1`, teamID)
	if err != nil {
		return fmt.Errorf("read amounts of team %s: %w", teamID, err)
	}
	for _, amount := range records.listAmounts() {
		var isExact bool
		if *amount, isExact = money.ConvertMinorUnits(*amount, oldCurrency, newCurrency); !isExact {
			return apperror.NewInvalidField("currency", "fraction_digits", strconv.Itoa(money.CountFractionDigits(newCurrency)))
		}
	}
	_, err = tx.Exec(ctx, `
		WITH updated_team AS (UPDATE teams SET weekly_budget = $2 WHERE id = $1),
		updated_members AS (UPDATE memberships SET terms = $3::jsonb -> id::text WHERE team_id = $1)
		UPDATE membership_links SET
			joined_row = jsonb_set(joined_row, '{terms}', $4::jsonb -> joined_membership_id::text, false),
			name_only_row = jsonb_set(name_only_row, '{terms}', $5::jsonb -> joined_membership_id::text, false)
		WHERE team_id = $1`,
		teamID, records.WeeklyBudget, records.MemberTerms, records.JoinedTerms, records.NameOnlyTerms)
	if err != nil {
		return fmt.Errorf("store amounts of team %s: %w", teamID, err)
	}
	return nil
}

// adoptCurrency gives a team without a currency the one in which a rate was entered, and rejects any other.
func adoptCurrency(ctx context.Context, tx pgx.Tx, teamID uuid.UUID, rateCurrency *string) error {
	if rateCurrency == nil {
		return nil
	}
	currency, err := postgres.QueryValue[string](ctx, tx,
		`UPDATE teams SET currency = COALESCE(currency, $2) WHERE id = $1 RETURNING currency`, teamID, rateCurrency)
	if err != nil {
		return fmt.Errorf("store currency of team %s: %w", teamID, err)
	}
	if currency != *rateCurrency {
		return apperror.NewInvalidField("hourlyRate", "currency", currency)
	}
	return nil
}
