package roster

import (
	"bytes"
	"encoding/json"
	"fmt"
	"net"
	"slices"
)

// Snapshots are nearly all of these responses, and json.Marshal would parse and copy each one. EncodeJSON
// returns a response in parts instead, of which each stored snapshot is one.

// EncodeJSON returns the parts of an encoded model.Publication.
func (p Publication) EncodeJSON() (net.Buffers, error) {
	return encodeObject(Publication{Publication: p.Publication}, "snapshot", net.Buffers{p.Snapshot})
}

// EncodeJSON returns the parts of an encoded model.PublishResult.
func (r PublishResult) EncodeJSON() (net.Buffers, error) {
	snapshot := r.Snapshot
	r.Snapshot = nil
	return encodeObject(r, "snapshot", net.Buffers{snapshot})
}

// EncodeJSON returns the parts of an encoded model.PublicationList.
func (l LatestPublications) EncodeJSON() (_ net.Buffers, err error) {
	items := make([]net.Buffers, len(l.Publications))
	for index, publication := range l.Publications {
		if items[index], err = publication.EncodeJSON(); err != nil {
			return nil, err
		}
	}
	return slices.Concat(net.Buffers{[]byte(`{"publications":`)}, encodeArray(items), net.Buffers{[]byte(`}`)}), nil
}

// EncodeJSON returns the parts of an encoded model.RosterHistory.
func (h History) EncodeJSON() (net.Buffers, error) {
	items := make([]net.Buffers, len(h.Snapshots))
	for index, snapshot := range h.Snapshots {
		items[index] = net.Buffers{snapshot}
	}
	h.Snapshots = nil
	return encodeObject(h, "snapshots", encodeArray(items))
}

// encodeObject encodes object, which must have a property, and adds the property name with encodedValue.
func encodeObject(object any, name string, encodedValue net.Buffers) (net.Buffers, error) {
	content, err := json.Marshal(object)
	if err != nil {
		return nil, fmt.Errorf("encode %T: %w", object, err)
	}
	prefix := net.Buffers{bytes.TrimSuffix(content, []byte(`}`)), []byte(`,"` + name + `":`)}
	return slices.Concat(prefix, encodedValue, net.Buffers{[]byte(`}`)}), nil
}

func encodeArray(encodedItems []net.Buffers) net.Buffers {
	parts := net.Buffers{[]byte(`[`)}
	for index, item := range encodedItems {
		if index > 0 {
			parts = append(parts, []byte(`,`))
		}
		parts = append(parts, item...)
	}
	return append(parts, []byte(`]`))
}
