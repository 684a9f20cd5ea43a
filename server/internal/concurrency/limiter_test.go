package concurrency

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func acquireWardPermit(t *testing.T, limiter *Limiter[string]) (release func()) {
	t.Helper()
	release, err := limiter.Acquire(t.Context(), "ward", 10*time.Second)
	require.NoError(t, err)
	return release
}

func TestAcquireTimesOutWhileEveryPermitIsHeld(t *testing.T) {
	limiter := NewLimiter[string](2)
	acquireWardPermit(t, limiter)
	acquireWardPermit(t, limiter)

	_, err := limiter.Acquire(t.Context(), "ward", time.Millisecond)

	assert.ErrorIs(t, err, ErrTimeout)
}

func TestEachKeyHasItsOwnPermits(t *testing.T) {
	limiter := NewLimiter[string](1)
	acquireWardPermit(t, limiter)

	_, err := limiter.Acquire(t.Context(), "cafe", 10*time.Second)

	assert.NoError(t, err)
}

func TestReleasedPermitGoesToAWaiter(t *testing.T) {
	limiter := NewLimiter[string](1)
	time.AfterFunc(time.Millisecond, acquireWardPermit(t, limiter))

	_, err := limiter.Acquire(t.Context(), "ward", 10*time.Second)

	assert.NoError(t, err)
}

func TestKeyThatIsNeitherHeldNorAwaitedIsDeleted(t *testing.T) {
	limiter := NewLimiter[string](1)
	release := acquireWardPermit(t, limiter)
	_, err := limiter.Acquire(t.Context(), "ward", time.Millisecond)
	require.ErrorIs(t, err, ErrTimeout)

	release()

	assert.Empty(t, limiter.entriesByKey)
}
