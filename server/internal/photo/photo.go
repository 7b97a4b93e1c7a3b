// Package photo turns an uploaded image into a small, upright JPEG without metadata.
package photo

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"io"
	"time"

	"github.com/kovidgoyal/imaging"

	"backsoon/server/internal/model"
)

const (
	// ContentType is the media type of every stored photo.
	ContentType = "image/jpeg"
	// MaximumByteCount limits an upload.
	MaximumByteCount = 10 << 20

	maximumPixelCount = 16_000_000
	// Resizing takes memory in proportion to the longer side, however thin the image is.
	maximumInputSide  = 16_000
	maximumOutputSide = 1024
	outputQuality     = 85
	reencodeTimeout   = 20 * time.Second
)

// The refusals of an upload.
var (
	ErrTooManyBytes = &model.Error{
		Code:    model.CodePayloadTooLarge,
		Message: "This photo is too large.",
		Fields:  map[string]string{"photo": "Choose a photo of at most 10 MB."},
	}
	ErrTooManyPixels     = model.NewFieldError("photo", "Choose a photo of at most 16 megapixels, and 16,000 pixels a side.")
	ErrUnsupportedFormat = model.NewFieldError("photo", "Choose a JPEG or PNG photo.")
	ErrDamaged           = model.NewFieldError("photo", "This photo is damaged or incomplete. Please choose another.")
)

type format struct {
	signature    string
	decodeHeader func(io.Reader) (image.Config, error)
	decode       func(io.Reader) (image.Image, error)
}

// formats uses the standard decoders. Those of imaging keep every frame of an animated
// PNG, rotate at full size, and refuse a sound photo whose EXIF data is malformed.
var formats = []format{
	{signature: "\xff\xd8", decodeHeader: jpeg.DecodeConfig, decode: jpeg.Decode},
	{signature: "\x89PNG", decodeHeader: png.DecodeConfig, decode: png.Decode},
}

// decodeSemaphore admits one image at a time, because the largest takes hundreds of megabytes.
var decodeSemaphore = make(chan struct{}, 1)

// Reencode checks upload's limits from its header, then returns the JPEG to store.
func Reencode(ctx context.Context, upload *io.SectionReader) ([]byte, error) {
	uploadFormat, err := checkHeader(upload)
	if err != nil {
		return nil, err
	}

	ctx, cancel := context.WithTimeout(ctx, reencodeTimeout)
	defer cancel()
	select {
	case decodeSemaphore <- struct{}{}:
		defer func() { <-decodeSemaphore }()
	case <-ctx.Done():
		return nil, ctx.Err()
	}

	decoded, err := uploadFormat.decode(cancelableReader{ctx: ctx, reader: upload})
	if err != nil {
		return nil, cmp.Or[error](ctx.Err(), ErrDamaged)
	}
	resized := imaging.Fit(decoded, maximumOutputSide, maximumOutputSide, imaging.CatmullRom)
	upright := applyOrientation(resized, readOrientation(upload))
	// JPEG has no transparency, and would show it as black.
	opaque := imaging.PasteOntoBackground(upright, color.White)
	var output bytes.Buffer
	if err := jpeg.Encode(&output, opaque, &jpeg.Options{Quality: outputQuality}); err != nil {
		return nil, fmt.Errorf("encode photo: %w", err)
	}
	return output.Bytes(), nil
}

// checkHeader leaves upload's read offset unchanged.
func checkHeader(upload *io.SectionReader) (format, error) {
	if upload.Size() > MaximumByteCount {
		return format{}, ErrTooManyBytes
	}
	for _, candidate := range formats {
		signature := make([]byte, len(candidate.signature))
		if _, err := upload.ReadAt(signature, 0); err != nil || string(signature) != candidate.signature {
			continue
		}
		header, err := candidate.decodeHeader(io.NewSectionReader(upload, 0, upload.Size()))
		switch {
		case err != nil || header.Width == 0 || header.Height == 0:
			return format{}, ErrDamaged
		case max(header.Width, header.Height) > maximumInputSide || header.Width*header.Height > maximumPixelCount:
			return format{}, ErrTooManyPixels
		}
		return candidate, nil
	}
	return format{}, ErrUnsupportedFormat
}

// cancelableReader stops a decoder when ctx ends. A JPEG with thousands of scans could run for minutes.
type cancelableReader struct {
	ctx    context.Context
	reader io.Reader
}

func (c cancelableReader) Read(buffer []byte) (int, error) {
	if err := c.ctx.Err(); err != nil {
		return 0, err
	}
	return c.reader.Read(buffer)
}
