package main

import (
	"context"
	"fmt"
	"io"
	"log/slog"
	"net"

	"golang.org/x/crypto/bcrypt"

	"evenrota/internal/app"
	"evenrota/internal/billing"
	"evenrota/internal/clock"
	"evenrota/internal/config"
	"evenrota/internal/mail"
	"evenrota/internal/notification"
	"evenrota/internal/postgres"
)

// serveAPI migrates the database and serves until ctx is cancelled. It logs JSON lines to logOutput.
func serveAPI(ctx context.Context, logOutput io.Writer) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	mailer, err := mail.NewSMTPMailer(settings.SMTP)
	if err != nil {
		return err
	}
	receiptVerifier, err := billing.NewStoreVerifier(settings.Stores, clock.System{})
	if err != nil {
		return err
	}
	pool, err := openPool(ctx, settings.Database)
	if err != nil {
		return err
	}
	defer pool.Close()

	slog.SetDefault(slog.New(slog.NewJSONHandler(logOutput, nil)))
	application, err := app.New(app.Dependencies{
		Pool:            pool,
		Clock:           clock.System{},
		Logger:          slog.Default(),
		Mailer:          mailer,
		PushSender:      notification.NewDatabasePushSender(pool),
		ReceiptVerifier: receiptVerifier,
		PublicURL:       settings.PublicURL,
		JWTSecret:       []byte(settings.JWTSecret),
		CodeHashCost:    bcrypt.DefaultCost,
		RateLimits:      app.ProductionRateLimits,
		Timeouts:        app.ProductionTimeouts,
		TrustedProxies:  settings.TrustedProxies,
		CORSOrigins:     settings.CORSOrigins,
	})
	if err != nil {
		return err
	}
	defer application.Close()

	if err := postgres.Migrate(pool.Config().ConnConfig); err != nil {
		return err
	}
	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("HTTP_ADDRESS: %w", err)
	}
	return application.Serve(ctx, listener)
}
