package notification

import (
	"fmt"
	"slices"

	"evenrota/internal/mail"
)

// composeEmail writes the e-mail for a digest that has at least one message.
func (s *Service) composeEmail(claimed digest) mail.Message {
	reader, first := s.newReader(claimed.Uses12HourClock), claimed.Messages[0]
	email := mail.Message{
		To:             claimed.Address,
		Footnote:       "Evenrota e-mails you about messages that stay unread in the app.",
		UnsubscribeURL: s.publicURL + "/unsubscribe/" + claimed.UnsubscribeToken.String(),
	}
	if len(claimed.Messages) == 1 {
		email.Heading = reader.renderText(first.Title)
		email.Subject = first.TeamName + ": " + email.Heading
		email.Paragraphs = []string{reader.renderText(first.Body), "Open Evenrota to see the latest."}
		return email
	}

	sender := first.TeamName
	if slices.ContainsFunc(claimed.Messages, func(message digestMessage) bool { return message.TeamName != sender }) {
		sender = "Evenrota"
	}
	email.Heading = fmt.Sprintf("%d unread messages", len(claimed.Messages))
	email.Subject = sender + ": " + email.Heading
	email.Paragraphs = []string{"The newest comes first. Open Evenrota to see the latest."}
	for _, message := range slices.Backward(claimed.Messages) {
		email.Sections = append(email.Sections, mail.Section{
			Caption: message.TeamName, Heading: reader.renderText(message.Title), Text: reader.renderText(message.Body),
		})
	}
	return email
}
