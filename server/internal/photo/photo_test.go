package photo

import (
	"bytes"
	"context"
	"encoding/binary"
	"fmt"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const gpsMarker = "GPS 38.8977N 77.0365W"

// createMarkedImage returns a white image whose top left quarter is black.
func createMarkedImage(width, height int) image.Image {
	marked := image.NewRGBA(image.Rect(0, 0, width, height))
	draw.Draw(marked, marked.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(marked, image.Rect(0, 0, width/2, height/2), image.Black, image.Point{}, draw.Src)
	return marked
}

func encodePNG(t testing.TB, source image.Image) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	return encoded.Bytes()
}

func createEXIF(byteOrder binary.AppendByteOrder, orientation uint16) []byte {
	tiff := []byte(map[binary.AppendByteOrder]string{binary.BigEndian: "MM", binary.LittleEndian: "II"}[byteOrder])
	tiff = byteOrder.AppendUint32(byteOrder.AppendUint16(tiff, 42), tiffHeaderByteCount)
	tiff = byteOrder.AppendUint16(tiff, 2)
	const imageWidthTag, shortType = 0x0100, 3
	for _, entry := range [][2]uint16{{imageWidthTag, 64}, {orientationTag, orientation}} {
		tiff = byteOrder.AppendUint16(byteOrder.AppendUint16(tiff, entry[0]), shortType)
		tiff = byteOrder.AppendUint16(byteOrder.AppendUint32(tiff, 1), entry[1])
		tiff = append(tiff, 0, 0)
	}
	return slices.Concat([]byte(exifSignature), tiff, make([]byte, 4), []byte(gpsMarker))
}

// createJPEG returns a 64x32 marked image with exif as its APP1 segment.
func createJPEG(t testing.TB, exif []byte) []byte {
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, createMarkedImage(64, 32), nil))
	header := binary.BigEndian.AppendUint16([]byte("\xff\xd8\xff\xe1"), uint16(len(exif)+2))
	return slices.Concat(header, exif, encoded.Bytes()[2:])
}

// createPNGHeader returns a file that claims a size and holds no pixels.
func createPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32([]byte("IHDR"), width), height)
	chunk = append(chunk, 8, 6, 0, 0, 0)
	return binary.BigEndian.AppendUint32(slices.Concat([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk), crc32.ChecksumIEEE(chunk))
}

func reencodeBytes(ctx context.Context, upload []byte) ([]byte, error) {
	return Reencode(ctx, io.NewSectionReader(bytes.NewReader(upload), 0, int64(len(upload))))
}

func reencodeToImage(t *testing.T, upload []byte) image.Image {
	output, err := reencodeBytes(t.Context(), upload)
	require.NoError(t, err)
	decoded, err := jpeg.Decode(bytes.NewReader(output))
	require.NoError(t, err)
	return decoded
}

func isDark(pixel color.Color) bool {
	return color.GrayModel.Convert(pixel).(color.Gray).Y < 128
}

func TestReencodeAppliesEveryOrientation(t *testing.T) {
	landscape, portrait := image.Pt(64, 32), image.Pt(32, 64)
	for orientation, expected := range map[uint16]struct{ size, darkPixel image.Point }{
		1: {landscape, image.Pt(4, 4)}, 2: {landscape, image.Pt(60, 4)},
		3: {landscape, image.Pt(60, 28)}, 4: {landscape, image.Pt(4, 28)},
		5: {portrait, image.Pt(4, 4)}, 6: {portrait, image.Pt(28, 4)},
		7: {portrait, image.Pt(28, 60)}, 8: {portrait, image.Pt(4, 60)},
	} {
		for _, byteOrder := range []binary.AppendByteOrder{binary.BigEndian, binary.LittleEndian} {
			t.Run(fmt.Sprint(orientation, " ", byteOrder), func(t *testing.T) {
				actual := reencodeToImage(t, createJPEG(t, createEXIF(byteOrder, orientation)))

				assert.Equal(t, expected.size, actual.Bounds().Size())
				assert.True(t, isDark(actual.At(expected.darkPixel.X, expected.darkPixel.Y)))
			})
		}
	}
}

