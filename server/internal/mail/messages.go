package mail

import (
	"fmt"
	"strings"
	"time"

	"backsoon/server/internal/model"
)

// Message is a plain-text mail. A mailbox is less private than the app, so no
// message holds a name, a link or any text that a parent or sitter typed.
type Message struct {
	Subject string
	Text    string
}

const timeLayout = "Monday, January 2 at 3:04 PM MST"

// NewPasswordResetMessage carries the code that sets a new password.
func NewPasswordResetMessage(code string) Message {
	return newMessage("Your Backsoon password reset code",
		"Enter this code in the Backsoon app to choose a new password:",
		code,
		describeCodeLifetime(),
		"If you didn't ask for it, you can ignore this message. Your password stays the same.",
	)
}

// NewEmailChangeMessage carries the code that proves ownership of a new address.
func NewEmailChangeMessage(code string) Message {
	return newMessage("Confirm your new Backsoon e-mail address",
		"Enter this code in the Backsoon app to start using this address:",
		code,
		describeCodeLifetime(),
		"If you didn't ask for it, you can ignore this message.",
	)
}

// NewEmailTakenMessage replaces the e-mail change code when the address has an account.
func NewEmailTakenMessage() Message {
	return newMessage("This address already has a Backsoon account",
		"Someone asked to move a Backsoon account to this address. It already has an account of its own, so nothing was changed.",
		"If that was you, sign in with this address, or choose a different one. If it wasn't, you can ignore this message.",
	)
}

// NewPasswordChangedMessage tells the owner of a change, in case it was not theirs.
func NewPasswordChangedMessage(changedAt time.Time) Message {
	return newMessage("Your Backsoon password was changed",
		fmt.Sprintf("Your password was changed on %s, and your other devices were signed out.", changedAt.Format(timeLayout)),
		"If that wasn't you, reset your password from the app's sign-in screen now. Then revoke your links and change any door or alarm codes in your guide.",
	)
}

// NewEmailChangedMessage goes to the address that an account has left.
func NewEmailChangedMessage(changedAt time.Time) Message {
	return newMessage("Your Backsoon e-mail address was changed",
		fmt.Sprintf("Your account moved to a different e-mail address on %s. We won't write to this one again.", changedAt.Format(timeLayout)),
		"If that wasn't you, someone knows your password. Change any door or alarm codes in your guide, and reply to this message for help.",
	)
}

// NewIncidentMessage sends the parent to the app, which has the details.
func NewIncidentMessage(loggedAt time.Time) Message {
	return newMessage("Your sitter logged an incident",
		fmt.Sprintf("Your sitter logged an incident on %s.", loggedAt.Format(timeLayout)),
		"Open Backsoon to read what happened and let them know you've seen it, or call them now.",
	)
}

// NewPINLockoutMessage reports that a link was locked by wrong PINs.
func NewPINLockoutMessage(lockedAt time.Time) Message {
	return newMessage("A Backsoon link was locked after wrong PINs",
		fmt.Sprintf("Someone entered too many wrong PINs on one of your links on %s, so it was locked for a short time.", lockedAt.Format(timeLayout)),
		"If that was your sitter, open the Share tab in Backsoon to unlock the link, and tell them the PIN again.",
		"If you don't know who it was, revoke the link and make a new one.",
	)
}

func describeCodeLifetime() string {
	return fmt.Sprintf("It works once, for the next %.0f minutes. Don't share it with anyone.", model.MailedCodeLifetime.Minutes())
}

func newMessage(subject string, paragraphs ...string) Message {
	return Message{Subject: subject, Text: strings.Join(paragraphs, "\n\n") + "\n\nBacksoon\n"}
}
