package media

import (
	"bytes"
	"context"
	"image"
	"image/jpeg"
	"image/png"
	"io"
	"net/http"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"ankura/server/internal/problem"
)

// MaxFileBytes is the size limit of one photo.
const MaxFileBytes = 10 << 20

const (
	maxPixels        = 40_000_000
	thumbnailPixels  = 320
	thumbnailQuality = 75
)

// The decoders are called directly: image.Decode would also accept TIFF, which can crash imaging.
var codecs = map[string]struct {
	decodeConfig func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
}{
	"image/jpeg": {jpeg.DecodeConfig, jpeg.Decode},
	"image/png":  {png.DecodeConfig, png.Decode},
}

// pixelBudget bounds the memory of the images that are being decoded at one time.
var pixelBudget = semaphore.NewWeighted(maxPixels)

var errUnsupportedImage = problem.New(problem.UnsupportedMedia, "file must be a complete JPEG or PNG image")

// createThumbnail validates content, and returns its content type and a small JPEG of it.
func createThumbnail(ctx context.Context, content []byte) (contentType string, thumbnail []byte, err error) {
	if len(content) > MaxFileBytes {
		return "", nil, problem.New(problem.TooLarge, "file has %d bytes, the limit is %d", len(content), MaxFileBytes)
	}
	contentType = http.DetectContentType(content)
	codec, isSupported := codecs[contentType]
	if !isSupported {
		return "", nil, errUnsupportedImage
	}
	header, err := codec.decodeConfig(bytes.NewReader(content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return "", nil, errUnsupportedImage
	}
	if pixelCount > maxPixels {
		return "", nil, problem.New(problem.TooLarge, "image has %d pixels, the limit is %d", pixelCount, maxPixels)
	}

	if err := pixelBudget.Acquire(ctx, pixelCount); err != nil {
		return "", nil, err
	}
	defer pixelBudget.Release(pixelCount)
	decoded, err := codec.decode(bytes.NewReader(content))
	if err != nil {
		return "", nil, errUnsupportedImage
	}
	var encoded bytes.Buffer
	resized := imaging.Fit(decoded, thumbnailPixels, thumbnailPixels, imaging.Box)
	err = jpeg.Encode(&encoded, resized, &jpeg.Options{Quality: thumbnailQuality})
	return contentType, encoded.Bytes(), err
}
