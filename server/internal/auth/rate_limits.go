package auth

import "time"

const (
	codeRequestWindow   = time.Hour
	failedAttemptWindow = 24 * time.Hour
)

// RateLimits are the limits for one e-mail address.
type RateLimits struct {
	// CodeRequestInterval is the delay before another request while the latest code is unused.
	CodeRequestInterval  time.Duration
	CodeRequestsPerHour  int
	AttemptsPerCode      int
	FailedAttemptsPerDay int
}

// getRequestDelay returns the time until another code may be requested. codes are newest first.
func (limits RateLimits) getRequestDelay(codes []signInCode, now time.Time) time.Duration {
	delay := limits.getAttemptDelay(codes, now)
	if len(codes) > 0 && !codes[0].Used {
		delay = max(delay, codes[0].CreatedAt.Add(limits.CodeRequestInterval).Sub(now))
	}
	if len(codes) >= limits.CodeRequestsPerHour {
		delay = max(delay, codes[limits.CodeRequestsPerHour-1].CreatedAt.Add(codeRequestWindow).Sub(now))
	}
	return delay
}

// getAttemptDelay returns the time until the day's failed attempts fall below their limit. codes are newest first.
func (limits RateLimits) getAttemptDelay(codes []signInCode, now time.Time) time.Duration {
	failedAttemptCount := 0
	for _, code := range codes {
		failedAttemptCount += code.FailedAttemptCount
		if failedAttemptCount >= limits.FailedAttemptsPerDay {
			return code.CreatedAt.Add(failedAttemptWindow).Sub(now)
		}
	}
	return 0
}
