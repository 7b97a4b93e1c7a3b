package model

import "github.com/google/uuid"

// HintTopic names what a parent's devices should fetch again.
type HintTopic string

// The hint topics.
const (
	HintEntries  HintTopic = "entries"
	HintSessions HintTopic = "sessions"
	HintLinks    HintTopic = "links"
	HintGuide    HintTopic = "guide"
)

// Hint tells every server instance that a user's data changed. It holds ids only.
type Hint struct {
	UserID    uuid.UUID `json:"userId"`
	Topic     HintTopic `json:"topic,omitzero"`
	SessionID uuid.UUID `json:"sessionId,omitzero"`
	// RevokedAuthSessionID is set, without a Topic, by the trigger on auth_sessions.
	RevokedAuthSessionID uuid.UUID `json:"revokedAuthSessionId,omitzero"`
}
