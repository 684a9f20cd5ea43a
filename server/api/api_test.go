package api_test

import (
	"encoding/json"
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"evenrota/api"
)

// listUnboundedArrays returns the path of each array schema under node that has no maxItems.
func listUnboundedArrays(node any, path string) []string {
	var paths []string
	switch node := node.(type) {
	case map[string]any:
		if node["type"] == "array" && node["maxItems"] == nil {
			paths = append(paths, path)
		}
		for key, child := range node {
			paths = append(paths, listUnboundedArrays(child, path+"/"+key)...)
		}
	case []any:
		for index, child := range node {
			paths = append(paths, listUnboundedArrays(child, fmt.Sprint(path, "/", index))...)
		}
	}
	return paths
}

func TestEveryArrayHasMaxItems(t *testing.T) {
	content, err := json.Marshal(api.LoadDocument())
	require.NoError(t, err)
	var document any
	require.NoError(t, json.Unmarshal(content, &document))

	assert.Empty(t, listUnboundedArrays(document, "#"))
}