func TestReencodeRemovesMetadata(t *testing.T) {
	output, err := reencodeBytes(t.Context(), createJPEG(t, createEXIF(binary.BigEndian, 6)))

	require.NoError(t, err)
	assert.NotContains(t, string(output), exifSignature)
	assert.NotContains(t, string(output), gpsMarker)
}

func TestReencodeAcceptsMalformedEXIF(t *testing.T) {
	actual := reencodeToImage(t, createJPEG(t, []byte(exifSignature+"MM\x00\x2a\xff\xff\xff\xff")))

	assert.Equal(t, image.Pt(64, 32), actual.Bounds().Size())
}

func TestReencodeShrinksToTheOutputSize(t *testing.T) {
	for size, expected := range map[image.Point]image.Point{{2048, 1024}: {1024, 512}, {1, 4000}: {1, 1024}, {4000, 1}: {1024, 1}} {
		actual := reencodeToImage(t, encodePNG(t, createMarkedImage(size.X, size.Y)))

		assert.Equal(t, expected, actual.Bounds().Size())
	}
}

func TestReencodeShowsTransparencyAsWhite(t *testing.T) {
	actual := reencodeToImage(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, 16, 16))))

	assert.False(t, isDark(actual.At(8, 8)))
}

func TestReencodeRefusesBadUploads(t *testing.T) {
	validJPEG, validPNG := createJPEG(t, nil), encodePNG(t, createMarkedImage(64, 32))
	var validGIF bytes.Buffer
	require.NoError(t, gif.Encode(&validGIF, createMarkedImage(8, 8), nil))

	for name, testCase := range map[string]struct {
		upload   []byte
		expected error
	}{
		"empty file":         {nil, ErrUnsupportedFormat},
		"GIF":                {validGIF.Bytes(), ErrUnsupportedFormat},
		"raw HEIC":           {[]byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"), ErrUnsupportedFormat},
		"truncated JPEG":     {validJPEG[:len(validJPEG)-20], ErrDamaged},
		"truncated PNG":      {validPNG[:len(validPNG)/2], ErrDamaged},
		"truncated header":   {validJPEG[:8], ErrDamaged},
		"over 16 megapixels": {createPNGHeader(4001, 4000), ErrTooManyPixels},
		"pixel bomb":         {createPNGHeader(100_000, 100_000), ErrTooManyPixels},
		"one pixel wide":     {createPNGHeader(1, 16_000_000), ErrTooManyPixels},
		"over 10 MiB":        {slices.Concat(validJPEG, make([]byte, MaximumByteCount)), ErrTooManyBytes},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := reencodeBytes(t.Context(), testCase.upload)

			assert.ErrorIs(t, err, testCase.expected)
		})
	}
}

func TestReencodeStopsWhenTheRequestEnds(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := reencodeBytes(ctx, createJPEG(t, nil))

	assert.ErrorIs(t, err, context.Canceled)
}

func FuzzReencode(f *testing.F) {
	f.Add(createJPEG(f, createEXIF(binary.LittleEndian, 6)))
	f.Add(encodePNG(f, createMarkedImage(8, 8)))
	f.Fuzz(func(t *testing.T, upload []byte) {
		output, err := reencodeBytes(t.Context(), upload)
		if err != nil {
			require.Contains(t, []error{ErrUnsupportedFormat, ErrDamaged, ErrTooManyPixels}, err)
			return
		}
		header, err := jpeg.DecodeConfig(bytes.NewReader(output))
		require.NoError(t, err)
		require.LessOrEqual(t, max(header.Width, header.Height), maximumOutputSide)
	})
}

func FuzzReadOrientation(f *testing.F) {
	f.Add(createEXIF(binary.BigEndian, 6))
	f.Add(createEXIF(binary.LittleEndian, 8))
	f.Fuzz(func(t *testing.T, upload []byte) {
		if readOrientation(bytes.NewReader(upload)) != 0 {
			require.Contains(t, string(upload), exifSignature)
		}
	})
}
