package smtptest

import (
	"io"
	"mime"
	"mime/multipart"
	"net/mail"
)

// Message is a received e-mail, decoded by the standard library and not by the library that wrote it.
type Message struct {
	EHLODomain string
	Recipients []string
	Header     mail.Header
	Subject    string
	Text       string
	HTML       string
}

// parseMessage reads a multipart message whose parts are the text and then the HTML.
func parseMessage(content io.Reader) (Message, error) {
	parsed, err := mail.ReadMessage(content)
	if err != nil {
		return Message{}, err
	}
	message := Message{Header: parsed.Header}
	if message.Subject, err = new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject")); err != nil {
		return Message{}, err
	}
	_, parameters, err := mime.ParseMediaType(parsed.Header.Get("Content-Type"))
	if err != nil {
		return Message{}, err
	}
	parts := multipart.NewReader(parsed.Body, parameters["boundary"])
	if message.Text, err = readNextPart(parts); err != nil {
		return Message{}, err
	}
	message.HTML, err = readNextPart(parts)
	return message, err
}

func readNextPart(parts *multipart.Reader) (string, error) {
	part, err := parts.NextPart()
	if err != nil {
		return "", err
	}
	content, err := io.ReadAll(part)
	return string(content), err
}
