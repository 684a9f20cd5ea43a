package civil

import (
	"sync"
	"time"
	_ "time/tzdata" // The host may have no time zone database.
)

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache, as that function reads and parses a file on each call.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, err
	}
	locationsByName.Store(name, location)
	return location, nil
}
