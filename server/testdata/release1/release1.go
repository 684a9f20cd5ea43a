// Package release1 embeds data that release 1.0.0 wrote, for upgrade tests. README.md describes it.
package release1

import _ "embed"

const (
	// SchemaVersion is the release's last migration.
	SchemaVersion = 9
	// JWTSecret signed the session tokens in Manifest.
	JWTSecret = "a secret that signs only development sessions"
)

var (
	// DatabaseDump is the output of pg_dump --data-only.
	//go:embed database.sql
	DatabaseDump string

	// Manifest names the ids and session tokens of DatabaseDump.
	//go:embed manifest.json
	Manifest []byte

	// Calendar is Ben's calendar feed, as the release served it.
	//go:embed calendar.ics
	Calendar string
)
