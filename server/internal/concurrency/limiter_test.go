package concurrency

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func acquirePermit(t *testing.T, limiter *Limiter[string], key string) (release func()) {
	t.Helper()
	release, err := limiter.Acquire(t.Context(), key, 10*time.Second)
	require.NoError(t, err)
	return release
}

func TestAcquireTimesOutWhileEveryPermitIsHeld(t *testing.T) {
	limiter := NewLimiter[string](2)
	acquirePermit(t, limiter, "ward")
	acquirePermit(t, limiter, "ward")

	_, err := limiter.Acquire(t.Context(), "ward", time.Millisecond)

	assert.ErrorIs(t, err, ErrTimeout)
}

func TestEachKeyHasItsOwnPermits(t *testing.T) {
	limiter := NewLimiter[string](1)
	acquirePermit(t, limiter, "ward")

	_, err := limiter.Acquire(t.Context(), "cafe", 10*time.Second)

	assert.NoError(t, err)
}

func TestReleasedPermitGoesToAWaiter(t *testing.T) {
	limiter := NewLimiter[string](1)
	time.AfterFunc(time.Millisecond, acquirePermit(t, limiter, "ward"))

	_, err := limiter.Acquire(t.Context(), "ward", 10*time.Second)

	assert.NoError(t, err)
}

func TestKeyThatIsNeitherHeldNorAwaitedIsDeleted(t *testing.T) {
	limiter := NewLimiter[string](1)
	release := acquirePermit(t, limiter, "ward")
	_, err := limiter.Acquire(t.Context(), "ward", time.Millisecond)
	require.ErrorIs(t, err, ErrTimeout)

	release()

	assert.Empty(t, limiter.entriesByKey)
}
