// Package concurrency limits how many operations with one key are in progress in this process.
package concurrency

import (
	"context"
	"errors"
	"sync"
	"time"

	"golang.org/x/sync/semaphore"
)

// ErrTimeout is returned by Acquire when no permit is released in time.
var ErrTimeout = errors.New("wait for a permit timed out")

// Limiter has a first-in, first-out semaphore for each key that is held or awaited.
type Limiter[Key comparable] struct {
	permitsPerKey int64
	mutex         sync.Mutex
	entriesByKey  map[Key]*entry
}

type entry struct {
	semaphore      *semaphore.Weighted
	referenceCount int
}

// NewLimiter returns a Limiter that grants permitsPerKey permits for each key.
func NewLimiter[Key comparable](permitsPerKey int64) *Limiter[Key] {
	return &Limiter[Key]{permitsPerKey: permitsPerKey, entriesByKey: map[Key]*entry{}}
}

// Acquire waits for one of key's permits. It returns ErrTimeout after timeout, or the error of ctx.
func (l *Limiter[Key]) Acquire(ctx context.Context, key Key, timeout time.Duration) (release func(), err error) {
	ctx, cancel := context.WithTimeoutCause(ctx, timeout, ErrTimeout)
	defer cancel()

	permits := l.addReference(key)
	if permits.Acquire(ctx, 1) != nil {
		l.removeReference(key)
		return nil, context.Cause(ctx)
	}
	return func() {
		permits.Release(1)
		l.removeReference(key)
	}, nil
}

func (l *Limiter[Key]) addReference(key Key) *semaphore.Weighted {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	if l.entriesByKey[key] == nil {
		l.entriesByKey[key] = &entry{semaphore: semaphore.NewWeighted(l.permitsPerKey)}
	}
	l.entriesByKey[key].referenceCount++
	return l.entriesByKey[key].semaphore
}

func (l *Limiter[Key]) removeReference(key Key) {
	l.mutex.Lock()
	defer l.mutex.Unlock()
	l.entriesByKey[key].referenceCount--
	if l.entriesByKey[key].referenceCount == 0 {
		delete(l.entriesByKey, key)
	}
}
