package httpapi

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

// newResponseCompression adapts gzhttp to Gin. Around the router, gzhttp would hold a compressor of about
// 1 MB for each request that waits to write its log entry.
func newResponseCompression() (gin.HandlerFunc, error) {
	// A zstd encoder holds several times the memory of a gzip one.
	wrapHandler, err := gzhttp.NewWrapper(gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	return func(c *gin.Context) {
		wrapHandler(http.HandlerFunc(func(compressor http.ResponseWriter, _ *http.Request) {
			c.Writer = compressingWriter{c.Writer, compressor}
			c.Next()
		}))(c.Writer, c.Request)
	}, nil
}

// compressingWriter sends the body through compressor, which writes to the embedded writer.
type compressingWriter struct {
	gin.ResponseWriter
	compressor http.ResponseWriter
}

func (w compressingWriter) Write(content []byte) (int, error) {
	w.compressor.WriteHeader(w.Status())
	return w.compressor.Write(content)
}

func (w compressingWriter) WriteString(content string) (int, error) {
	return w.Write([]byte(content))
}
