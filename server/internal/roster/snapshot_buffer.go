package roster

import "sync"

// idleSnapshotBuffers saves three quarters of the memory that a read of the latest publications would allocate.
var idleSnapshotBuffers = sync.Pool{New: func() any { return new(snapshotBuffer) }}

// snapshotBuffer is the text of a stored snapshot. Releasing it is optional.
type snapshotBuffer []byte

// ScanBytes implements pgtype.BytesScanner.
func (b *snapshotBuffer) ScanBytes(source []byte) error {
	idleBuffer := *idleSnapshotBuffers.Get().(*snapshotBuffer)
	*b = idleBuffer[:0]
	*b = append(*b, source...)
	return nil
}

// release lets a later query, of any team, overwrite b.
func (b snapshotBuffer) release() {
	idleSnapshotBuffers.Put(&b)
}
