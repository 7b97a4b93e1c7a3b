package photo

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"

	"github.com/kovidgoyal/imaging"
)

const (
	// EXIF data is one segment of at most 64 KiB, near the start of the file.
	exifSearchByteCount = 128 << 10
	exifSignature       = "Exif\x00\x00"
	tiffHeaderByteCount = 8
	tiffEntryByteCount  = 12
	orientationTag      = 0x0112
)

// transformByOrientation makes upright an image with the given EXIF orientation.
var transformByOrientation = map[uint16]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func applyOrientation(source image.Image, orientation uint16) image.Image {
	if transform := transformByOrientation[orientation]; transform != nil {
		return transform(source)
	}
	return source
}

// readOrientation returns a JPEG's EXIF orientation, or 0 if it is missing or malformed.
func readOrientation(upload io.ReaderAt) uint16 {
	prefix := make([]byte, exifSearchByteCount)
	// A short read is the usual case, and the decoder has already reported any other error.
	byteCount, _ := upload.ReadAt(prefix, 0)
	_, tiff, _ := bytes.Cut(prefix[:byteCount], []byte(exifSignature))
	if len(tiff) < tiffHeaderByteCount {
		return 0
	}

	var byteOrder binary.ByteOrder = binary.BigEndian
	if bytes.HasPrefix(tiff, []byte("II")) {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return 0
	}

	// A directory is an entry count, then entries of tag (2 bytes), type (2), count (4) and value (4).
	entryCount, entries := byteOrder.Uint16(tiff[directoryOffset:]), tiff[directoryOffset+2:]
	for index := range min(int(entryCount), len(entries)/tiffEntryByteCount) {
		if entry := entries[index*tiffEntryByteCount:]; byteOrder.Uint16(entry) == orientationTag {
			return byteOrder.Uint16(entry[8:])
		}
	}
	return 0
}
