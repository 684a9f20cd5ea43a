package transaction

import (
	"context"
	"errors"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

var errLockTimeout = errors.New("lock wait timed out")

// keyedMutex has a first-in, first-out mutex for each key that is held or awaited.
type keyedMutex struct {
	mutex        sync.Mutex
	entriesByKey map[uuid.UUID]*mutexEntry
}

type mutexEntry struct {
	semaphore      *semaphore.Weighted
	referenceCount int
}

func newKeyedMutex() *keyedMutex {
	return &keyedMutex{entriesByKey: map[uuid.UUID]*mutexEntry{}}
}

// lock returns errLockTimeout if key is still held after timeout.
func (m *keyedMutex) lock(ctx context.Context, key uuid.UUID, timeout time.Duration) (unlock func(), err error) {
	ctx, cancel := context.WithTimeoutCause(ctx, timeout, errLockTimeout)
	defer cancel()

	entry := m.addReference(key)
	if entry.semaphore.Acquire(ctx, 1) != nil {
		m.removeReference(key)
		return nil, context.Cause(ctx)
	}
	return func() {
		entry.semaphore.Release(1)
		m.removeReference(key)
	}, nil
}

func (m *keyedMutex) addReference(key uuid.UUID) *mutexEntry {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	entry, exists := m.entriesByKey[key]
	if !exists {
		entry = &mutexEntry{semaphore: semaphore.NewWeighted(1)}
		m.entriesByKey[key] = entry
	}
	entry.referenceCount++
	return entry
}

func (m *keyedMutex) removeReference(key uuid.UUID) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	entry := m.entriesByKey[key]
	entry.referenceCount--
	if entry.referenceCount == 0 {
		delete(m.entriesByKey, key)
	}
}
