// Package mail composes e-mail messages and sends them by SMTP.
package mail

import (
	"context"
	_ "embed"
	"html/template"
	"slices"
	"strings"
)

//go:embed message.gohtml
var htmlSource string

var htmlTemplate = template.Must(template.New("message").Parse(htmlSource))

// Mailer sends one message. A nil error means that the mail server accepted it.
type Mailer interface {
	Send(ctx context.Context, message Message) error
}

// Message is an e-mail in Evenrota's layout. Every field is plain text and is escaped on output.
type Message struct {
	To         string
	Subject    string
	Heading    string
	Paragraphs []string
	Sections   []Section
	// Code, if set, is shown large below the paragraphs.
	Code     string
	Footnote string
	// UnsubscribeURL, if set, must accept a one-click POST as RFC 8058 describes it.
	UnsubscribeURL string
}

// Section is one of several items below the paragraphs.
type Section struct {
	Caption string
	Heading string
	Text    string
}

// RenderText returns the plain-text body.
func (m Message) RenderText() string {
	blocks := append([]string{m.Heading}, m.Paragraphs...)
	for _, section := range m.Sections {
		blocks = append(blocks, section.Caption+": "+section.Heading+"\n"+section.Text)
	}
	blocks = append(blocks, m.Code, m.Footnote)
	if m.UnsubscribeURL != "" {
		blocks = append(blocks, "Turn off these e-mails: "+m.UnsubscribeURL)
	}
	blocks = slices.DeleteFunc(blocks, func(block string) bool { return block == "" })
	return strings.Join(blocks, "\n\n") + "\n"
}
